import {createContext, useContext} from 'react';

export const TranslationContext = createContext(null);

/**
 * Returns `{t, i18n}`. react-i18next's hook copies the i18n instance on each
 * mount and resubscribes on each render, so only TranslationProvider calls it.
 */
export function useTranslation() {
  return useContext(TranslationContext);
}
