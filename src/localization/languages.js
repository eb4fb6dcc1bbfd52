export const DEFAULT_LANGUAGE = 'en';

/**
 * `name` is the language's own name, and `locale` formats its dates and numbers.
 * English is the fallback, so it is always loaded and has no `loadTexts`.
 */
export const LANGUAGES = [
  {code: 'en', name: 'English', locale: 'en-GB'},
  {code: 'de', name: 'Deutsch', locale: 'de', loadTexts: () => import('./de')},
  {code: 'es', name: 'Español', locale: 'es', loadTexts: () => import('./es')},
  {code: 'fr', name: 'Français', locale: 'fr', loadTexts: () => import('./fr')},
  {code: 'it', name: 'Italiano', locale: 'it', loadTexts: () => import('./it')},
  {code: 'pl', name: 'Polski', locale: 'pl', loadTexts: () => import('./pl')},
];

const LANGUAGE_CODES = LANGUAGES.map(language => language.code);

/** Returns English for a `code` that is not listed. */
export function getLanguage(code) {
  return (
    LANGUAGES.find(language => language.code === code) ??
    getLanguage(DEFAULT_LANGUAGE)
  );
}

/** Returns `preferredCode` if it is listed, else the best match for the device. */
export function resolveLanguage(preferredCode, localeService) {
  if (LANGUAGE_CODES.includes(preferredCode)) {
    return preferredCode;
  }
  return localeService.findBestLanguage(LANGUAGE_CODES) ?? DEFAULT_LANGUAGE;
}
