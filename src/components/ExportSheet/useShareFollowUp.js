import {useConfirm} from 'common/Confirm/useConfirm';
import {showErrorToast, showToast} from 'common/Toast/showToast';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {changeProjectStatus, markProjectShared} from 'store/projects/commands';
import {getProject} from 'store/projects/queries';
import {getSettings} from 'store/settings/queries';

// Otherwise a double tap on the previous dialog's Yes also answers this one.
const STATUS_QUESTION_DELAY_MS = 400;

/** Returns the steps that follow the system share sheet. */
export function useShareFollowUp(projectId) {
  const {t} = useTranslation();
  const store = useStore();
  const confirm = useConfirm();

  function askQuestion(key, params) {
    return confirm({
      title: t(`exportSheet.${key}.title`),
      message: t(`exportSheet.${key}.message`, params),
      confirmLabel: t(`exportSheet.${key}.confirm`),
      cancelLabel: t(`exportSheet.${key}.cancel`),
    });
  }

  /** Resolves to whether the file was sent, and asks if `shareResult` is 'unknown'. */
  async function confirmSent(shareResult) {
    return shareResult === 'unknown'
      ? askQuestion('wasSent')
      : shareResult === 'completed';
  }

  async function shouldActivate() {
    // Read now, since sync may have changed the status during the share.
    const {name, status} = await getProject(store, projectId);
    const {autoActivate} = await getSettings(store);
    if (status !== 'draft') {
      return false;
    }
    if (autoActivate) {
      return true;
    }
    await new Promise(resolve => setTimeout(resolve, STATUS_QUESTION_DELAY_MS));
    return askQuestion('activate', {name});
  }

  async function recordShare(contentRevision) {
    try {
      await markProjectShared(store, projectId, contentRevision);
      if (await shouldActivate()) {
        await changeProjectStatus(store, projectId, 'active');
        showToast(t('exportSheet.sharedAndActivated'));
      } else {
        showToast(t('exportSheet.shared'));
      }
    } catch (error) {
      showErrorToast(error, {onRetry: () => recordShare(contentRevision)});
    }
  }

  return {confirmSent, recordShare};
}
