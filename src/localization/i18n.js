// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import {DEFAULT_LANGUAGE, getLanguage} from './languages';

const NAMESPACE = 'translation';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {[DEFAULT_LANGUAGE]: {[NAMESPACE]: en}},
  initAsync: false,
  // React escapes text itself, and each export writer escapes for its format.
  interpolation: {escapeValue: false},
});

async function loadLanguage(code) {
  const {loadTexts} = getLanguage(code);
  if (loadTexts && !i18n.hasResourceBundle(code, NAMESPACE)) {
    const {default: texts} = await loadTexts();
    i18n.addResourceBundle(code, NAMESPACE, texts);
  }
}

export async function setLanguage(code) {
  await loadLanguage(code);
  if (i18n.language !== code) {
    await i18n.changeLanguage(code);
  }
}

/** Resolves to a `t` function for `code`, whatever language the app shows. */
export async function loadTranslator(code) {
  await loadLanguage(code);
  return i18n.getFixedT(code);
}
