import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  group: {gap: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // A field keeps its label's width, so a long label wraps the row.
  field: {flexBasis: 'auto', minWidth: '30%'},
});
