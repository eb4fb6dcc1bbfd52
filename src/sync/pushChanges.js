import {getParent, listAncestors} from 'store/records/listAncestors';
import {
  createRecord,
  getFilePaths,
  loadRecords,
} from 'store/records/loadRecords';
import {
  getRecordKey,
  getVersions,
  listSubtreeVersions,
} from 'store/records/versions';
import {listPendingVersions, markPushed} from 'store/sync/pendingVersions';
import {RECORD_FORMAT} from './recordFormat';

const BATCH_SIZE = 50;

/** Returns the tombstone of the row `root`, with those of its descendants. */
async function loadTombstone(store, root) {
  const descendants = (await listSubtreeVersions(store, root))
    .filter(row => row.isDeleted && getRecordKey(row) !== getRecordKey(root))
    .map(row => createRecord(row, null));
  return {...createRecord(root, null), descendants};
}

async function loadPendingRecords(store) {
  const rows = await listPendingVersions(store, BATCH_SIZE);
  const ancestorRows = await getVersions(store, rows.flatMap(listAncestors));
  const getRow = ancestor =>
    ancestor && ancestorRows.get(getRecordKey(ancestor));

  // A tombstone is pushed inside that of its outermost deleted ancestor.
  const rootsByKey = new Map();
  for (const row of rows.filter(({isDeleted}) => isDeleted)) {
    const ancestors = listAncestors(row).map(getRow);
    const root = ancestors.find(ancestor => ancestor?.isDeleted) ?? row;
    rootsByKey.set(getRecordKey(root), root);
  }
  const records = await loadRecords(store, rows);
  for (const root of rootsByKey.values()) {
    records.push(await loadTombstone(store, root));
  }
  return records.map(record => ({
    format: RECORD_FORMAT,
    ...record,
    parentGeneration: getRow(getParent(record))?.generation ?? 0,
    descendants: record.descendants ?? [],
    filePaths: getFilePaths(record),
  }));
}

export async function pushChanges(store, syncStore) {
  const loadBatch = () =>
    store.readConsistently(() => loadPendingRecords(store));
  let records = await loadBatch();
  while (records.length > 0) {
    await syncStore.pushRecords(records);
    await markPushed(
      store,
      records.flatMap(record => [record, ...record.descendants]),
    );
    records = await loadBatch();
  }
}
