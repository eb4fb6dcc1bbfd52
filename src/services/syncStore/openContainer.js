import {parseCloudPath} from './cloudPaths';
import {createEntryIndex} from './createEntryIndex';

function setMembership(set, value, isMember) {
  if (isMember) {
    set.add(value);
  } else {
    set.delete(value);
  }
}

/**
 * Opens the iCloud container of `accountId` and mirrors its listing.
 * After the first listing, the module reports only the files that changed.
 */
export async function openContainer(cloudModule, accountId) {
  await cloudModule.openContainer(accountId);
  const index = createEntryIndex();
  const recordPaths = new Set();
  const remotePaths = new Set();
  const uploadingPaths = new Set();
  const refusedPaths = new Set();
  const unreachablePaths = new Set();
  /** The records to read. Their reader removes them. */
  const unreadPaths = new Set();

  function applyChange(entry, change) {
    const {path} = entry;
    const isListed = !change.isRemoved;
    if (isListed) {
      index.addEntry(entry);
    } else {
      index.removeEntry(entry);
    }
    setMembership(recordPaths, path, isListed && entry.isRecord);
    setMembership(unreadPaths, path, isListed && entry.isRecord);
    setMembership(remotePaths, path, isListed && !change.isDownloaded);
    setMembership(
      uploadingPaths,
      path,
      change.isDownloaded && !change.isUploaded,
    );
    setMembership(refusedPaths, path, change.uploadFailure === 'quota');
    setMembership(
      unreachablePaths,
      path,
      change.uploadFailure === 'unreachable',
    );
  }

  const addLocalEntry = entry =>
    applyChange(entry, {isDownloaded: true, isUploaded: false});

  return {
    index,
    unreadPaths,
    hasRecord: path => recordPaths.has(path),
    isDownloaded: path => !remotePaths.has(path),
    getUploadCount: () => uploadingPaths.size,
    isStorageFull: () => refusedPaths.size > 0,
    isUnreachable: () => unreachablePaths.size > 0,
    markAllUnread: () => recordPaths.forEach(path => unreadPaths.add(path)),

    async refreshListing() {
      for (const change of await cloudModule.takeChanges()) {
        const entry = parseCloudPath(change.path);
        if (entry) {
          applyChange(entry, change);
        }
      }
    },

    async writeText(entry, text) {
      await cloudModule.writeText(entry.path, text);
      addLocalEntry(entry);
    },

    async uploadFile(entry, localPath) {
      await cloudModule.copyToCloud(localPath, entry.path);
      addLocalEntry(entry);
    },

    async removeEntry(entry) {
      await cloudModule.removeFile(entry.path);
      applyChange(entry, {isRemoved: true});
    },
  };
}
