import {getParentDirectory} from 'store/files/paths';
import {removeOldTemporaryFiles} from 'store/files/removeOldTemporaryFiles';
import {createTestServices} from '../../support/createTestServices';

const HOUR_MS = 60 * 60 * 1000;

async function isKeptAtStartUp(relativePath, ageMs) {
  const services = createTestServices();
  const {fileSystem, clock} = services;
  const path = `${fileSystem.cacheDirectory}/${relativePath}`;
  await fileSystem.makeDirectory(getParentDirectory(path));
  await fileSystem.writeFile(path, 'content', 'utf8');
  clock.advanceTime(ageMs);
  await removeOldTemporaryFiles(services);
  return fileSystem.hasPath(path);
}

test.each([
  'rn_image_picker_lib_temp_1f0c.jpg',
  '1f0c.JPEG',
  '1f0c.png',
  '1f0c/document',
  'report-14829173650.pdf',
  'sync-download-1f0c',
  'sync-recovery',
  'app.mullion-Inbox/plan.pdf',
])('removes an old %s', async path => {
  expect(await isKeptAtStartUp(path, HOUR_MS)).toBe(false);
});

test('keeps a file that may still be in use', async () => {
  expect(await isKeptAtStartUp('1f0c.jpg', 1000)).toBe(true);
});

test.each(['image_cache/1f0c.jpg', 'Cache.db'])(
  "keeps another library's %s",
  async path => {
    expect(await isKeptAtStartUp(path, HOUR_MS)).toBe(true);
  },
);

test.each(['installation-id', 'sync-deliveries'])(
  "keeps sync's %s",
  async path => {
    expect(await isKeptAtStartUp(path, HOUR_MS)).toBe(true);
  },
);

test('resolves when a directory cannot be listed', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.fileSystem, 'listDirectory')
    .mockRejectedValue(new Error('EACCES'));
  await expect(removeOldTemporaryFiles(services)).resolves.toBeUndefined();
});
