import {AppProviders} from 'components/Startup/AppProviders';
import {AppNavigator} from 'navigation/AppNavigator';
import {NavigationProvider} from 'navigation/NavigationProvider';

/** `services` holds the device adapters, which the entry point creates. */
export function App({services}) {
  return (
    <AppProviders services={services}>
      <NavigationProvider>
        <AppNavigator />
      </NavigationProvider>
    </AppProviders>
  );
}
