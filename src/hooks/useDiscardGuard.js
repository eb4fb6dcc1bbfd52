import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useConfirm} from 'common/Confirm/useConfirm';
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
 * Asks before the screen is removed while `isDirty`. Returns `allowLeave`, to call
 * between a save and the navigation, when `isDirty` has not been re-rendered yet.
 */
export function useDiscardGuard(isDirty) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const canLeave =
      isLeaveAllowedRef.current || (await confirm(getDiscardRequest(t)));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
