import {describeError} from 'localization/describeError';
import {i18n} from 'localization/i18n';
import {listProjects} from 'store/projects/queries';
import {restartServices} from '../support/createTestServices';
import {createTestStore} from '../support/createTestStore';
import {
  EMPTY_FOOTPRINT,
  PROJECT,
  createBackupBytes,
  createDevice,
  importContent,
  readFootprint,
} from './support/fixtures';
import {
  HEADER_FIELDS,
  packZip,
  patchHeaders,
  unpackZip,
} from './support/zipFiles';

const FILE_COUNT_PER_PROJECT = 5;

let singleBackup, doubleBackup, target;

beforeAll(async () => {
  singleBackup = await createBackupBytes(await createDevice([PROJECT]));
  doubleBackup = await createBackupBytes(
    await createDevice([
      {...PROJECT, name: 'First', editedAt: 2000},
      {...PROJECT, name: 'Second', editedAt: 1000},
    ]),
  );
});

beforeEach(async () => {
  target = await createDevice();
});

/** Runs `callback` in place of the start of the `callNumber`th appendFile. */
function interceptAppend(callNumber, callback) {
  const {fileSystem} = target.services;
  const {appendFile} = fileSystem;
  let callCount = 0;
  fileSystem.appendFile = async (...args) => {
    callCount += 1;
    if (callCount === callNumber) {
      await callback();
    }
    return appendFile(...args);
  };
}

test('progress rises to 1', async () => {
  const fractions = [];

  await importContent(target, doubleBackup, {
    onProgress: fraction => fractions.push(Number(fraction.toFixed(6))),
  });

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(new Set(fractions).size).toBeGreaterThan(6);
  expect(fractions.at(-1)).toBe(1);
});

test('no temporary file remains after an import', async () => {
  const {fileSystem} = target.services;

  await importContent(target, singleBackup);

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

test('Cancel keeps the finished projects and nothing of the current one', async () => {
  const controller = new AbortController();
  interceptAppend(5, () => controller.abort());

  const results = await importContent(target, doubleBackup, {
    signal: controller.signal,
  });

  expect(results).toMatchObject([
    {outcome: 'imported'},
    {outcome: 'cancelled'},
  ]);
  expect(await listProjects(target.store)).toMatchObject([{name: 'First'}]);
  expect(target.services.fileSystem.listFilePaths()).toHaveLength(
    FILE_COUNT_PER_PROJECT,
  );
});

test('Cancel while inflating is not reported as damage', async () => {
  const content = await packZip(await unpackZip(singleBackup), {
    compression: 'DEFLATE',
  });
  const controller = new AbortController();
  interceptAppend(2, () => controller.abort());

  const results = await importContent(target, content, {
    signal: controller.signal,
  });

  expect(results).toMatchObject([{outcome: 'cancelled'}]);
});

test('Cancel at the conflict question removes the temporary copy', async () => {
  await importContent(target, singleBackup);
  const footprint = await readFootprint(target);
  const controller = new AbortController();
  const resolveConflicts = () => new Promise(() => controller.abort());

  await expect(
    importContent(target, singleBackup, {
      signal: controller.signal,
      resolveConflicts,
    }),
  ).rejects.toMatchObject({code: 'jobCancelled'});

  expect(await readFootprint(target)).toEqual(footprint);
});

test('a disk that fills up is named, and leaves nothing', async () => {
  interceptAppend(2, () => target.services.disk.setFull(true));

  const [{error}] = await importContent(target, singleBackup);

  expect(describeError(i18n.t, error)).toMatch('storage is full');
  expect(await readFootprint(target)).toEqual(EMPTY_FOOTPRINT);
});

test('a file that does not fit is refused before it is copied', async () => {
  target.services.disk.setFreeSpace(1000);

  await expect(importContent(target, singleBackup)).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('the start-up after a crash removes the files of the unfinished project', async () => {
  const {fileSystem} = target.services;
  const listDocuments = () =>
    fileSystem.listFilePaths(fileSystem.documentsDirectory);
  await new Promise(resolve => {
    // The third write never settles, as if the process had been killed.
    interceptAppend(3, () => new Promise(() => resolve()));
    importContent(target, singleBackup);
  });
  expect(listDocuments()).not.toEqual([]);

  const {store} = await createTestStore(restartServices(target.services));

  expect(await listProjects(store)).toEqual([]);
  expect(listDocuments()).toEqual([]);
});

test('a damaged project does not stop the others of a backup', async () => {
  const content = patchHeaders(
    doubleBackup,
    '001-First/photos/001-Tür-02.jpg',
    HEADER_FIELDS.uncompressedSize,
    9,
  );

  const results = await importContent(target, content);

  expect(results).toMatchObject([
    {name: 'First', outcome: 'failed'},
    {name: 'Second', outcome: 'imported'},
  ]);
  expect(target.services.fileSystem.listFilePaths()).toHaveLength(
    FILE_COUNT_PER_PROJECT,
  );
});
