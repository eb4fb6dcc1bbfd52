import {getParentDirectory, resolvePath} from 'store/files/paths';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';
import {
  createFinishDownloadStatement,
  isDownloadPending,
  listPendingDownloads,
} from 'store/sync/pendingDownloads';

function finishDownload(store, path, temporaryPath) {
  const {fileSystem} = store;
  const destination = resolvePath(fileSystem, path);
  return store.writeChanges(async () => {
    // The record may have been deleted during the download.
    if (!(await isDownloadPending(store, path))) {
      return {};
    }
    if (!(await fileSystem.hasPath(destination))) {
      await fileSystem.makeDirectory(getParentDirectory(destination));
      await fileSystem.moveFile(temporaryPath, destination);
    }
    return {
      statements: [createFinishDownloadStatement(path)],
      // A recovery that failed may have scheduled the path for removal.
      addedFiles: [path],
    };
  });
}

/** Resolves to true if `file` is now on the device. */
async function downloadFile(store, syncStore, file) {
  const {fileSystem} = store;
  const temporaryPath = `${fileSystem.cacheDirectory}/sync-download-${store.createId()}`;
  try {
    const isDownloaded =
      (await fileSystem.hasPath(resolvePath(fileSystem, file.path))) ||
      (await syncStore.downloadFile(file, temporaryPath));
    if (isDownloaded) {
      await finishDownload(store, file.path, temporaryPath);
    }
    return isDownloaded;
  } finally {
    await removeTemporaryPath(fileSystem, temporaryPath);
  }
}

/**
 * Fetches the files that have reached iCloud, and resolves to the count of the
 * others. A failure is thrown after the remaining files have been tried.
 */
export async function downloadFiles(store, syncStore) {
  const errors = [];
  let missingCount = 0;
  for (const file of await listPendingDownloads(store)) {
    try {
      const isDownloaded = await downloadFile(store, syncStore, file);
      if (!isDownloaded) {
        missingCount += 1;
      }
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return missingCount;
}
