import {createCloudEntry, getFileSuffix, getRecordSuffix} from './cloudPaths';
import {createRecordReader} from './createRecordReader';
import {loadInstallationId} from './loadInstallationId';
import {openContainer} from './openContainer';

/** The SyncStore on iOS, over the MullionCloud native module. */
export function createICloudSyncStore({cloudModule, eventEmitter, fileSystem}) {
  let installationId = null;
  let session = null;

  async function getInstallationId() {
    installationId ??= await loadInstallationId(fileSystem);
    return installationId;
  }

  async function openSession(accountId) {
    session = null;
    const writerId = await getInstallationId();
    const container = await openContainer(cloudModule, accountId);
    const readRecords = createRecordReader({
      cloudModule,
      container,
      fileSystem,
    });
    session = {accountId, writerId, container, readRecords};
  }

  /** Returns the session that getStatus opened, with a current listing. */
  async function refreshSession() {
    if (!session) {
      throw new Error('getStatus() has not reported an available account');
    }
    const currentSession = session;
    await currentSession.container.refreshListing().catch(error => {
      // Changes may have been lost, so the next getStatus lists all files again.
      session = null;
      throw error;
    });
    return currentSession;
  }

  async function getStatus() {
    const {accountId, isOnline} = await cloudModule.getAccount();
    if (!accountId) {
      session = null;
      return {state: 'unavailable', reason: 'signedOut'};
    }
    if (!isOnline) {
      return {state: 'unavailable', reason: 'offline'};
    }
    if (session?.accountId !== accountId) {
      await openSession(accountId);
    }
    const {container} = await refreshSession();
    if (container.isUnreachable()) {
      return {state: 'unavailable', reason: 'offline'};
    }
    return {
      state: 'available',
      accountId,
      uploadCount: container.getUploadCount(),
      isStorageFull: container.isStorageFull(),
    };
  }

  async function pushRecord({writerId, container}, record) {
    const isMissing = entry => container.index.listCopies(entry).length === 0;
    for (const path of record.filePaths) {
      const fileEntry = createCloudEntry(writerId, record, getFileSuffix(path));
      const localPath = `${fileSystem.documentsDirectory}/${path}`;
      if (isMissing(fileEntry) && (await fileSystem.hasPath(localPath))) {
        await container.uploadFile(fileEntry, localPath);
      }
    }
    const text = JSON.stringify(record);
    const entry = createCloudEntry(writerId, record, getRecordSuffix(text));
    if (isMissing(entry)) {
      await container.writeText(entry, text);
    }
    for (const obsolete of container.index.listObsoleteEntries(record, entry)) {
      await container.removeEntry(obsolete);
    }
  }

  async function pushRecords(records) {
    const currentSession = await refreshSession();
    for (const record of records) {
      await pushRecord(currentSession, record);
    }
    if (currentSession.container.getUploadCount() > 0) {
      await cloudModule.signalChange();
    }
  }

  async function pullRecords(cursor) {
    const {readRecords} = await refreshSession();
    return readRecords(cursor);
  }

  async function downloadFile(file, destinationPath) {
    const {writerId, container} = await refreshSession();
    const paths = container.index
      .listCopies(createCloudEntry(writerId, file, getFileSuffix(file.path)))
      .map(entry => entry.path);
    const downloadedPath = paths.find(container.isDownloaded);
    if (downloadedPath) {
      await cloudModule.copyFromCloud(downloadedPath, destinationPath);
    } else if (paths.length > 0) {
      await cloudModule.startDownloads(paths);
    }
    return downloadedPath !== undefined;
  }

  function subscribe(listener) {
    const subscription = eventEmitter.addListener('cloudChange', listener);
    return () => subscription.remove();
  }

  return {
    isSupported: true,
    getInstallationId,
    getStatus,
    pushRecords,
    pullRecords,
    downloadFile,
    subscribe,
  };
}
