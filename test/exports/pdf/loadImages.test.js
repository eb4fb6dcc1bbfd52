import {createPhoto, setUpProject} from '../support/fixtures';
import {readHtmlText} from '../support/readers';

const MAX_TOTAL_LENGTH = 15_000_000;

const listPhotoUris = html =>
  html.match(/data:image\/jpeg;base64,[^"]+/g) ?? [];

/** The resizer's output grows with the pixel count, as that of a detailed photo does. */
async function exportDetailedPhotos(photoCounts, openingValues) {
  const {services, exportHtml} = await setUpProject({
    openings: photoCounts.map(count => ({
      ...openingValues,
      photos: Array(count).fill(createPhoto()),
    })),
  });
  const {fileSystem} = services;
  services.imageResizer.resizeImage = async ({maxEdge}) => {
    const path = fileSystem.createTemporaryPath('.jpg');
    await fileSystem.writeFile(path, String(maxEdge), 'utf8');
    return {path};
  };
  fileSystem.readFile = async path =>
    'A'.repeat(Number(Buffer.from(fileSystem.readBytes(path))) ** 2 / 3);
  return exportHtml();
}

test('a photo is a JPEG data URI, never a file address', async () => {
  const {exportHtml} = await setUpProject({
    openings: [{photos: [createPhoto()]}],
  });

  const html = await exportHtml();

  expect(listPhotoUris(html)).toHaveLength(1);
  expect(html).not.toContain('file://');
});

test('200 detailed photos fit in 15 MB', async () => {
  const photoUris = listPhotoUris(await exportDetailedPhotos([100, 100]));

  expect(photoUris).toHaveLength(200);
  expect(photoUris.join('').length).toBeLessThanOrEqual(MAX_TOTAL_LENGTH);
});

test('the report counts the photos that do not fit', async () => {
  const html = await exportDetailedPhotos([100, 100, 100]);

  const photoUris = listPhotoUris(html);
  expect(photoUris.join('').length).toBeLessThanOrEqual(MAX_TOTAL_LENGTH);
  expect(readHtmlText(html)).toContain(
    `${300 - photoUris.length} photos did not fit in this report and are only in the ZIP`,
  );
});

test('the markup counts towards the 15 MB that Android can load', async () => {
  const html = await exportDetailedPhotos(Array(100).fill(3), {
    notes: 'n'.repeat(5000),
    windowSet: {elements: Array(4).fill({width: 400, height: 1400})},
  });

  expect(html.length).toBeLessThanOrEqual(MAX_TOTAL_LENGTH);
  expect(readHtmlText(html)).toContain(
    `${300 - listPhotoUris(html).length} photos did not fit`,
  );
});

test('the last opening keeps its photo when others are left out', async () => {
  const html = await exportDetailedPhotos([100, 100, 100, 1]);

  const lastOpeningHtml = html.split('<div class="opening">').pop();
  expect(listPhotoUris(lastOpeningHtml)).toHaveLength(1);
});

test('a photo that cannot be decoded is named', async () => {
  const {exportHtml} = await setUpProject({
    openings: [{photos: [{...createPhoto(), bytes: new Uint8Array(9)}]}],
  });

  expect(await exportHtml()).toContain('W1: photo 1 could not be read');
});
