import {StyleSheet} from 'react-native';
import {useTheme} from './useTheme';

/** Returns a `useStyles` hook that calls `buildStyles` once for each theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
