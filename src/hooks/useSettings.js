import {createContext, useContext} from 'react';

export const SettingsContext = createContext(null);

/** Returns the stored settings. They load at start-up, so there is no loading state. */
export function useSettings() {
  return useContext(SettingsContext);
}
