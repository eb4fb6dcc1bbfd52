import {expect, test} from './support/fixtures';
import {readStoredFile} from './support/images';

const WIDTH_LINE = {x1: 0.2, y1: 0.5, x2: 0.8, y2: 0.5, field: 'wTop'};

const getPhoto = page =>
  page.getByRole('img', {name: 'Photo with dimension lines'});

async function openLines(app, dimensionLines) {
  const photos = [{width: 400, height: 300, dimensionLines}];
  await app.seed({
    projects: [{name: 'Flat 4B', openings: [{wTop: 1200, photos}]}],
  });
  await app.tap('Flat 4B');
  await app.tap('W1');
  await app.tap('Photo 1');
  await app.tap('Dimension lines');
}

/** `start` and `end` are `[x, y]` fractions of the photo. Equal points are a tap. */
async function dragOnPhoto(page, start, end) {
  const {x, y, width, height} = await getPhoto(page).boundingBox();
  const toPoint = point => [x + point[0] * width, y + point[1] * height];
  await page.mouse.move(...toPoint(start));
  await page.mouse.down();
  await page.mouse.move(...toPoint(end), {steps: 4});
  await page.mouse.up();
}

async function expectStoredLine(app, [x1, y1], [x2, y2]) {
  const getLines = async () => {
    const [photo] = await app.queryDatabase(
      'SELECT dimensionLines FROM photos',
    );
    return JSON.parse(photo.dimensionLines);
  };
  await expect.poll(getLines).toMatchObject([
    {
      x1: expect.closeTo(x1),
      y1: expect.closeTo(y1),
      x2: expect.closeTo(x2),
      y2: expect.closeTo(y2),
    },
  ]);
}

test('a drawn line shows its reading on the thumbnail, and follows it', async ({
  app,
  page,
}) => {
  await openLines(app, []);
  await dragOnPhoto(page, [0.2, 0.3], [0.8, 0.3]);
  await app.tap('Width top, 1200 mm');
  await expect(getPhoto(page)).toHaveText('1200 mm');
  await expectStoredLine(app, [0.2, 0.3], [0.8, 0.3]);

  await app.tap('Done');
  await app.tap('Width top');
  await app.fireReadings('1,234');
  await expect(page.getByRole('button', {name: 'Photo 1'})).toHaveText('1234');
});

test('a selected line and its end are dragged, and the photo file is untouched', async ({
  app,
  page,
}) => {
  await openLines(app, [WIDTH_LINE]);
  const [{filePath}] = await app.queryDatabase('SELECT filePath FROM photos');
  const originalBytes = await readStoredFile(page, filePath);

  await dragOnPhoto(page, [0.4, 0.5], [0.4, 0.5]);
  await expect(page.getByRole('button', {name: 'Delete line'})).toBeVisible();
  await dragOnPhoto(page, [0.4, 0.5], [0.4, 0.2]);
  await expectStoredLine(app, [0.2, 0.2], [0.8, 0.2]);
  await dragOnPhoto(page, [0.8, 0.2], [0.6, 0.9]);
  await expectStoredLine(app, [0.2, 0.2], [0.6, 0.9]);
  expect(await readStoredFile(page, filePath)).toEqual(originalBytes);
});
