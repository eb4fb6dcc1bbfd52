import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
});
