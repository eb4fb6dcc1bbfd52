import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  group: {gap: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
