import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTablet} from 'hooks/useIsTablet';
import {spacing} from 'theme/metrics';
import {LineChips} from './LineChips';
import {LineControls} from './LineControls';
import {LineHint} from './LineHint';
import {useStyles} from './styles';

/** Everything that a drag does is also a button here, for screen readers. */
export function LinePanel({editor, describeLine, isReadOnly}) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const {bottom} = useSafeAreaInsets();
  const hasControls = editor.selectedIndex !== null && !isReadOnly;
  const paddingBottom = Math.max(bottom, spacing.md);
  const details = hasControls ? (
    <LineControls editor={editor} describeLine={describeLine} />
  ) : (
    <LineHint hasLines={editor.lines.length > 0} isReadOnly={isReadOnly} />
  );
  const chips = (
    <LineChips
      editor={editor}
      describeLine={describeLine}
      isReadOnly={isReadOnly}
      isWrapping={isTablet}
    />
  );

  if (isTablet) {
    return (
      <View style={[styles.sidePanel, {paddingBottom}]}>
        <ScrollView>{chips}</ScrollView>
        <View style={styles.details}>{details}</View>
      </View>
    );
  }
  return (
    <View style={[styles.bottomPanel, {paddingBottom}]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
      <View style={styles.details}>{details}</View>
    </View>
  );
}
