import {Notice} from 'common/Notice/Notice';
import {useServices} from 'hooks/useServices';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';

const PERMISSION_KEYS = {
  cameraDenied: 'photos.cameraDenied',
  permissionDenied: 'photos.libraryDenied',
};
const NON_RETRYABLE_CODES = [
  'tooManyPhotos',
  'projectClosed',
  'cameraUnavailable',
  'attachmentTypeRefused',
  'attachmentTooLarge',
];

export function FailureNotice({error, onRetry}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const permissionKey = PERMISSION_KEYS[error.code];
  if (permissionKey) {
    return (
      <Notice
        tone="warning"
        icon="lock"
        title={t(`${permissionKey}.title`)}
        detail={t(`${permissionKey}.detail`)}
        actionLabel={t('photos.openSettings')}
        onAction={() => permissions.openSettings()}
      />
    );
  }
  return (
    <Notice
      tone="error"
      detail={describeError(t, error)}
      actionLabel={
        NON_RETRYABLE_CODES.includes(error.code) ? null : t('common.retry')
      }
      onAction={onRetry}
    />
  );
}
