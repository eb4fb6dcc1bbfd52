import {useCallback, useEffect, useState} from 'react';
import {removeOldExports} from 'exports/removeOldExports';
import {PreferencesContext} from 'hooks/usePreference';
import {useServices} from 'hooks/useServices';
import {StoreContext} from 'hooks/useStore';
import {removeOldTemporaryFiles} from 'store/files/removeOldTemporaryFiles';
import {LaunchScreen} from './LaunchScreen';
import {SettingsProvider} from './SettingsProvider';
import {startApp} from './startApp';
import {StartupFailureScreen} from './StartupFailureScreen';

/** Renders `children` once the store, the settings and the preferences are loaded. */
export function StartupGate({children}) {
  const services = useServices();
  const [{session, error}, setOutcome] = useState({});

  const attemptStartup = useCallback(async () => {
    setOutcome({});
    try {
      setOutcome({session: await startApp(services)});
    } catch (startupError) {
      setOutcome({error: startupError});
    }
  }, [services]);

  useEffect(() => {
    attemptStartup();
  }, [attemptStartup]);

  // After the first screen has rendered, so that clean-up does not delay it.
  // What cannot be removed now is tried again at the next launch.
  useEffect(() => {
    if (session) {
      Promise.allSettled([
        removeOldExports(services),
        removeOldTemporaryFiles(services),
      ]);
    }
  }, [session, services]);

  if (error) {
    return <StartupFailureScreen error={error} onRetry={attemptStartup} />;
  }
  if (!session) {
    return <LaunchScreen />;
  }
  return (
    <StoreContext value={session.store}>
      <PreferencesContext value={session.preferences}>
        <SettingsProvider initialSettings={session.settings}>
          {children}
        </SettingsProvider>
      </PreferencesContext>
    </StoreContext>
  );
}
