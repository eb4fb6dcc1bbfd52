import {findBestLanguageTag, getLocales} from 'react-native-localize';

export const locale = {
  findBestLanguage: languages => findBestLanguageTag(languages)?.languageTag,
  getDeviceLocale: () => getLocales()[0].languageTag,
};
