import {useTranslation} from 'hooks/useTranslation';
import {FailureScreen} from './FailureScreen';

/** Replaces the navigator after a rendering error. A reset remounts it at the project list. */
export function RecoveryScreen({error, resetErrorBoundary}) {
  const {t} = useTranslation();
  return (
    <FailureScreen
      icon="triangle-alert"
      title={t('recovery.title')}
      message={t('recovery.message')}
      error={error}
      actionLabel={t('recovery.action')}
      onAction={resetErrorBoundary}
    />
  );
}
