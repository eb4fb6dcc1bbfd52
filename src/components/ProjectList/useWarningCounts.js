import {useCallback, useState} from 'react';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {countOpeningsWithWarnings} from 'store/projects/contents';

/**
 * Counts the openings with warnings for the cards on screen only, because each
 * count evaluates every opening of a project. Until the list reports what is
 * visible, that is the first `initialCardCount` cards.
 */
export function useWarningCounts(projects, initialCardCount) {
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(initialCardCount);

  const handleViewableItemsChanged = useCallback(({viewableItems}) => {
    if (viewableItems.length > 0) {
      setStartIndex(viewableItems[0].index);
      setEndIndex(viewableItems.at(-1).index + 1);
    }
  }, []);

  const projectIds = projects.slice(startIndex, endIndex).map(({id}) => id);
  const {data} = useStoreQuery(countOpeningsWithWarnings, projectIds);
  return {warningCounts: data, handleViewableItemsChanged};
}
