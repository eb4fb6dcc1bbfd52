import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  withoutLeading: {paddingLeft: spacing.lg},
  title: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  titleText: {flexShrink: 1},
});
