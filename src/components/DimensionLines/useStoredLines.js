import {dequal} from 'dequal';
import {useEffect, useRef, useState} from 'react';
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
  if (dequal(draftLines, photo.dimensionLines)) {
    setDraftLines(null);
  }

  const lines = draftLines ?? photo.dimensionLines;
  const latestLinesRef = useRef(lines);
  useEffect(() => {
    latestLinesRef.current = lines;
  });

  async function saveLines(dimensionLines) {
    setDraftLines(dimensionLines);
    try {
      await updatePhoto(store, photo.id, {dimensionLines});
      setError(null);
    } catch (writeError) {
      setError(writeError);
    }
  }

  /** Matches by value, because sync can change the list while a dialog is open. */
  function removeLine(removedLine) {
    const latestLines = latestLinesRef.current;
    const removedIndex = latestLines.findIndex(line =>
      dequal(line, removedLine),
    );
    return saveLines(
      latestLines.filter((line, index) => index !== removedIndex),
    );
  }

  return {lines, error, saveLines, removeLine};
}
