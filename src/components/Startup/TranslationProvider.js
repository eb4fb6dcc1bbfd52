import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {TranslationContext} from 'hooks/useTranslation';
import {i18n as i18nInstance} from 'localization/i18n';

/** Returns `translate` with a cache for the calls that pass only a key. */
function cacheFixedTexts(translate) {
  const textsByKey = new Map();
  return function getText(key, options) {
    if (options !== undefined) {
      return translate(key, options);
    }
    if (!textsByKey.has(key)) {
      textsByKey.set(key, translate(key));
    }
    return textsByKey.get(key);
  };
}

export function TranslationProvider({children}) {
  const {t, i18n} = useTranslation(undefined, {i18n: i18nInstance});
  const translation = useMemo(() => ({t: cacheFixedTexts(t), i18n}), [t, i18n]);
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}
