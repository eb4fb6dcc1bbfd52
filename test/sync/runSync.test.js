import {updateOpening} from 'store/openings/commands';
import {getOpening} from 'store/openings/queries';
import {listOpeningConflicts} from 'store/sync/conflicts';
import {adoptAccount, setSyncEnabled} from 'store/sync/syncState';
import {createFakeCloudDrive} from '../../dev/fakes/sync/createFakeCloudDrive';
import {createTestServices} from '../support/createTestServices';
import {createDevice, syncDevices} from './support/createDevice';
import {createSyncedSurvey} from './support/createSyncedSurvey';
import {
  addOpening,
  addPhoto,
  addProject,
  listRecords,
  readContents,
} from './support/surveyData';

const getWidth = async ({store}, openingId) =>
  (await getOpening(store, openingId)).wTop;

describe('pending changes', () => {
  test('survive a restart', async () => {
    const {devices, first, second, openingId} = await createSyncedSurvey();
    await updateOpening(first.store, openingId, {wTop: 1198});
    await first.restartApp();
    await syncDevices(devices);
    expect(await getWidth(second, openingId)).toBe(1198);
  });

  test('survive a failed push', async () => {
    const {devices, first, second, openingId} = await createSyncedSurvey();
    await updateOpening(first.store, openingId, {wTop: 1198});
    jest
      .spyOn(first.cloudModule, 'writeText')
      .mockRejectedValueOnce(new Error('Write failed'));
    await expect(first.runPass()).rejects.toThrow('Write failed');
    await syncDevices(devices);
    expect(await getWidth(second, openingId)).toBe(1198);
  });

  test('include an edit that is made during a push', async () => {
    const {devices, first, second, openingId} = await createSyncedSurvey();
    await updateOpening(first.store, openingId, {wTop: 1198});
    jest
      .spyOn(first.cloudModule, 'signalChange')
      .mockImplementationOnce(() =>
        updateOpening(first.store, openingId, {wTop: 1197}),
      );
    await syncDevices(devices);
    expect(await getWidth(second, openingId)).toBe(1197);
  });

  test('survive a sign-out that discards the upload queue', async () => {
    const {drive, devices, first, second, openingId} =
      await createSyncedSurvey();
    await updateOpening(first.store, openingId, {wTop: 1198});
    await first.runPass();
    first.cloudModule.switchAccount(null);
    first.cloudModule.switchAccount(drive);
    await syncDevices(devices);
    expect(await getWidth(second, openingId)).toBe(1198);
  });

  test('are uploaded when full storage has been freed', async () => {
    const {drive, devices, first, second, openingId} =
      await createSyncedSurvey();
    drive.isFull = true;
    await updateOpening(first.store, openingId, {wTop: 1198});
    await first.runPass();
    first.cloudModule.runTransfers();
    expect(await first.runPass()).toEqual({state: 'storageFull'});
    drive.isFull = false;
    await syncDevices(devices);
    expect(await getWidth(second, openingId)).toBe(1198);
  });
});

describe('incoming changes', () => {
  test('are applied after the disk was full', async () => {
    const survey = await createSyncedSurvey();
    const {first, second} = survey;
    await addPhoto(first, survey);
    await first.sync();
    second.services.disk.setFull(true);
    await expect(second.sync()).rejects.toThrow(/full|ENOSPC/);
    second.services.disk.setFull(false);
    await second.sync();
    expect(await readContents(second)).toEqual(await readContents(first));
  });

  test('are not read again after a restart', async () => {
    const {second} = await createSyncedSurvey();
    await second.restartApp();
    const readText = jest.spyOn(second.cloudModule, 'readText');
    await second.sync();
    expect(readText).not.toHaveBeenCalled();
  });

  test('still arrive after iOS has emptied the cache directory', async () => {
    const {devices, first, second, openingId} = await createSyncedSurvey();
    for (const path of second.fileSystem.listFilePaths(
      second.fileSystem.cacheDirectory,
    )) {
      await second.fileSystem.removePath(path);
    }
    await second.restartApp();
    await updateOpening(first.store, openingId, {wTop: 1198});
    await syncDevices(devices);
    expect(await listRecords(second)).toEqual(await listRecords(first));
  });
});

describe('accounts', () => {
  test('a signed-out device is unavailable', async () => {
    const {first} = await createSyncedSurvey();
    first.cloudModule.switchAccount(null);
    expect(await first.sync()).toEqual({
      state: 'unavailable',
      reason: 'signedOut',
    });
  });

  test('nothing is uploaded to a new account before it is adopted', async () => {
    const {first, openingId} = await createSyncedSurvey();
    const drive = createFakeCloudDrive({accountId: 'other'});
    first.cloudModule.switchAccount(drive);
    await updateOpening(first.store, openingId, {wTop: 1198});
    expect(await first.sync()).toEqual({
      state: 'accountChanged',
      accountId: 'other',
    });
    expect(drive.listPaths()).toEqual([]);
  });

  test('an adopted account receives everything', async () => {
    const survey = await createSyncedSurvey();
    const {first} = survey;
    await addPhoto(first, survey);
    await first.sync();
    const drive = createFakeCloudDrive({accountId: 'other'});
    first.cloudModule.switchAccount(drive);
    await adoptAccount(first.store, 'other');
    const newDevice = await createDevice(drive);
    await syncDevices([first, newDevice]);
    expect(await readContents(newDevice)).toEqual(await readContents(first));
  });

  test('turning sync on again refills an emptied iCloud', async () => {
    const {drive, first} = await createSyncedSurvey();
    drive.listPaths().forEach(path => drive.setFile(path, undefined));
    await setSyncEnabled(first.store, true);
    await first.sync();
    expect(drive.listPaths()).toHaveLength(3);
  });
});

test('a device that was restored from a backup does not reuse the device id of the original', async () => {
  const drive = createFakeCloudDrive();
  const first = await createDevice(drive);
  const openingId = await addOpening(first, await addProject(first), {
    wTop: 1200,
  });
  await first.sync();
  const databaseBytes = first.services.database.exportBytes();
  const restored = await createDevice(drive, {
    services: createTestServices({databaseBytes}),
  });
  await updateOpening(first.store, openingId, {wTop: 1198});
  restored.clock.advanceTime(5000);
  await updateOpening(restored.store, openingId, {room: 'Hall'});
  await updateOpening(restored.store, openingId, {room: 'Kitchen'});
  await syncDevices([first, restored]);
  expect(await listOpeningConflicts(restored.store, openingId)).toMatchObject([
    {readings: {wTop: 1198}},
  ]);
});

test('iCloud storage does not grow with edits', async () => {
  const {drive, devices, openingId} = await createSyncedSurvey();
  async function editOnEachDevice(wTop) {
    for (const device of devices) {
      await device.sync();
      await updateOpening(device.store, openingId, {wTop});
      await device.sync();
    }
    return drive
      .listPaths()
      .reduce((sum, path) => sum + drive.findFile(path).length, 0);
  }
  await editOnEachDevice(1100);
  const byteCount = await editOnEachDevice(1101);
  await editOnEachDevice(1102);
  expect(await editOnEachDevice(1103)).toBe(byteCount);
});

test('pushing an edit does not make the screens reload', async () => {
  const {first, openingId} = await createSyncedSurvey();
  await updateOpening(first.store, openingId, {wTop: 1198});
  const subscriber = jest.fn();
  first.store.subscribe(subscriber);
  await first.sync();
  expect(subscriber).not.toHaveBeenCalled();
});
