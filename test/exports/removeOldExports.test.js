import {removeOldExports} from 'exports/removeOldExports';
import {setUpProject} from './support/fixtures';

const MINUTE_MS = 60_000;

test('an export is removed after an hour, and a recent one is kept', async () => {
  const {services, exportFile, listTemporaryFiles} = await setUpProject();
  await exportFile('json');
  services.clock.advanceTime(59 * MINUTE_MS);
  const recentFile = await exportFile('xml');
  services.clock.advanceTime(2 * MINUTE_MS);

  await removeOldExports(services);

  expect(listTemporaryFiles()).toEqual([recentFile.path]);
});

test('a failed removal does not stop the next one', async () => {
  const {services, exportFile, listTemporaryFiles} = await setUpProject();
  const lockedFile = await exportFile('json');
  await exportFile('xml');
  services.clock.advanceTime(61 * MINUTE_MS);
  jest
    .spyOn(services.fileSystem, 'removePath')
    .mockRejectedValueOnce(new Error('EBUSY'));

  await removeOldExports(services);

  expect(listTemporaryFiles()).toEqual([lockedFile.path]);
});

test('a launch before the first export succeeds', async () => {
  const {services} = await setUpProject();

  await expect(removeOldExports(services)).resolves.toBeUndefined();
});
