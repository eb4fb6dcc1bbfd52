import {i18n, loadTranslator, setLanguage} from 'localization/i18n';
import {MEASURED_OPENING, setUpProject} from './support/fixtures';
import {readHtmlText, readWorkbook} from './support/readers';

const PROJECT = {units: 'cm', openings: [MEASURED_OPENING]};

afterEach(() => setLanguage('en'));

test('the PDF uses the report language for its text and its numbers', async () => {
  const {exportHtml} = await setUpProject(PROJECT, {reportLanguage: 'de'});
  const t = await loadTranslator('de');

  const text = readHtmlText(await exportHtml());

  expect(text).toContain(t('report.title'));
  expect(text).toContain('116,8 × 144,7 cm');
  expect(text).toContain('12. März 2026');
});

test('the XLSX uses the report language', async () => {
  const {exportBytes} = await setUpProject(PROJECT, {reportLanguage: 'de'});
  const t = await loadTranslator('de');

  const workbook = await readWorkbook(await exportBytes('xlsx'));

  expect(workbook.worksheets[1].name).toBe(t('workbook.sheets.openings'));
});

test('the report language does not change the app language', async () => {
  const {exportHtml} = await setUpProject(PROJECT, {reportLanguage: 'de'});

  await exportHtml();

  expect(i18n.language).toBe('en');
});

test('without a report language, the report is in the app language', async () => {
  const {exportHtml} = await setUpProject(PROJECT);
  await setLanguage('fr');

  expect(await exportHtml()).toContain('<html lang="fr">');
});
