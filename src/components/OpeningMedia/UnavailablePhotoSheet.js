import {ActionSheet} from 'common/ActionSheet/ActionSheet';
import {useConfirm} from 'common/Confirm/useConfirm';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {deletePhoto} from 'store/photos/commands';

/** Explains why `photo` does not open. Closed while `photo` is undefined. */
export function UnavailablePhotoSheet({photo, isReadOnly, onClose}) {
  const {t} = useTranslation();
  const store = useStore();
  const confirm = useConfirm();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePhoto(store, photo.id);
    }
  }

  return (
    <ActionSheet
      isVisible={Boolean(photo)}
      title={photo && t(`fileStates.${photo.fileState}.title`)}
      subtitle={photo && t(`fileStates.${photo.fileState}.detail`)}
      onClose={onClose}
      actions={[
        !isReadOnly && {
          label: t('photos.delete'),
          icon: 'trash',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
