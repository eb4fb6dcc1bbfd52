import {resolvePath} from 'store/files/paths';
import {createScheduleStatement} from 'store/files/pendingRemovals';
import {removeIfPresent} from 'store/files/removeIfPresent';
import {listAncestors} from 'store/records/listAncestors';
import {getFilePaths} from 'store/records/loadRecords';
import {getRecordKey, getVersions} from 'store/records/versions';
import {copyRecords} from './copyRecords';
import {mergeRecords} from './mergeRecords';
import {hasSeen} from './versionOrder';

/** Omits records whose files were never downloaded: a device that has them recovers them. */
async function filterRecordsWithFiles(fileSystem, records) {
  const completeRecords = [];
  for (const record of records) {
    const results = await Promise.all(
      getFilePaths(record).map(path =>
        fileSystem.hasPath(resolvePath(fileSystem, path)),
      ),
    );
    if (results.every(Boolean)) {
      completeRecords.push(record);
    }
  }
  return completeRecords;
}

async function copyFiles(store, original, copy) {
  const {fileSystem} = store;
  const temporaryPath = `${fileSystem.cacheDirectory}/sync-recovery`;
  const sourcePaths = getFilePaths(original);
  for (const [index, path] of getFilePaths(copy).entries()) {
    const destination = resolvePath(fileSystem, path);
    if (!(await fileSystem.hasPath(destination))) {
      // Scheduled for removal first, so that a crash leaves no orphaned file.
      const {sql, params} = createScheduleStatement([path]);
      await store.query(sql, params);
      // Moved into position, so that a file at `destination` is always complete.
      await removeIfPresent(fileSystem, temporaryPath);
      await fileSystem.copyFile(
        resolvePath(fileSystem, sourcePaths[index]),
        temporaryPath,
      );
      await fileSystem.moveFile(temporaryPath, destination);
    }
  }
}

/**
 * Returns `{original, copy}` for the records that the stored copy lacks. If they
 * have been deleted there as well, they go to a copy of the copy.
 */
async function listMissingCopies(store, originals, records = originals) {
  const copies = copyRecords(records);
  const storedVersions = await getVersions(store, copies);
  const getStored = record => storedVersions.get(getRecordKey(record));
  const missingCopies = copies
    .map((copy, index) => ({copy, original: originals[index]}))
    .filter(({copy}) => !hasSeen(getStored(copy), copy.version));
  const isDeletedAgain = missingCopies.some(({copy}) =>
    [copy, ...listAncestors(copy)].some(record => getStored(record)?.isDeleted),
  );
  return isDeletedAgain
    ? listMissingCopies(store, originals, copies)
    : missingCopies;
}

/**
 * Returns the change set that keeps `records`, a root and then its descendants,
 * under new ids, and gives the copy files of its own.
 */
export async function recoverRecords(store, records) {
  const originals = await filterRecordsWithFiles(store.fileSystem, records);
  if (originals.length === 0) {
    return {};
  }
  const missingCopies = await listMissingCopies(store, originals);
  for (const {original, copy} of missingCopies) {
    await copyFiles(store, original, copy);
  }
  const copies = missingCopies.map(({copy}) => copy);
  return {
    ...(await mergeRecords(store, copies)),
    // Also the files of a copy that loses: the stored record has the same paths.
    addedFiles: copies.flatMap(getFilePaths),
  };
}
