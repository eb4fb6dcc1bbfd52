import {createNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {AppProviders} from 'components/Startup/AppProviders';
import {useStore} from 'hooks/useStore';
import {NavigationProvider} from 'navigation/NavigationProvider';
import {ROUTES} from 'navigation/routes';
import {FakePhotoViewer} from '../../dev/fakes/FakePhotoViewer';
import {createTestServices} from './createTestServices';

const Stack = createNativeStackNavigator();

function StoreProbe({onStore}) {
  onStore(useStore());
  return null;
}

/**
 * Renders `children` inside the app's providers and waits for start-up. The
 * resolved `store` is the app's own, so a write through it updates the screen.
 */
async function renderInProviders(children, options) {
  const {services = createTestServices(), initialState} = options;
  services.PhotoViewer ??= FakePhotoViewer;
  const navigation = createNavigationContainerRef();
  let store = null;

  render(
    <AppProviders services={services}>
      <StoreProbe onStore={openedStore => (store = openedStore)} />
      <NavigationProvider ref={navigation} initialState={initialState}>
        {children}
      </NavigationProvider>
    </AppProviders>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true), {interval: 5});
  // Lets the first screen's queries resolve inside act().
  await act(async () => {});
  return {services, store, navigation, unmount: screen.unmount};
}

/** Renders the whole app on its start screen. */
export async function renderApp(options = {}) {
  // A test of one widget need not evaluate every screen.
  const {AppNavigator} = await import('navigation/AppNavigator');
  return renderInProviders(<AppNavigator />, options);
}

/** Renders the app with the route `name` pushed above the project list. */
export function renderRoute(name, params, options = {}) {
  const routes =
    name === ROUTES.ProjectList
      ? [{name, params}]
      : [{name: ROUTES.ProjectList}, {name, params}];
  return renderApp({...options, initialState: {routes}});
}

/** Renders `element` as the only screen, without the app's own screens. */
export function renderWithProviders(element, options = {}) {
  return renderInProviders(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Test">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}
