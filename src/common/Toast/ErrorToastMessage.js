import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {ToastMessage} from './ToastMessage';

export function ErrorToastMessage({error, onRetry, onHide}) {
  const {t} = useTranslation();
  return (
    <ToastMessage
      tone="error"
      message={describeError(t, error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      onHide={onHide}
    />
  );
}
