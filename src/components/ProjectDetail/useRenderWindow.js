import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';

const TYPICAL_ROW_HEIGHT = 98;
const TYPICAL_HEIGHT_WITHOUT_ROWS = 455;
const INITIAL_WINDOW = {windowSize: 1, maxToRenderPerBatch: 1};
const FULL_WINDOW = {windowSize: 5, maxToRenderPerBatch: 8};

/**
 * Tells the list how much to render. The screen opens with its visible rows
 * only, and renders ahead after its transition or once `isScrolled`.
 */
export function useRenderWindow(rowCount, isScrolled) {
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const [hasTransitionEnded, setHasTransitionEnded] = useState(false);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  useEffect(
    () =>
      navigation.addListener('transitionEnd', () =>
        setHasTransitionEnded(true),
      ),
    [navigation],
  );

  const visibleRowCount = Math.max(
    1,
    Math.ceil((height - TYPICAL_HEIGHT_WITHOUT_ROWS) / TYPICAL_ROW_HEIGHT),
  );
  const isShortList = rowCount <= 2 * visibleRowCount;
  const isFullWindow = isShortList || isScrolled || hasTransitionEnded;
  return {
    // Any earlier, the footer would show under the last row rendered so far.
    isFooterNeeded: isShortList || hasReachedEnd,
    renderWindowProps: {
      initialNumToRender: visibleRowCount,
      onEndReached: () => setHasReachedEnd(true),
      onEndReachedThreshold: 1,
      ...(isFullWindow ? FULL_WINDOW : INITIAL_WINDOW),
    },
  };
}
