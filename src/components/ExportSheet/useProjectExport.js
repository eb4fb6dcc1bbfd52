import {useConfirm} from 'common/Confirm/useConfirm';
import {showToast} from 'common/Toast/showToast';
import {writeWithRetry} from 'common/Toast/writeWithRetry';
import {exportProject} from 'exports/exportProject';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {changeProjectStatus, markProjectShared} from 'store/projects/commands';
import {getProject} from 'store/projects/queries';
import {getSettings} from 'store/settings/queries';
import {useFileShare} from './useFileShare';

// Otherwise a double tap on the previous dialog's Yes also answers this one.
const STATUS_QUESTION_DELAY_MS = 400;

/** Shares the project and records the share. `onSent` runs before the status question. */
export function useProjectExport({projectId, format, onSent}) {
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
    await markProjectShared(store, projectId, contentRevision);
    if (await shouldActivate()) {
      await changeProjectStatus(store, projectId, 'active');
      showToast(t('exportSheet.sharedAndActivated'));
    } else {
      showToast(t('exportSheet.shared'));
    }
  }

  async function handleShared({contentRevision}, shareResult) {
    if (shareResult === 'completed' || (await askQuestion('wasSent'))) {
      onSent();
      await writeWithRetry(() => recordShare(contentRevision));
    }
  }

  return useFileShare({
    createFile: jobOptions =>
      exportProject(store, {projectId, format, ...jobOptions}),
    onShared: handleShared,
  });
}
