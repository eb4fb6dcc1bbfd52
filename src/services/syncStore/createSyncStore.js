import {NativeEventEmitter, NativeModules} from 'react-native';
import {createICloudSyncStore} from './createICloudSyncStore';
import {unsupportedSyncStore} from './unsupportedSyncStore';

/** Returns the SyncStore of this platform. docs/sync.md gives the interface. */
export function createSyncStore({fileSystem}) {
  const cloudModule = NativeModules.MullionCloud;
  if (!cloudModule) {
    return unsupportedSyncStore;
  }
  const eventEmitter = new NativeEventEmitter(cloudModule);
  return createICloudSyncStore({cloudModule, eventEmitter, fileSystem});
}
