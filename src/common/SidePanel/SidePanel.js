import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme/metrics';
import {useStyles} from './styles';

/** The white summary panel at the right of a tablet's editor. `footer` is pinned. */
export function SidePanel({children, footer}) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: Math.max(bottom, spacing.lg),
  };
  return (
    <View style={[styles.panel, padding]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
