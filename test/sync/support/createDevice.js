import {createNameBasedId} from 'domain/createNameBasedId';
import {createICloudSyncStore} from 'services/syncStore/createICloudSyncStore';
import {openStore} from 'store/openStore';
import {bindDeviceId} from 'store/sync/device';
import {runSync} from 'sync/runSync';
import {createFakeCloudDrive} from '../../../dev/fakes/sync/createFakeCloudDrive';
import {createFakeCloudModule} from '../../../dev/fakes/sync/createFakeCloudModule';
import {
  createTestServices,
  restartServices,
} from '../../support/createTestServices';

/**
 * Creates a phone that runs the iOS SyncStore over the fake native module. Its
 * ids are random, unless `name` is given to derive them from.
 */
export async function createDevice(
  drive,
  {services = createTestServices(), name} = {},
) {
  const {fileSystem, clock} = services;
  const cloudModule = createFakeCloudModule({fileSystem, drive});
  const device = {services, fileSystem, clock, cloudModule};
  let idCount = 0;

  async function launchApp() {
    device.syncStore = createICloudSyncStore({
      cloudModule,
      eventEmitter: cloudModule,
      fileSystem,
    });
    device.store = await openStore(device.services);
    await bindDeviceId(device.store, device.syncStore.getInstallationId);
    if (name) {
      device.store.deviceId = name;
      device.store.createId = () => createNameBasedId(`${name}/${idCount++}`);
    }
  }

  device.restartApp = () => {
    device.services = restartServices(device.services);
    return launchApp();
  };

  device.runPass = () => runSync(device.store, device.syncStore);

  /** Alternates transfers and passes until no transfer is left. Resolves to the last result. */
  device.sync = async isSelected => {
    cloudModule.runTransfers(isSelected);
    let result = await device.runPass();
    while (cloudModule.runTransfers(isSelected) > 0) {
      result = await device.runPass();
    }
    return result;
  };

  await launchApp();
  return device;
}

export async function createDevices(deviceCount) {
  const drive = createFakeCloudDrive();
  const devices = [];
  while (devices.length < deviceCount) {
    devices.push(await createDevice(drive, {name: `device-${devices.length}`}));
  }
  return {drive, devices};
}

/** Syncs `devices` in turn, in enough rounds for a reaction to reach them all. */
export async function syncDevices(devices) {
  for (const device of [...devices, ...devices, ...devices]) {
    await device.sync();
  }
}
