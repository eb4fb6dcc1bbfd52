import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from 'common/Confirm/useConfirm';
import {useIsMountedRef} from './useIsMountedRef';
import {useTranslation} from './useTranslation';

/** Returns the `confirm` options that ask whether to discard unsaved changes. */
export function getDiscardRequest(t) {
  return {
    title: t('common.discardChanges.title'),
    message: t('common.discardChanges.message'),
    confirmLabel: t('common.discardChanges.confirm'),
    cancelLabel: t('common.discardChanges.cancel'),
    isDestructive: true,
  };
}

/**
 * Asks before the screen is removed while `isDirty`. Returns `leaveScreen(action)`
 * for after a save, when `isDirty` has not been rendered again yet. It dispatches
 * `action`, by default Back, without the question.
 */
export function useDiscardGuard(isDirty) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isMountedRef = useIsMountedRef();
  const isLeaveAllowedRef = useRef(false);

  // The screen can close during a write or a question. The action would then
  // close the screen below.
  function dispatchIfMounted(action) {
    if (isMountedRef.current) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(isDirty, async ({data}) => {
    const canLeave =
      isLeaveAllowedRef.current || (await confirm(getDiscardRequest(t)));
    if (canLeave) {
      dispatchIfMounted(data.action);
    }
  });

  return function leaveScreen(action = CommonActions.goBack()) {
    isLeaveAllowedRef.current = true;
    dispatchIfMounted(action);
  };
}
