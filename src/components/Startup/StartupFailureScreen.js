import {AppError} from 'domain/AppError';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {FailureScreen} from './FailureScreen';

/** Offers only Retry: recreating the database would discard the user's projects. */
export function StartupFailureScreen({error, onRetry}) {
  const {t} = useTranslation();
  return (
    <FailureScreen
      icon="database"
      title={t('startup.failedTitle')}
      message={
        error instanceof AppError
          ? describeError(t, error)
          : t('startup.failedMessage')
      }
      error={error}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
