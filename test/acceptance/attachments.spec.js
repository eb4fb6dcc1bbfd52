import {expect, test} from './support/fixtures';

const buffer = Buffer.from('%PDF-1.4');

test.beforeEach(async ({app}) => {
  await app.seed({projects: [{name: 'Flat 4B'}]});
  await app.tap('Flat 4B');
  await app.tap('Add opening');
});

test('a PDF is attached, opened and deleted', async ({app, page}) => {
  await app.chooseFiles(
    () => app.tap('Add file'),
    [{name: 'Plan.pdf', mimeType: 'application/pdf', buffer}],
  );
  await page.getByText('PDF · 8 B').click();
  await expect(
    page.getByRole('dialog', {name: 'Document viewer'}),
  ).toBeVisible();
  await app.tap('Close viewer');

  await app.tap('More actions for Plan.pdf');
  await app.tap('Delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();
  await expect(page.getByText('PDF · 8 B')).toHaveCount(0);
  await expect.poll(app.listFilePaths).toEqual([]);
});

test('a text file is refused with a message', async ({app, page}) => {
  await app.chooseFiles(
    () => app.tap('Add file'),
    [{name: 'Notes.txt', mimeType: 'text/plain', buffer}],
  );
  await expect(
    page.getByText('Only PDF files and images can be attached.'),
  ).toBeInViewport();
  expect(await app.listFilePaths()).toEqual([]);
});
