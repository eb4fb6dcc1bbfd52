import {StatusBar, useColorScheme} from 'react-native';
import {darkTheme, lightTheme} from './themes';
import {ThemeContext} from './useTheme';

export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
