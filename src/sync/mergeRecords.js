import {AppError} from 'domain/AppError';
import {resolvePath} from 'store/files/paths';
import {getParent} from 'store/records/listAncestors';
import {
  createRecord,
  getFilePaths,
  loadRecords,
} from 'store/records/loadRecords';
import {getRecordKey, getVersions} from 'store/records/versions';
import {
  createAddDownloadStatement,
  createClearDownloadsStatement,
} from 'store/sync/pendingDownloads';
import {createConflicts} from './createConflicts';
import {mergeChangeSets} from './mergeChangeSets';
import {mergeProjectFields} from './mergeProjectFields';
import {hasSeen, isNewerThan} from './versionOrder';

/** Throws if `record` names other parents than the stored versions do. */
export function assertSameParents(record, storedVersions) {
  const stored = storedVersions.get(getRecordKey(record));
  const parent = getParent(record);
  const storedParent = parent && storedVersions.get(getRecordKey(parent));
  const isMoved =
    stored &&
    (stored.projectId !== record.projectId ||
      stored.openingId !== record.openingId);
  if (
    isMoved ||
    (storedParent && storedParent.projectId !== record.projectId)
  ) {
    throw new AppError(
      'invalidRecord',
      `Record ${getRecordKey(record)} is stored under another parent`,
    );
  }
}

/** Returns the change set that stores `record` in place of `previous`, if any. */
async function createReplacement({fileSystem}, record, previous) {
  const paths = getFilePaths(record);
  const previousPaths = previous ? getFilePaths(previous) : [];
  const statements =
    paths.length > 0 ? [createClearDownloadsStatement(record.id)] : [];
  for (const path of paths) {
    if (!(await fileSystem.hasPath(resolvePath(fileSystem, path)))) {
      statements.push(createAddDownloadStatement(record, path));
    }
  }
  return {
    changes: [record],
    statements,
    addedFiles: paths,
    removedFiles: previousPaths.filter(path => !paths.includes(path)),
  };
}

/** Returns a Map from key to stored record for `rows`, tombstones included. */
async function getStoredRecords(store, rows) {
  const records = [
    ...rows.map(row => createRecord(row, null)),
    ...(await loadRecords(store, rows)),
  ];
  return new Map(records.map(record => [getRecordKey(record), record]));
}

/**
 * Returns the change set that merges the live `records`: the newer version wins,
 * and the loser's measurements become a conflict. The records have distinct
 * keys, and each one's parent is stored or precedes it.
 */
export async function mergeRecords(store, records) {
  const parents = records.map(getParent).filter(Boolean);
  const storedVersions = await getVersions(store, [...records, ...parents]);
  records.forEach(record => assertSameParents(record, storedVersions));
  const getStoredVersion = record => storedVersions.get(getRecordKey(record));

  const unseenRecords = records.filter(
    record => !hasSeen(getStoredVersion(record), record.version),
  );
  const storedRecords = await getStoredRecords(
    store,
    unseenRecords.map(getStoredVersion).filter(Boolean),
  );

  const replacements = [];
  const pairs = [];
  for (const record of unseenRecords) {
    const stored = storedRecords.get(getRecordKey(record));
    if (!isNewerThan(record.version, stored?.version)) {
      pairs.push({winner: stored, loser: record});
      continue;
    }
    replacements.push(await createReplacement(store, record, stored));
    if (stored?.data) {
      pairs.push({winner: record, loser: stored});
    }
  }
  const conflicts = await createConflicts(store, pairs);
  return mergeChangeSets([
    ...replacements,
    {changes: mergeProjectFields(pairs)},
    {changes: conflicts},
  ]);
}
