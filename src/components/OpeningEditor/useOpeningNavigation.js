import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useConfirm} from 'common/Confirm/useConfirm';
import {showToast} from 'common/Toast/showToast';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {deleteOpening, duplicateOpening} from 'store/openings/commands';

/** Returns the ways to leave the opening. Each stores pending input first. */
export function useOpeningNavigation({
  opening,
  form,
  actions,
  controller,
  hasSaveError,
  onLoadOpening,
}) {
  const {t} = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {errors} = useFormState({control: form.control});
  const leaveScreen = useDiscardGuard(
    hasSaveError || Object.keys(errors).length > 0,
  );

  // The system's back gesture, and any screen that covers this one.
  useEffect(() => {
    const unsubscribers = ['beforeRemove', 'blur'].map(eventName =>
      navigation.addListener(eventName, controller.commitPending),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation, controller]);

  // This form stays on screen until the next opening has loaded.
  const isReplacedRef = useRef(false);

  function loadOpening(openingId) {
    isReplacedRef.current = true;
    onLoadOpening(openingId);
  }

  const afterSave = action => async () => {
    const isSaved =
      !isReplacedRef.current &&
      controller.commitPending() &&
      (await form.trigger(undefined, {shouldFocus: true})) &&
      (await actions.save());
    if (isSaved) {
      await action();
    }
  };

  async function editSet() {
    await actions.ensureStored();
    navigation.navigate(ROUTES.SetEditor, {
      projectId: opening.projectId,
      openingId: opening.id,
    });
  }

  async function duplicate() {
    await actions.ensureStored();
    loadOpening(await duplicateOpening(store, opening.id));
    showToast(t('opening.duplicated'));
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('opening.deleteTitle', {label: actions.getValues('label')}),
      message: t('opening.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await actions.save();
      if (actions.isStored()) {
        await deleteOpening(store, opening.id);
      }
      leaveScreen();
    }
  }

  return {
    goBack: () => controller.commitPending() && navigation.goBack(),
    finish: afterSave(leaveScreen),
    startNextOpening: afterSave(() => loadOpening(null)),
    editSet: afterSave(editSet),
    duplicate: afterSave(duplicate),
    confirmDeletion,
  };
}
