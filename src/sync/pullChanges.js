import {addIncomingRecords} from 'store/sync/incomingRecords';
import {
  addSkippedRecords,
  removeSkippedRecords,
} from 'store/sync/skippedRecords';
import {getSyncState, saveCursor} from 'store/sync/syncState';
import {parseRecord, RECORD_FORMAT} from './recordFormat';

async function storePage(store, values) {
  const results = values.map(parseRecord);
  const records = results.map(result => result.record).filter(Boolean);
  const skippedRecords = results.filter(result => !result.record);
  if (records.length > 0) {
    await addIncomingRecords(store, records);
    await removeSkippedRecords(store, records);
  }
  if (skippedRecords.length > 0) {
    await addSkippedRecords(store, skippedRecords);
  }
}

/** Stores the new records as incoming. Resolves to the count still in transit. */
export async function pullChanges(store, syncStore) {
  const state = await getSyncState(store);
  // After an update, the records that were skipped as too new are read again.
  let cursor = state.cursorFormat === RECORD_FORMAT ? state.cursor : null;
  let page;
  do {
    page = await syncStore.pullRecords(cursor);
    await storePage(store, page.records);
    if (page.cursor !== cursor) {
      cursor = page.cursor;
      await saveCursor(store, cursor, RECORD_FORMAT);
    }
  } while (page.hasMore);
  return page.remainingCount;
}
