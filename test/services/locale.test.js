import {findBestLanguageTag, getLocales} from 'react-native-localize';

import {locale} from 'services/locale';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getLocales: jest.fn(),
}));

test('returns the code of the best language', () => {
  findBestLanguageTag.mockReturnValue({languageTag: 'de', isRTL: false});

  expect(locale.findBestLanguage(['en', 'de'])).toBe('de');
});

test('returns undefined when no language matches', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(locale.findBestLanguage(['en', 'de'])).toBeUndefined();
});

test('returns the first device locale', () => {
  getLocales.mockReturnValue([{languageTag: 'de-AT'}, {languageTag: 'en-GB'}]);

  expect(locale.getDeviceLocale()).toBe('de-AT');
});
