import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useConfirm} from 'common/Confirm/useConfirm';
import {useHasPendingText} from 'common/ReadingInput/useReadingController';
import {showToast} from 'common/Toast/showToast';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {deleteWindowSet, saveWindowSet} from 'store/windowSets/commands';
import {createNewOpening} from './setDraft';

/** Save and Delete, and the question before unsaved changes are discarded. */
export function useSetCommands({form, editor, projectId, openings, storedSet}) {
  const {t} = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const [saveError, setSaveError] = useState(null);
  const {controller} = editor;
  const hasPendingText = useHasPendingText(controller);
  const {isDirty} = useFormState({control: form.control});
  const leaveScreen = useDiscardGuard(isDirty || hasPendingText);

  // Sync may have deleted an opening since the form was filled.
  const findOpeningId = id =>
    openings.find(opening => opening.id === id)?.id ?? null;

  function leaveWithToast(message) {
    leaveScreen();
    showToast(message);
  }

  async function writeSet(values) {
    const openingId = findOpeningId(values.openingId);
    try {
      await saveWindowSet(store, {
        projectId,
        openingId,
        newOpening: openingId
          ? null
          : createNewOpening(openings, values.elements),
        loadedSet: storedSet,
        values,
      });
      leaveWithToast(t('setEditor.saved'));
    } catch (error) {
      setSaveError(error);
    }
  }

  async function saveSet() {
    if (controller.commitPending()) {
      setSaveError(null);
      await form.handleSubmit(writeSet, editor.focusMissingSize)();
    }
  }

  async function deleteSet() {
    const isConfirmed = await confirm({
      title: t('setEditor.deleteTitle', {name: storedSet.name}),
      message: t('setEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteWindowSet(store, storedSet.openingId);
      leaveWithToast(t('setEditor.deleted'));
    }
  }

  return {saveSet, deleteSet, saveError};
}
