import {updateOpening} from 'store/openings/commands';
import {saveCompanyProfile} from 'store/settings/companyProfile';
import {
  MEASURED_OPENING,
  SET_OPENING,
  createAttachment,
  createPhoto,
  setUpProject,
} from '../support/fixtures';
import {readHtmlText, readOpeningTexts} from '../support/readers';

async function exportText(project, settings) {
  const {exportHtml} = await setUpProject(project, settings);
  return readHtmlText(await exportHtml());
}

const exportOpeningText = opening => exportText({openings: [opening]});

test('an empty project says "No openings"', async () => {
  expect(await exportText()).toContain('No openings');
});

test('the report has the date and time of the export', async () => {
  const {services, exportHtml} = await setUpProject();
  services.clock.setTime(new Date(2026, 3, 2, 14, 5).getTime());

  expect(readHtmlText(await exportHtml())).toContain('2 Apr 2026, 14:05');
});

test('the report says that clearances are deducted', async () => {
  expect(await exportOpeningText(MEASURED_OPENING)).toContain(
    'Clearances are already deducted',
  );
});

test('an opening shows the steps from its readings to its frame', async () => {
  const text = await exportOpeningText(MEASURED_OPENING);

  expect(text).toContain('1200 · 1198 · 1202 4');
  expect(text).toContain(
    'Smallest opening 1198 × 1497 Clearance side / top / bottom 15 / 20 / 30 Recommended frame 1168 × 1447 mm',
  );
});

test('a set gives the size to order', async () => {
  expect(await exportOpeningText(SET_OPENING)).toContain(
    'Set to order 1700 × 2100 mm',
  );
});

test('the elements of a set are listed', async () => {
  const text = await exportOpeningText(SET_OPENING);

  expect(text).toContain('1 Fixed – 800 × 1400 mm 700 mm');
  expect(text).toContain('2 Door Turn, hinges right, opens outward 900 × 2100');
});

test('a frame of 0 or less is an error, never a size', async () => {
  const text = await exportText({
    gapSide: 100,
    openings: [{...MEASURED_OPENING, wTop: 150}],
  });

  expect(text).toContain('Size to order No frame fits');
  expect(text).not.toContain('× 1447');
});

test('an operation is given in words, with the legend', async () => {
  const text = await exportOpeningText({
    ...MEASURED_OPENING,
    operation: 'tiltTurn',
    hingeSide: 'left',
    direction: 'inward',
  });

  expect(text).toContain('Tilt and turn, hinges left, opens inward');
  expect(text).toMatch(/Seen from inside.*apex.*handle.*British.*opposite/);
});

test('a copied reading is marked and explained', async () => {
  const text = await exportOpeningText({
    ...MEASURED_OPENING,
    copiedFields: ['wBottom'],
  });

  expect(text).toContain('1200 · 1198 · 1202*');
  expect(text).toContain('* Copied from another opening');
});

test('a recovered opening is marked', async () => {
  const {services, exportHtml} = await setUpProject({openings: [{}]});
  await services.database.query('UPDATE openings SET isRecovered = 1');

  expect(readOpeningTexts(await exportHtml())[0]).toContain('Recovered');
});

test('notes, captions and attachment names are listed', async () => {
  const text = await exportOpeningText({
    notes: 'Tiled reveal',
    photos: [createPhoto({caption: 'From inside'})],
    attachments: [createAttachment('plan.pdf')],
  });

  expect(text).toContain(
    'Notes Tiled reveal Attachments plan.pdf W1, photo 1 From inside',
  );
});

test('a dimension line follows its reading', async () => {
  const dimensionLines = [{x1: 0.1, y1: 0.5, x2: 0.9, y2: 0.5, field: 'depth'}];
  const {store, openingIds, exportHtml} = await setUpProject({
    openings: [{depth: 300, photos: [createPhoto({dimensionLines})]}],
  });

  await updateOpening(store, openingIds[0], {depth: 345});

  expect(await exportHtml()).toContain('>345 mm</text>');
});

test('the company details are printed', async () => {
  const text = await exportText(
    {},
    {
      companyName: 'Avon Glazing',
      surveyorName: 'Sam Reed',
      contactDetails: '0117 496 0000',
    },
  );

  expect(text).toContain('Avon Glazing 0117 496 0000');
  expect(text).toContain('Surveyor Sam Reed');
});

test('the logo is embedded', async () => {
  const {store, services, exportHtml} = await setUpProject();
  const temporaryLogoPath = services.fileSystem.createTemporaryPath('.png');
  await services.fileSystem.writeFile(temporaryLogoPath, 'bG9nbw==', 'base64');
  await saveCompanyProfile(store, {temporaryLogoPath});

  expect(await exportHtml()).toContain('src="data:image/png;base64,bG9nbw=="');
});

test.each([true, false])(
  'the CSS page margin follows needsCssPageMargin = %s',
  async needsCssPageMargin => {
    const {services, exportHtml} = await setUpProject();
    services.pdfRenderer.needsCssPageMargin = needsCssPageMargin;

    expect((await exportHtml()).includes('@page')).toBe(needsCssPageMargin);
  },
);
