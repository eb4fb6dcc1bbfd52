import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ToastHost} from 'common/Toast/ToastHost';
import {SyncProvider} from 'components/Sync/SyncProvider';
import {ServicesContext} from 'hooks/useServices';
import {ThemeProvider} from 'theme/ThemeProvider';
import {RecoveryScreen} from './RecoveryScreen';
import {StartupGate} from './StartupGate';
import {TranslationProvider} from './TranslationProvider';

/** Everything that a screen needs apart from navigation. */
export function AppProviders({services, children}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <TranslationProvider>
                <StartupGate>
                  <ErrorBoundary FallbackComponent={RecoveryScreen}>
                    <SyncProvider>{children}</SyncProvider>
                  </ErrorBoundary>
                </StartupGate>
                <ToastHost />
              </TranslationProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
