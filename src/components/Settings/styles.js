import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  flexible: {flex: 1},
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // The thresholds have long labels, so they stack on a small phone.
  wideField: {minWidth: 160},
  restoreDefaults: {alignSelf: 'flex-start', maxWidth: '100%'},
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  privacyTopic: {flexDirection: 'row', gap: spacing.md},
});
