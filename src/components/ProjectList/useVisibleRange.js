import {useCallback, useState} from 'react';

/**
 * Tracks the indexes of the cards on screen; `endIndex` is exclusive. Until the
 * list reports them, they are the first `initialCardCount`.
 */
export function useVisibleRange(initialCardCount) {
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(0);

  const handleViewableItemsChanged = useCallback(({viewableItems}) => {
    if (viewableItems.length > 0) {
      setStartIndex(viewableItems[0].index);
      setEndIndex(viewableItems.at(-1).index + 1);
    }
  }, []);

  return {
    startIndex,
    endIndex: Math.max(endIndex, startIndex + initialCardCount),
    handleViewableItemsChanged,
  };
}
