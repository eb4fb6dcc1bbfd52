import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  loading: {flexGrow: 1, justifyContent: 'center', padding: spacing.xxl},
});
