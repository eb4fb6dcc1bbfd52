import {useWindowDimensions} from 'react-native';
import {sizes} from 'theme/metrics';

/** Follows the window, not the device, so a narrow split view gets the phone layout. */
export function useIsTablet() {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}
