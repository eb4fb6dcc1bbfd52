import {useState} from 'react';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {useStore} from 'hooks/useStore';
import {updatePhoto} from 'store/photos/commands';

/** Shows each change at once and stores it. After a failed write the change stays. */
export function useStoredLines(photo) {
  const store = useStore();
  const [draftLines, setDraftLines] = useState(null);
  const [error, setError] = useState(null);
  useDiscardGuard(error !== null);

  // Once the query returns the draft, later changes from sync show again.
  if (JSON.stringify(draftLines) === JSON.stringify(photo.dimensionLines)) {
    setDraftLines(null);
  }

  async function saveLines(dimensionLines) {
    setDraftLines(dimensionLines);
    try {
      await updatePhoto(store, photo.id, {dimensionLines});
      setError(null);
    } catch (writeError) {
      setError(writeError);
    }
  }

  return {lines: draftLines ?? photo.dimensionLines, error, saveLines};
}
