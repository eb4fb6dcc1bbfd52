import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme/metrics';
import {useStyles} from './styles';

/** A row of main actions above the home indicator. */
export function BottomBar({children, style}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingBottom: Math.max(bottom, spacing.md)}]}>
      <View style={[styles.row, style]}>{children}</View>
    </View>
  );
}
