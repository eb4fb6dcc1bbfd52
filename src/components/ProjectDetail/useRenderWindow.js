import {useWindowDimensions} from 'react-native';

const TYPICAL_ROW_HEIGHT = 98;
const TYPICAL_HEIGHT_WITHOUT_ROWS = 400;
const WINDOW_AT_TOP = {windowSize: 1.5, maxToRenderPerBatch: 1};
const WINDOW_SCROLLED = {windowSize: 5, maxToRenderPerBatch: 8};

/**
 * Tells the list how much to render. The screen opens with little more than its
 * visible rows, and renders further ahead once `isScrolled`.
 */
export function useRenderWindow(rowCount, isScrolled) {
  const {height} = useWindowDimensions();
  const visibleRowCount = Math.max(
    1,
    Math.ceil((height - TYPICAL_HEIGHT_WITHOUT_ROWS) / TYPICAL_ROW_HEIGHT),
  );
  return {
    isFooterNeeded: isScrolled || rowCount <= 2 * visibleRowCount,
    renderWindowProps: {
      initialNumToRender: visibleRowCount,
      ...(isScrolled ? WINDOW_SCROLLED : WINDOW_AT_TOP),
    },
  };
}
