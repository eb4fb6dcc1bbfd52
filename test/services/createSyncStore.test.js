import {NativeModules} from 'react-native';
import {createSyncStore} from 'services/syncStore/createSyncStore';
import {createFakeCloudDrive} from '../../dev/fakes/sync/createFakeCloudDrive';
import {createFakeCloudModule} from '../../dev/fakes/sync/createFakeCloudModule';
import {createTestServices} from '../support/createTestServices';

const {fileSystem} = createTestServices();

function installCloudModule() {
  const cloudModule = createFakeCloudModule({
    fileSystem,
    drive: createFakeCloudDrive(),
  });
  NativeModules.MullionCloud = {...cloudModule, removeListeners: () => {}};
  return NativeModules.MullionCloud;
}

afterEach(() => delete NativeModules.MullionCloud);

test('without the native module, iCloud is unavailable', async () => {
  expect(await createSyncStore({fileSystem}).getStatus()).toEqual({
    state: 'unavailable',
    reason: 'unsupported',
  });
});

test('with the native module, the status is that of its account', async () => {
  installCloudModule();
  expect(await createSyncStore({fileSystem}).getStatus()).toMatchObject({
    state: 'available',
    accountId: 'first-account',
  });
});

test('an upload that cannot reach the server makes iCloud unavailable', async () => {
  installCloudModule().takeChanges = async () => [
    {
      path: 'writer/project.one.0.hash.json',
      isDownloaded: true,
      isUploaded: false,
      uploadFailure: 'unreachable',
    },
  ];
  expect(await createSyncStore({fileSystem}).getStatus()).toEqual({
    state: 'unavailable',
    reason: 'offline',
  });
});
