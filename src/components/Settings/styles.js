import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  flexible: {flex: 1},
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
