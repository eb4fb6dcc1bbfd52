import {RECORD_TYPES} from '../records/recordTypes';

/** Adds `isDownloading` to `records`: true until sync has fetched all their files. */
export async function markDownloads(store, type, records) {
  if (records.length === 0) {
    return records;
  }
  const {getFilePaths} = RECORD_TYPES[type];
  const rows = await store.query(
    'SELECT path FROM pendingDownloads WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.flatMap(getFilePaths))],
  );
  const pendingPaths = new Set(rows.map(row => row.path));
  return records.map(record => ({
    ...record,
    isDownloading: getFilePaths(record).some(path => pendingPaths.has(path)),
  }));
}
