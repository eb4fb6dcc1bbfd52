import {useState} from 'react';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {listConflictedOpenings} from 'store/sync/conflicts';

/**
 * Returns the count of the openings with a conflict, and the props of their
 * ConflictListSheet. Without `projectId`, it covers all projects.
 */
export function useConflictList(projectId = null) {
  const {data: openings = []} = useStoreQuery(
    listConflictedOpenings,
    projectId,
  );
  const [isVisible, setIsVisible] = useState(false);

  // Another device can resolve the last conflict. The next must not reopen the sheet.
  if (isVisible && openings.length === 0) {
    setIsVisible(false);
  }

  return {
    openingCount: openings.length,
    showSheet: () => setIsVisible(true),
    sheetProps: {openings, isVisible, onClose: () => setIsVisible(false)},
  };
}
