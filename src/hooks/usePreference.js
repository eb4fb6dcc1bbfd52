import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';

export const PreferencesContext = createContext(null);

/** Like `useState`, for a JSON value that is remembered between launches. */
export function usePreference(key, defaultValue) {
  const preferences = useContext(PreferencesContext);
  const value = useSyncExternalStore(preferences.subscribe, () =>
    preferences.getValue(key),
  );
  const setValue = useCallback(
    nextValue => preferences.setValue(key, nextValue),
    [preferences, key],
  );
  return [value ?? defaultValue, setValue];
}
