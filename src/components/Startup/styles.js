import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  launch: {alignItems: 'center', justifyContent: 'center'},
  failure: {flexGrow: 1},
  technicalDetails: {padding: spacing.xl, textAlign: 'center'},
});
