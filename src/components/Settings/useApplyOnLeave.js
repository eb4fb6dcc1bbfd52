import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from 'common/Confirm/useConfirm';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {showErrorToast, showToast} from 'common/Toast/showToast';
import {getDiscardRequest} from 'hooks/useDiscardGuard';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {
  applySizeSettings,
  countProjectsWithOtherSizeRules,
} from 'store/projects/commands';

/**
 * Asks whether changed size settings also apply to existing projects. It asks when
 * the screen is left, so that several changes give one question.
 */
export function useApplyOnLeave({controller, hasChanged, saveEdits}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const isKeypadVisible = useIsKeypadVisible(controller);

  async function offerToApply() {
    const count = await countProjectsWithOtherSizeRules(store);
    const shouldApply =
      count > 0 &&
      (await confirm({
        title: t('settings.applyToProjects.title'),
        message: t('settings.applyToProjects.message', {count}),
        confirmLabel: t('settings.applyToProjects.confirm'),
        cancelLabel: t('settings.applyToProjects.cancel'),
      }));
    if (shouldApply) {
      await applySizeSettings(store);
      showToast(t('settings.applyToProjects.done', {count}));
    }
  }

  /** Resolves to whether the screen can close. */
  async function prepareToLeave() {
    if (!controller.commitPending()) {
      return false;
    }
    if (!hasChanged()) {
      return true;
    }
    if (!(await saveEdits())) {
      return confirm(getDiscardRequest(t));
    }
    await offerToApply();
    return true;
  }

  // A second Back while the first is pending would close the question and the screen.
  const isLeavingRef = useRef(false);
  usePreventRemove(hasChanged() || isKeypadVisible, async ({data}) => {
    if (isLeavingRef.current) {
      return;
    }
    isLeavingRef.current = true;
    const canLeave = await prepareToLeave().catch(showErrorToast);
    isLeavingRef.current = false;
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
