import {useConfirm} from 'common/Confirm/useConfirm';
import {writeWithRetry} from 'common/Toast/writeWithRetry';
import {canChangeStatus} from 'domain/statusTransitions';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {changeProjectStatus} from 'store/projects/commands';

/** Returns `changeStatus(status)`, which explains a transition that is not allowed. */
export function useStatusChange(project, warnedOpeningCount) {
  const {t} = useTranslation();
  const store = useStore();
  const confirm = useConfirm();

  function saveStatus(status) {
    return writeWithRetry(() => changeProjectStatus(store, project.id, status));
  }

  async function confirmClosing() {
    const isConfirmed = await confirm({
      title: t('projectDetail.closeDialog.title'),
      message:
        warnedOpeningCount > 0
          ? t('projectDetail.closeDialog.messageWithWarnings', {
              count: warnedOpeningCount,
            })
          : t('projectDetail.closeDialog.message'),
      confirmLabel: t('projectDetail.close'),
    });
    if (isConfirmed) {
      await saveStatus('closed');
    }
  }

  async function offerActivation() {
    const isConfirmed = await confirm({
      title: t('projectDetail.activateFirst.title'),
      message: t('projectDetail.activateFirst.message'),
      confirmLabel: t('projectDetail.activateFirst.confirm'),
    });
    if (isConfirmed) {
      await saveStatus('active');
    }
  }

  function explainNoReturnToDraft() {
    return confirm({
      title: t('projectDetail.noReturnToDraft.title'),
      message: t('projectDetail.noReturnToDraft.message'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  return function changeStatus(status) {
    if (canChangeStatus(project.status, status)) {
      return status === 'closed' ? confirmClosing() : saveStatus(status);
    }
    return status === 'closed' ? offerActivation() : explainNoReturnToDraft();
  };
}
