import {formatFileSize} from 'localization/formatFileSize';
import {i18n, loadTranslator} from 'localization/i18n';

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [412 * 1024, '412 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [1.5 * 1024 * 1024, '1.5 MB'],
  [4 * 1024 ** 3, '4 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(i18n.t, byteCount)).toBe(expectedText);
});

test('uses the decimal separator of the language', async () => {
  expect(formatFileSize(await loadTranslator('de'), 1536)).toMatch(/^1,5\s/);
});
