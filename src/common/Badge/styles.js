import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme/metrics';
import {typography} from 'theme/typography';

export const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1, fontSize: typography.footnote.fontSize},
});
