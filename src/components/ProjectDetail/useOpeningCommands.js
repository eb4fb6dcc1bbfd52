import {useNavigation} from '@react-navigation/native';
import {useConfirm} from 'common/Confirm/useConfirm';
import {showToast} from 'common/Toast/showToast';
import {writeWithRetry} from 'common/Toast/writeWithRetry';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {deleteOpening, duplicateOpening} from 'store/openings/commands';

export function useOpeningCommands() {
  const {t} = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const navigation = useNavigation();

  function duplicate({id, projectId, label}) {
    return writeWithRetry(async () => {
      const openingId = await duplicateOpening(store, id);
      showToast(t('openingRow.duplicated', {label}), {
        actionLabel: t('openingRow.openCopy'),
        // The toast outlives the screen; pushing never reuses an open editor.
        onAction: () =>
          navigation.push(ROUTES.OpeningEditor, {projectId, openingId}),
      });
    });
  }

  async function requestDeletion({id, label}) {
    const isConfirmed = await confirm({
      title: t('opening.deleteTitle', {label}),
      message: t('opening.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeWithRetry(async () => {
        await deleteOpening(store, id);
        showToast(t('openingRow.deleted', {label}));
      });
    }
  }

  return {duplicate, requestDeletion};
}
