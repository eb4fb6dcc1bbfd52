import {RECORD_TYPES} from './recordTypes';
import {getRecordKey} from './versions';

/** Returns the record that the version row `row` describes, with `data`. */
export function createRecord(row, data) {
  const {type, id, projectId, openingId} = row;
  const {generation, updatedAt, deviceId, basedOn} = row;
  const version = {generation, updatedAt, deviceId, basedOn};
  return {type, id, projectId, openingId, version, data};
}

/** Returns the live records of the version rows `rows`, parents first. */
export async function loadRecords(store, rows) {
  const rowsByKey = new Map(rows.map(row => [getRecordKey(row), row]));
  const records = [];
  for (const [type, {idField, listRecords}] of Object.entries(RECORD_TYPES)) {
    const ids = rows
      .filter(row => row.type === type && !row.isDeleted)
      .map(row => row.id);
    if (ids.length === 0) {
      continue;
    }
    for (const data of await listRecords(store, ids)) {
      const row = rowsByKey.get(getRecordKey({type, id: data[idField]}));
      records.push(createRecord(row, data));
    }
  }
  return records;
}

export function getFilePaths({type, data}) {
  return data ? RECORD_TYPES[type].getFilePaths(data) : [];
}
