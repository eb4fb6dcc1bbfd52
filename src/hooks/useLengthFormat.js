import {useMemo} from 'react';
import {createLengthFormat} from 'localization/formatLength';
import {useTranslation} from './useTranslation';

export function useLengthFormat(units) {
  const {language} = useTranslation().i18n;
  return useMemo(() => createLengthFormat(language, units), [language, units]);
}
