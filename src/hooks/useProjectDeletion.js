import {useCallback} from 'react';
import {useConfirm} from 'common/Confirm/useConfirm';
import {showToast} from 'common/Toast/showToast';
import {writeWithRetry} from 'common/Toast/writeWithRetry';
import {deleteProject} from 'store/projects/commands';
import {useStore} from './useStore';
import {useTranslation} from './useTranslation';

/** Returns `requestDeletion(project, onDeleted)`, which asks before it deletes. */
export function useProjectDeletion() {
  const {t} = useTranslation();
  const store = useStore();
  const confirm = useConfirm();

  return useCallback(
    async (project, onDeleted) => {
      const isConfirmed = await confirm({
        title: t('projectDeletion.title', {name: project.name}),
        message: t('projectDeletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await writeWithRetry(async () => {
          await deleteProject(store, project.id);
          showToast(t('projectDeletion.done'));
          onDeleted?.();
        });
      }
    },
    [confirm, store, t],
  );
}
