import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from './styles';

/**
 * The page behind a screen, clear of the top and side insets. The bottom inset
 * belongs to the last child, so that bars and lists reach the screen's edge.
 */
export function Screen({children, style}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const padding = {paddingTop: top, paddingLeft: left, paddingRight: right};
  return <View style={[styles.screen, padding, style]}>{children}</View>;
}
