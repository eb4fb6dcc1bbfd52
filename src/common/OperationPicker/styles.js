import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  picker: {gap: spacing.md},
  choice: {gap: spacing.xs},
});
