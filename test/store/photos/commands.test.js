import {resolvePath} from 'store/files/paths';
import {updateOpening} from 'store/openings/commands';
import {
  addPickedPhotos,
  deletePhoto,
  requirePhotoCapacity,
  updatePhoto,
} from 'store/photos/commands';
import {listPhotos} from 'store/photos/queries';
import {changeProjectStatus} from 'store/projects/commands';
import {
  createPhotoSeed,
  markAsDownloading,
  seedOpening,
} from '../../support/mediaFixtures';
import {readJpegSize} from '../../support/testJpeg';

const SMALL_IMAGE = {width: 800, height: 600};
const WIDTH_LINE = {
  x1: 0.1,
  y1: 0.2,
  x2: 0.9,
  y2: 0.2,
  field: 'wTop',
  text: null,
};

async function setUp(opening, project) {
  const context = await seedOpening(opening, project);
  const {services, store, openingId} = context;
  const {fileSystem, imagePicker, imageResizer} = services;
  return {
    ...context,
    async addImages(images, options) {
      imagePicker.queueResult(images);
      const files = await imagePicker.pickPhotos({limit: images.length});
      await addPickedPhotos(store, {
        imageResizer,
        openingId,
        files,
        ...options,
      });
    },
    getPhotos: () => listPhotos(store, openingId),
    readStoredSize: path =>
      readJpegSize(fileSystem.readBytes(resolvePath(fileSystem, path))),
  };
}

const createPhotoSeeds = length => Array.from({length}, createPhotoSeed);

