import {expect, test} from './support/fixtures';
import {createImageFile, inspectStoredImage} from './support/images';
import {readPdfText} from './support/readPdf';

test.beforeEach(async ({app}) => {
  await app.seed({projects: [{name: 'Flat 4B'}]});
  await app.tap('Settings');
  await app.tap('Company details');
});

test('the company details are printed on the report', async ({app, page}) => {
  await page
    .getByRole('textbox', {name: 'Company name'})
    .fill('Harbour Glazing');
  await page.getByRole('textbox', {name: 'Surveyor'}).fill('Sam Carter');
  await page
    .getByRole('textbox', {name: 'Contact details'})
    .fill('4 Dock Road');
  await app.tap('Save');
  await expect(page.getByText('Company details saved')).toBeVisible();

  await app.reload();
  await app.tap('Flat 4B');
  await app.tap('Export');
  await app.tap('Share PDF');
  const text = await readPdfText((await app.completeShare()).buffer);
  expect(text).toMatch(/Harbour Glazing.*4 Dock Road.*Sam Carter/);
});

test('a transparent logo stays transparent', async ({app, page}) => {
  const logo = await createImageFile(page, {
    width: 1200,
    height: 400,
    mimeType: 'image/png',
  });
  await app.chooseFiles(() => app.tap('Add logo'), [logo]);
  await expect(page.getByRole('button', {name: 'Replace logo'})).toBeVisible();
  await app.tap('Save');
  await expect(page.getByText('Company details saved')).toBeVisible();

  const [{logoPath}] = await app.queryDatabase('SELECT logoPath FROM settings');
  expect(await inspectStoredImage(page, logoPath)).toMatchObject({
    width: 600,
    height: 200,
    topRight: {alpha: 0},
  });
});
