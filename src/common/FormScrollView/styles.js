import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
