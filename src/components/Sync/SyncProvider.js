import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {useServices} from 'hooks/useServices';
import {useSettings} from 'hooks/useSettings';
import {useStore} from 'hooks/useStore';
import {createSyncEngine} from 'sync/createSyncEngine';
import {SyncProblemToast} from './SyncProblemToast';
import {SyncContext} from './useSync';

/** Runs sync in the background while it is on in Settings. */
export function SyncProvider({children}) {
  const store = useStore();
  const {syncStore} = useServices();
  const isEnabled = useSettings().icloud && syncStore.isSupported;
  const engine = useMemo(
    () => createSyncEngine({store, syncStore}),
    [store, syncStore],
  );

  // Also while sync is off, because today's edits may be synced later. After a
  // failure, the next pass tries again and reports it.
  useEffect(() => {
    engine.bindDevice().catch(() => {});
  }, [engine]);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const stopSync = engine.startSync();
    // Leaving the app counts too: iOS uploads what is in the container by then.
    const subscription = AppState.addEventListener(
      'change',
      engine.requestSync,
    );
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [engine, isEnabled]);

  return (
    <SyncContext value={engine}>
      {children}
      <SyncProblemToast />
    </SyncContext>
  );
}
