import JSZip from 'jszip';
import {expect, test} from './support/fixtures';
import {
  addExifRotation,
  createImageFile,
  inspectStoredImage,
  readStoredFile,
} from './support/images';

async function openNewOpening(app) {
  await app.seed({projects: [{name: 'Flat 4B'}]});
  await app.tap('Flat 4B');
  await app.tap('Add opening');
}

test('check 12: offline with the camera denied, the opening saves and a message shows', async ({
  app,
  page,
  context,
}) => {
  await openNewOpening(app);
  await context.setOffline(true);
  await app.setCameraStatus('denied');
  await app.tap('Take photo');
  await expect(page.getByText('Camera permission is off')).toBeInViewport();
  expect(await app.queryDatabase('SELECT label FROM openings')).toEqual([
    {label: 'W1'},
  ]);

  await app.tap('Open system settings');
  await expect(
    page.getByRole('dialog', {name: 'System settings'}),
  ).toBeVisible();
  await app.tap('Return to Mullion');
  await app.tap('Width top');
  await app.fireReadings('1200');
  await expect
    .poll(() => app.queryDatabase('SELECT wTop FROM openings'))
    .toEqual([{wTop: 1200}]);
});

test('picked photos are stored upright, at most 2048 px long and without EXIF data', async ({
  app,
  page,
}) => {
  await openNewOpening(app);
  const files = [
    addExifRotation(await createImageFile(page, {width: 4032, height: 3024})),
    await createImageFile(page, {width: 800, height: 600}),
  ];
  await app.chooseFiles(() => app.tap('Pick photos'), files);
  await expect(page.getByText('2 photos')).toBeVisible();

  const [rotated, small] = await app.queryDatabase(
    'SELECT filePath FROM photos ORDER BY createdAt',
  );
  expect(await inspectStoredImage(page, rotated.filePath)).toMatchObject({
    width: 1536,
    height: 2048,
    topRight: {isRed: true},
  });
  expect((await readStoredFile(page, rotated.filePath)).includes('Exif')).toBe(
    false,
  );
  expect(await inspectStoredImage(page, small.filePath)).toMatchObject({
    width: 800,
    height: 600,
  });
});

test('every typed value survives the end of the process while the camera is open', async ({
  app,
  page,
}) => {
  await openNewOpening(app);
  await page.getByRole('textbox', {name: 'Notes'}).fill('Cracked sill');
  await app.tap('Width top');
  await app.fireReadings('1200');
  await page.keyboard.type('1198');
  await Promise.all([page.waitForEvent('filechooser'), app.tap('Take photo')]);
  await app.reload();
  expect(
    await app.queryDatabase('SELECT wTop, wMid, notes FROM openings'),
  ).toEqual([{wTop: 1200, wMid: 1198, notes: 'Cracked sill'}]);
});

test('a photo is taken, captioned and deleted', async ({app, page}) => {
  await openNewOpening(app);
  const file = await createImageFile(page, {width: 800, height: 600});
  await app.chooseFiles(() => app.tap('Take photo'), [file]);
  await app.tap('Photo 1');
  await app.tap('Caption');
  await page.keyboard.type('Cracked sill');
  await page.keyboard.press('Enter');
  await expect(
    page.getByTestId('photo-viewer').getByText('Cracked sill'),
  ).toBeVisible();

  await app.tap('Delete photo');
  await app.tap('Delete');
  await expect(page.getByTestId('photo-viewer')).toBeHidden();
  await expect.poll(app.listFilePaths).toEqual([]);
});

test('a photo is exported after the documents directory moved', async ({
  app,
  page,
}) => {
  await app.seed({
    projects: [
      {name: 'Flat 4B', openings: [{photos: [{width: 400, height: 300}]}]},
    ],
  });
  await page.evaluate(() =>
    window.mullion.services.fileSystem.moveDocumentsDirectory(),
  );
  await app.tap('Flat 4B');
  await app.tap('Export');
  await app.tap('ZIP');
  await app.tap('Share ZIP');
  const archive = await JSZip.loadAsync((await app.completeShare()).buffer);

  const [{filePath}] = await app.queryDatabase('SELECT filePath FROM photos');
  const [entry] = archive.file(/^photos\//);
  expect(await entry.async('nodebuffer')).toEqual(
    await readStoredFile(page, filePath),
  );
});
