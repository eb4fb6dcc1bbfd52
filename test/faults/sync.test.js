import {deleteAttachment} from 'store/attachments/commands';
import {openStore} from 'store/openStore';
import {deleteOpening, updateOpening} from 'store/openings/commands';
import {addPickedPhotos} from 'store/photos/commands';
import {bindDeviceId} from 'store/sync/device';
import {runSync} from 'sync/runSync';
import {createFakeCloud} from '../../dev/fakes/sync/createFakeCloud';
import {createTestServices} from '../support/createTestServices';
import {createTestStore} from '../support/createTestStore';
import {createSurvey, pickPhotos} from './support/createSurvey';
import {restoreSnapshot, takeSnapshot} from './support/device';
import {readStoredData} from './support/storedData';
import {testEachFault} from './support/testEachFault';

let survey;
beforeAll(async () => {
  survey = await createSurvey();
});

const runPass = (store, {syncStore}) => runSync(store, syncStore);

async function restoreSyncedDevice(installationId) {
  const device = await createTestStore(await restoreSnapshot(survey.snapshot));
  await bindDeviceId(device.store, () => installationId);
  await runPass(device.store, device.services);
  await runPass(device.store, device.services);
  return device;
}

/**
 * Resolves to a `createServices` for a device that has run `editLocally`, with
 * a cloud that holds what another device pushed after `editRemotely`.
 */
async function prepareEdits(editLocally, editRemotely) {
  const local = await restoreSyncedDevice('local');
  await editLocally(local);
  const snapshot = takeSnapshot(local.services);

  const remote = await restoreSyncedDevice('remote');
  const {syncStore} = remote.services;
  remote.services.clock.advanceTime(1000);
  await editRemotely(remote);
  const pushSpy = jest.spyOn(syncStore, 'pushRecords');
  await runPass(remote.store, remote.services);
  const [[records]] = pushSpy.mock.calls;

  return async function createServices() {
    const cloud = createFakeCloud();
    syncStore.switchAccount(cloud);
    await syncStore.pushRecords(records);
    return restoreSnapshot(snapshot, {cloud});
  };
}

function testPull(name, {editLocally, editRemotely}) {
  describe(name, () => {
    let createServices;
    beforeAll(async () => {
      createServices = await prepareEdits(editLocally, editRemotely);
    });

    testEachFault('pull', {
      createServices: () => createServices(),
      run: runPass,
      isIncremental: true,
    });
  });
}

const saveWidth = ({store}, wTop) =>
  updateOpening(store, survey.openingId, {wTop});

testEachFault('push', {
  createServices: () => restoreSnapshot(survey.snapshot),
  run: runPass,
  // What a second device receives.
  async readOutput(result, {syncStore}) {
    const services = createTestServices({cloud: syncStore.getCloud()});
    await runPass(await openStore(services), services);
    return readStoredData(services);
  },
});

testPull('a conflicting reading, a new photo and a deleted attachment', {
  editLocally: device => saveWidth(device, 1190),
  async editRemotely({store, services}) {
    await saveWidth({store}, 1210);
    await deleteAttachment(store, survey.attachmentId);
    await addPickedPhotos(store, {
      imageResizer: services.imageResizer,
      openingId: survey.openingId,
      files: await pickPhotos(services),
    });
  },
});

testPull('a deletion that needs a recovered copy', {
  editLocally: device => saveWidth(device, 1190),
  editRemotely: ({store}) => deleteOpening(store, survey.openingId),
});
