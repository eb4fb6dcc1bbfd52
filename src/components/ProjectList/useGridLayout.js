import {useWindowDimensions} from 'react-native';
import {useIsTablet} from 'hooks/useIsTablet';
import {sizes} from 'theme/metrics';

const MIN_COLUMN_WIDTH = 330;
const TYPICAL_ROW_HEIGHT = 145;
const HEADER_HEIGHT = 170;

/** Returns how many columns and rows of cards fill the window. */
export function useGridLayout() {
  const {width, height} = useWindowDimensions();
  const listWidth = useIsTablet() ? width - sizes.railWidth : width;
  return {
    columnCount: Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH)),
    rowCount: Math.max(
      1,
      Math.ceil((height - HEADER_HEIGHT) / TYPICAL_ROW_HEIGHT),
    ),
  };
}
