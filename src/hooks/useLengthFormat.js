import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createLengthFormat} from 'localization/formatLength';

export function useLengthFormat(units) {
  const {language} = useTranslation().i18n;
  return useMemo(() => createLengthFormat(language, units), [language, units]);
}
