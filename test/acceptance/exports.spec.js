import {inflateSync} from 'node:zlib';
import ExcelJS from 'exceljs';
import {XMLParser} from 'fast-xml-parser';
import JSZip from 'jszip';
import {expect, test} from './support/fixtures';
import {readPdfPages, readPdfText} from './support/readPdf';

const KITCHEN_WINDOW = {
  label: 'W1',
  wTop: 1200,
  wMid: 1198,
  wBottom: 1202,
  hLeft: 1500,
  hCentre: 1500,
  hRight: 1497,
};
const SKEWED_WINDOW = {
  label: 'W2',
  wTop: 1804,
  wBottom: 1792,
  hLeft: 1400,
  hRight: 1398,
  diag1: 2273,
  diag2: 2283,
};

async function startExport(app, {format = 'PDF', settings, ...project}) {
  await app.seed({
    settings,
    projects: [{name: 'Flat 4B', openings: [KITCHEN_WINDOW], ...project}],
  });
  await app.tap('Flat 4B');
  await app.tap('Export');
  await app.tap(format);
  await app.tap(`Share ${format}`);
}

async function readZip(buffer) {
  const archive = await JSZip.loadAsync(buffer, {checkCRC32: true});
  const readDocument = extension =>
    archive.file(new RegExp(`^[^/]+\\.${extension}$`))[0].async('nodebuffer');
  return {
    archive,
    pdfText: await readPdfText(await readDocument('pdf')),
    json: JSON.parse(await readDocument('json')),
    xml: new XMLParser().parse(await readDocument('xml')).mullionProject,
    workbook: await new ExcelJS.Workbook().xlsx.load(
      await readDocument('xlsx'),
    ),
  };
}

function readColumn(workbook, sheetName, heading) {
  const sheet = workbook.getWorksheet(sheetName);
  const columnNumber = sheet.getRow(1).values.indexOf(heading);
  return sheet.getColumn(columnNumber).values.slice(2);
}

/** Counts the images that the pages paint. One that is split is painted twice. */
function countPaintedImages(buffer) {
  const streams = buffer
    .toString('latin1')
    .matchAll(/\/Filter \/FlateDecode[^>]*>> stream\n([^]*?)\nendstream/g);
  const content = [...streams]
    .map(([, data]) => inflateSync(Buffer.from(data, 'latin1')))
    .join('\n');
  return content.match(/^\/X\d+ Do$/gm).length;
}

test('8. a completed share activates a Draft when auto-activate is on', async ({
  app,
  page,
}) => {
  await startExport(app, {settings: {autoActivate: true}});

  await app.completeShare();

  await expect(page.getByRole('radio', {name: 'Active'})).toBeChecked();
});

test('9. a cancelled share leaves the status Draft', async ({app, page}) => {
  await startExport(app, {settings: {autoActivate: true}});

  await app.cancelShare();

  await expect(page.getByRole('button', {name: 'Share PDF'})).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await expect(page.getByRole('radio', {name: 'Draft'})).toBeChecked();
});

test('11. the files in the ZIP agree, and the photos are included', async ({
  app,
}) => {
  await startExport(app, {
    format: 'ZIP',
    openings: [
      {...KITCHEN_WINDOW, photos: [{}]},
      {...SKEWED_WINDOW, photos: [{}]},
    ],
  });

  const {buffer} = await app.completeShare();

  const {archive, pdfText, json, xml, workbook} = await readZip(buffer);
  const sizes = [
    {width: 1168, height: 1447},
    {width: 1762, height: 1348},
  ];
  const codes = ['widthSpread', 'outOfSquare'];
  const titles = ['Widths differ by 12 mm', 'Out of square'];
  const getSize = opening => opening.result.orderSize;
  const getCode = warning => warning.code;

  expect(json.openings.map(getSize)).toEqual(sizes);
  expect(json.openings.flatMap(item => item.warnings).map(getCode)).toEqual(
    codes,
  );

  expect(xml.openings.opening.map(getSize)).toEqual(sizes);
  expect(
    xml.openings.opening
      .flatMap(item => item.warnings.warning ?? [])
      .map(getCode),
  ).toEqual(codes);

  expect(readColumn(workbook, 'Openings', 'Width to order (mm)')).toEqual([
    1168, 1762,
  ]);
  expect(readColumn(workbook, 'Openings', 'Height to order (mm)')).toEqual([
    1447, 1348,
  ]);
  expect(readColumn(workbook, 'Warnings', 'Code')).toEqual(codes);
  expect(readColumn(workbook, 'Warnings', 'Warning')).toEqual(titles);

  expect(pdfText).toMatch(/W1 Window 1198 × 1497 1168 × 1447 mm OK/);
  expect(pdfText).toMatch(/W2 Window 1792 × 1398 1762 × 1348 mm 2/);
  titles.forEach(title => expect(pdfText).toContain(`W2 ${title}`));

  const photos = json.openings.flatMap(opening => opening.photos);
  expect(photos).toHaveLength(2);
  for (const {entryName} of photos) {
    const content = await archive.file(entryName).async('nodebuffer');
    expect(content.toString('hex', 0, 3)).toBe('ffd8ff');
  }
});

test('the shared PDF gives the frame as 1168 × 1447', async ({app}) => {
  await startExport(app, {});

  const {name, buffer} = await app.completeShare();

  expect(name).toMatch(/^Flat 4B \d{4}-\d\d-\d\d \d{4}\.pdf$/);
  expect(await readPdfText(buffer)).toContain('Size to order 1168 × 1447 mm');
});

test('a formula and a script are printed as text', async ({app}) => {
  const client = '<script>alert(1)</script>';
  await startExport(app, {client, openings: [{label: '=1+1'}]});

  const text = await readPdfText((await app.completeShare()).buffer);

  expect(text).toContain(client);
  expect(text).toContain('=1+1');
});

test('an unknown result asks whether the file was sent, then about the status', async ({
  app,
  page,
}) => {
  await startExport(app, {format: 'JSON'});
  await app.shareWithUnknownResult();

  await app.tap('Yes');
  await app.tap('Mark as Active');

  await expect(page.getByRole('radio', {name: 'Active'})).toBeChecked();
});

test('12 openings with 3 portrait photos each break cleanly into pages', async ({
  app,
}) => {
  const photos = [1, 2, 3].map(number => ({
    width: 120,
    height: 160,
    caption: `View ${number}`,
  }));
  const openings = Array.from({length: 12}, (_, index) => ({
    ...(index % 3 === 0 ? SKEWED_WINDOW : KITCHEN_WINDOW),
    label: `W${index + 1}`,
    photos,
  }));
  await startExport(app, {openings});

  const {buffer} = await app.completeShare();

  const pages = await readPdfPages(buffer);
  expect(countPaintedImages(buffer)).toBe(36);
  expect(pages.at(-1)).toContain('W12, photo 3');
  for (const text of pages) {
    // The first and the last row of an opening's table are on one page.
    expect(text.split('Opening check')).toHaveLength(
      text.split('Recommended frame').length,
    );
  }
});
