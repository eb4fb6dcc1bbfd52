import {createRandomId} from 'services/syncStore/createRandomId';
import {createFakeCloud} from './createFakeCloud';

const PAGE_SIZE = 200;

/** The `syncStore` service in memory. Devices that share `cloud` sync. */
export function createFakeSyncStore({fileSystem, cloud = createFakeCloud()}) {
  const installationId = createRandomId();
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());
  let conditions = {unavailableReason: null, delayMs: 0, isStorageFull: false};
  let currentCloud = cloud;
  let unsubscribeFromCloud = cloud.subscribe(notifyListeners);

  async function simulateConnection() {
    const {delayMs, unavailableReason} = conditions;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (unavailableReason) {
      throw new Error(`iCloud is unavailable: ${unavailableReason}`);
    }
  }

  async function uploadFiles(record) {
    for (const path of record.filePaths) {
      const localPath = `${fileSystem.documentsDirectory}/${path}`;
      if (await fileSystem.hasPath(localPath)) {
        const base64 = await fileSystem.readFile(localPath, 'base64');
        currentCloud.addFile(installationId, {...record, path}, base64);
      }
    }
  }

  return {
    isSupported: true,
    getInstallationId: async () => installationId,

    async getStatus() {
      const {unavailableReason: reason, isStorageFull} = conditions;
      const {accountId} = currentCloud;
      return reason
        ? {state: 'unavailable', reason}
        : {state: 'available', accountId, uploadCount: 0, isStorageFull};
    },

    async pushRecords(records) {
      await simulateConnection();
      for (const record of records) {
        await uploadFiles(record);
        currentCloud.addRecord(installationId, record);
      }
    },

    async pullRecords(cursor) {
      await simulateConnection();
      return currentCloud.readRecords(cursor, PAGE_SIZE);
    },

    async downloadFile(file, destinationPath) {
      await simulateConnection();
      const base64 = currentCloud.findFile(file);
      if (base64 !== undefined) {
        await fileSystem.writeFile(destinationPath, base64, 'base64');
      }
      return base64 !== undefined;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // The methods below are for the control panel and tests.
    getCloud: () => currentCloud,
    getConditions: () => conditions,

    /** Changes any of `unavailableReason`, `delayMs` and `isStorageFull`. */
    setConditions(values) {
      conditions = {...conditions, ...values};
      notifyListeners();
    },

    switchAccount(nextCloud = createFakeCloud({accountId: createRandomId()})) {
      unsubscribeFromCloud();
      currentCloud = nextCloud;
      unsubscribeFromCloud = nextCloud.subscribe(notifyListeners);
      notifyListeners();
    },
  };
}
