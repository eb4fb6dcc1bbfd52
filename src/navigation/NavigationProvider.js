import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {ConfirmProvider} from 'common/Confirm/ConfirmProvider';
import {OverlayProvider} from 'common/Overlay/OverlayProvider';
import {useTheme} from 'theme/useTheme';

/** Overlays are inside the container, so that their content can navigate. */
export function NavigationProvider({children, ...containerProps}) {
  const {colors, isDark} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <OverlayProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}