describe('adding photos', () => {
  test('scales the long edge down to 2048 px', async () => {
    const {addImages, getPhotos, readStoredSize} = await setUp();
    await addImages([{width: 4032, height: 3024}]);
    const [photo] = await getPhotos();
    expect(photo).toMatchObject({width: 2048, height: 1536});
    expect(readStoredSize(photo.filePath)).toEqual({width: 2048, height: 1536});
  });

  test('does not enlarge a small image', async () => {
    const {addImages, getPhotos} = await setUp();
    await addImages([SMALL_IMAGE]);
    expect(await getPhotos()).toMatchObject([SMALL_IMAGE]);
  });

  test('encodes the photo at quality 80', async () => {
    const {addImages, services} = await setUp();
    const resizeImage = jest.spyOn(services.imageResizer, 'resizeImage');
    await addImages([SMALL_IMAGE]);
    expect(resizeImage.mock.calls[0][0]).toMatchObject({
      maxEdge: 2048,
      quality: 80,
    });
  });

  test('writes a thumbnail with a long edge of 320 px', async () => {
    const {addImages, getPhotos, readStoredSize} = await setUp();
    await addImages([SMALL_IMAGE]);
    const [photo] = await getPhotos();
    expect(readStoredSize(photo.thumbnailPath)).toEqual({
      width: 320,
      height: 240,
    });
  });

  test('keeps the order of adding when the clock does not advance or is set back', async () => {
    const {addImages, getPhotos, services} = await setUp();
    await addImages([101, 102, 103, 104].map(width => ({width, height: 100})));
    services.clock.advanceTime(-60_000);
    await addImages([{width: 105, height: 100}]);
    expect((await getPhotos()).map(photo => photo.width)).toEqual([
      101, 102, 103, 104, 105,
    ]);
  });

  test('leaves no temporary file', async () => {
    const {addImages, services} = await setUp();
    await addImages([SMALL_IMAGE, SMALL_IMAGE]);
    const {fileSystem} = services;
    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('skips an unreadable image, adds the others and reports the count', async () => {
    const {addImages, getPhotos} = await setUp();
    await expect(
      addImages([{bytes: new Uint8Array(9)}, SMALL_IMAGE]),
    ).rejects.toMatchObject({
      code: 'photosSkipped',
      params: {count: 1},
    });
    expect(await getPhotos()).toHaveLength(1);
  });

  test('stops after the current photo when the signal is aborted', async () => {
    const {addImages, services} = await setUp();
    const controller = new AbortController();
    await addImages([SMALL_IMAGE, SMALL_IMAGE], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(services.fileSystem.listFilePaths()).toEqual([
      expect.stringContaining('/photos/'),
      expect.stringContaining('/thumbnails/'),
    ]);
  });

  test('refuses a nearly full disk before the resizer runs', async () => {
    const {addImages, services} = await setUp();
    const resizeImage = jest.spyOn(services.imageResizer, 'resizeImage');
    services.disk.setFreeSpace(1_000_000);
    await expect(addImages([SMALL_IMAGE])).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(resizeImage).not.toHaveBeenCalled();
    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('leaves no row or file when the thumbnail cannot be stored', async () => {
    const {addImages, getPhotos, services} = await setUp();
    const {fileSystem} = services;
    const {moveFile} = fileSystem;
    jest
      .spyOn(fileSystem, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(addImages([SMALL_IMAGE])).rejects.toThrow('ENOSPC');
    expect(await getPhotos()).toEqual([]);
    expect(fileSystem.listFilePaths()).toEqual([]);
  });

  test('leaves no file when the project is closed during the resize', async () => {
    const {addImages, services, store, projectId} = await setUp(
      {},
      {status: 'active'},
    );
    const {resizeImage} = services.imageResizer;
    jest
      .spyOn(services.imageResizer, 'resizeImage')
      .mockImplementationOnce(async options => {
        await changeProjectStatus(store, projectId, 'closed');
        return resizeImage(options);
      });
    await expect(addImages([SMALL_IMAGE])).rejects.toMatchObject({
      code: 'projectClosed',
    });
    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('reports how many more photos an opening takes', async () => {
    const {store, openingId} = await setUp({photos: createPhotoSeeds(3)});
    expect(await requirePhotoCapacity(store, openingId)).toBe(97);
  });

  test('stops at 100 photos when a picker ignores its limit', async () => {
    const {addImages, getPhotos} = await setUp({photos: createPhotoSeeds(99)});
    await expect(addImages([SMALL_IMAGE, SMALL_IMAGE])).rejects.toMatchObject({
      code: 'tooManyPhotos',
      params: {limit: 100},
    });
    expect(await getPhotos()).toHaveLength(100);
  });
});

describe('a stored photo', () => {
  test('keeps its dimension lines when the caption changes', async () => {
    const photos = [createPhotoSeed({dimensionLines: [WIDTH_LINE]})];
    const {getPhotos, store} = await setUp({photos});
    const [{id}] = await getPhotos();
    await updatePhoto(store, id, {caption: ' Crack '});
    expect(await getPhotos()).toMatchObject([
      {caption: 'Crack', dimensionLines: [WIDTH_LINE]},
    ]);
  });

  test('lists only the readings that its lines show', async () => {
    const photos = [createPhotoSeed({dimensionLines: [WIDTH_LINE]})];
    const {getPhotos, store, openingId} = await setUp({photos});
    await updateOpening(store, openingId, {wTop: 1204, wMid: 1200});
    const [{readings}] = await getPhotos();
    expect(readings).toEqual({wTop: 1204});
  });

  test('is downloading while sync lacks one of its files', async () => {
    const {getPhotos, store} = await setUp({photos: createPhotoSeeds(2)});
    const [{thumbnailPath}] = await getPhotos();
    await markAsDownloading(store, thumbnailPath);
    expect(await getPhotos()).toMatchObject([
      {isDownloading: true},
      {isDownloading: false},
    ]);
  });

  test('is deleted with both files, also after the documents directory moved', async () => {
    const {getPhotos, services, store} = await setUp({
      photos: createPhotoSeeds(1),
    });
    const [{id}] = await getPhotos();
    await services.fileSystem.moveDocumentsDirectory();
    await deletePhoto(store, id);
    expect(await getPhotos()).toEqual([]);
    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });
});

test.each([
  ['adding', ({addImages}) => addImages([SMALL_IMAGE])],
  ['captioning', ({store}, id) => updatePhoto(store, id, {caption: 'Crack'})],
  ['deleting', ({store}, id) => deletePhoto(store, id)],
])('a Closed project refuses %s a photo', async (name, runCommand) => {
  const context = await setUp(
    {photos: createPhotoSeeds(1)},
    {status: 'closed'},
  );
  const photos = await context.getPhotos();
  await expect(runCommand(context, photos[0].id)).rejects.toMatchObject({
    code: 'projectClosed',
  });
  expect(await context.getPhotos()).toEqual(photos);
});
