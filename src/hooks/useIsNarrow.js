import {useWindowDimensions} from 'react-native';

// In points at normal text size.
const MIN_REGULAR_WIDTH = 310;

/** Tells whether the window is too narrow, at this text size, for optional icons and labels. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
