import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme/metrics';
import {LineChips} from './LineChips';
import {LineControls} from './LineControls';
import {LineHint} from './LineHint';
import {useStyles} from './styles';

/** Everything that a drag does is also a button here, for screen readers. */
export function LinePanel({editor, describeLine, isReadOnly, isBeside}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const hasControls = editor.selectedIndex !== null && !isReadOnly;
  return (
    <View
      style={[
        isBeside ? styles.sidePanel : styles.bottomPanel,
        {paddingBottom: Math.max(bottom, spacing.md)},
      ]}>
      <ScrollView
        horizontal={!isBeside}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}>
        <LineChips
          editor={editor}
          describeLine={describeLine}
          isReadOnly={isReadOnly}
          isWrapping={isBeside}
        />
      </ScrollView>
      <View style={styles.details}>
        {hasControls ? (
          <LineControls editor={editor} describeLine={describeLine} />
        ) : (
          <LineHint
            hasLines={editor.lines.length > 0}
            isReadOnly={isReadOnly}
          />
        )}
      </View>
    </View>
  );
}
