import en from 'localization/en';
import {DEFAULT_LANGUAGE, LANGUAGES} from 'localization/languages';
import {findSourceKeys} from './support/findSourceKeys';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const XLSX_SHEET_NAME = /^[^\\/?*[\]:']{1,31}$/;

// These codes are handled before describeError, so `errors.*` has no text for them.
const SEPARATELY_HANDLED_CODES = [
  'cameraDenied', // FailureNotice shows photos.cameraDenied.
  'importInvalidValue', // describeImportError shows importSheet.invalidValue.
  'invalidRecord', // applyIncomingRecords counts the record as skipped.
  'jobCancelled', // The sheets show nothing after a cancel.
];

/** Converts `{a: {b: 'text'}}` to `{'a.b': 'text'}`. */
function flattenTexts(texts, prefix = '') {
  const entries = Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : Object.entries(flattenTexts(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX, '');
}

function getBaseKeys(texts) {
  return [...new Set(Object.keys(texts).map(removePluralSuffix))];
}

function getPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join(' ');
}

function subtractKeys(keys, excludedKeys) {
  return keys.filter(key => !excludedKeys.includes(key));
}

const englishTexts = flattenTexts(en);
const englishKeys = getBaseKeys(englishTexts);
const pluralKeys = englishKeys.filter(key => !(key in englishTexts));

/** `key` can also name a group of texts, which `t` returns with `returnObjects`. */
function hasEnglishKey(key) {
  return englishKeys.some(
    englishKey => englishKey === key || englishKey.startsWith(`${key}.`),
  );
}

function expectPluralForms(texts, code) {
  const {pluralCategories} = new Intl.PluralRules(code).resolvedOptions();
  const expectedKeys = pluralKeys.flatMap(key =>
    pluralCategories.map(category => `${key}_${category}`),
  );
  const actualKeys = Object.keys(texts).filter(key => PLURAL_SUFFIX.test(key));
  expect(actualKeys.sort()).toEqual(expectedKeys.sort());
}

function getSheetNames(texts) {
  return Object.keys(en.workbook.sheets).map(
    sheet => texts[`workbook.sheets.${sheet}`],
  );
}

const translations = LANGUAGES.filter(({code}) => code !== DEFAULT_LANGUAGE);

describe.each(translations)('$name', ({code, loadTexts}) => {
  let texts;

  beforeAll(async () => {
    texts = flattenTexts((await loadTexts()).default);
  });

  test('has every key of en.js', () => {
    expect(subtractKeys(englishKeys, getBaseKeys(texts))).toEqual([]);
  });

  test('has no key that en.js lacks', () => {
    expect(subtractKeys(getBaseKeys(texts), englishKeys)).toEqual([]);
  });

  test('has exactly the plural forms of its CLDR categories', () => {
    expectPluralForms(texts, code);
  });

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(key => {
      const baseKey = removePluralSuffix(key);
      const englishText =
        englishTexts[baseKey] ?? englishTexts[`${baseKey}_other`] ?? '';
      return getPlaceholders(texts[key]) !== getPlaceholders(englishText);
    });
    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    const emptyKeys = Object.keys(texts).filter(key => !texts[key].trim());
    expect(emptyKeys).toEqual([]);
  });

  test('has XLSX sheet names of a valid length and character set', () => {
    const invalidNames = getSheetNames(texts).filter(
      name => !XLSX_SHEET_NAME.test(name),
    );
    expect(invalidNames).toEqual([]);
  });

  test('has distinct XLSX sheet names', () => {
    const names = getSheetNames(texts).map(name => name.toLowerCase());
    expect(names).toEqual([...new Set(names)]);
  });
});

describe('en.js', () => {
  const {translationKeys, errorCodes} = findSourceKeys();

  test('has exactly the plural forms of its CLDR categories', () => {
    expectPluralForms(englishTexts, DEFAULT_LANGUAGE);
  });

  test('has every literal key that src/ passes to t()', () => {
    const missingKeys = translationKeys.filter(key => !hasEnglishKey(key));
    expect(translationKeys).not.toHaveLength(0);
    expect(missingKeys).toEqual([]);
  });

  test('has a text for every literal AppError code in src/', () => {
    const errorKeys = subtractKeys(errorCodes, SEPARATELY_HANDLED_CODES).map(
      code => `errors.${code}`,
    );
    expect(errorKeys).not.toHaveLength(0);
    expect(subtractKeys(errorKeys, englishKeys)).toEqual([]);
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const NativePluralRules = Intl.PluralRules;
  let t;

  beforeAll(async () => {
    delete Intl.PluralRules;
    await jest.isolateModulesAsync(async () => {
      const {loadTranslator} = await import('localization/i18n');
      t = await loadTranslator('pl');
    });
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  test.each([
    [1, '1 otwór'],
    [2, '2 otwory'],
    [5, '5 otworów'],
    [22, '22 otwory'],
  ])('selects the Polish plural form for %i', (count, expectedText) => {
    expect(t('openingCount', {count})).toBe(expectedText);
  });
});
