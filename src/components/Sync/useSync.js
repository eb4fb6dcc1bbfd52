import {createContext, useContext, useSyncExternalStore} from 'react';

export const SyncContext = createContext(null);

/** Returns the sync engine and its current status. */
export function useSync() {
  const engine = useContext(SyncContext);
  const status = useSyncExternalStore(engine.subscribe, engine.getStatus);
  return {engine, status};
}
