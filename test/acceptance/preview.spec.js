import {expect, test} from './support/fixtures';
import {readPdfText} from './support/readPdf';

test('keeps a write over an immediate reload', async ({app, page}) => {
  await page.evaluate(async () => {
    const {database} = window.mullion.services;
    await database.executeBatch([{sql: 'UPDATE settings SET tolDiff = 9'}]);
  });
  await app.reload();

  expect(await app.queryDatabase('SELECT tolDiff FROM settings')).toEqual([
    {tolDiff: 9},
  ]);
});

test('keeps files over a reload', async ({app}) => {
  await app.seed({projects: [{name: 'Flat 4B', openings: [{photos: [{}]}]}]});
  await app.reload();

  expect(await app.listFilePaths()).toEqual([
    expect.stringContaining('/photos/'),
    expect.stringContaining('/thumbnails/'),
  ]);
});

test('prints HTML to a PDF that the share sheet downloads', async ({
  app,
  page,
}) => {
  const shareResult = page.evaluate(async () => {
    const {pdfRenderer, shareSheet} = window.mullion.services;
    const html = '<p>1168 × 1447</p>';
    const path = await pdfRenderer.renderPdf({html, fileName: 'report'});
    return shareSheet.shareFile({path, mimeType: 'application/pdf'});
  });
  const {buffer} = await app.completeShare();

  expect(await readPdfText(buffer)).toBe('1168 × 1447');
  expect(await shareResult).toBe('completed');
});
