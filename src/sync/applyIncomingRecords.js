import {RECORD_TYPES} from 'store/records/recordTypes';
import {
  listIncomingTombstones,
  listReadyRecords,
  removeDeletedIncomingRecords,
  removeIncomingRecords,
} from 'store/sync/incomingRecords';
import {addSkippedRecords} from 'store/sync/skippedRecords';
import {mergeRecords} from './mergeRecords';
import {mergeTombstone} from './mergeTombstone';

// Small, because an edit waits for the transaction that is in progress.
const BATCH_SIZE = 50;

const isInvalidRecordError = error =>
  error.code === 'invalidRecord' || /constraint failed/.test(error.message);

/** Commits `records`. One that contradicts the stored data is skipped alone. */
async function applyRecords(store, records, getChangeSet) {
  try {
    await store.writeChanges(() => getChangeSet(records));
  } catch (error) {
    if (!isInvalidRecordError(error)) {
      throw error;
    }
    if (records.length === 1) {
      await addSkippedRecords(store, [
        {source: records[0].source, reason: 'corrupt'},
      ]);
    } else {
      for (const record of records) {
        await applyRecords(store, [record], getChangeSet);
      }
    }
  }
  // Merging a record again changes nothing, so a crash before this is harmless.
  await removeIncomingRecords(store, records);
}

/** Merges each incoming record whose parent is present, and then the deletions. */
export async function applyIncomingRecords(store) {
  for (const type of Object.keys(RECORD_TYPES)) {
    let records = await listReadyRecords(store, type, BATCH_SIZE);
    while (records.length > 0) {
      await applyRecords(store, records, batch => mergeRecords(store, batch));
      records = await listReadyRecords(store, type, BATCH_SIZE);
    }
  }
  for (const tombstone of await listIncomingTombstones(store)) {
    await applyRecords(store, [tombstone], ([record]) =>
      mergeTombstone(store, record),
    );
  }
  await removeDeletedIncomingRecords(store);
}
