import {getParent} from '../records/listAncestors';

// A pulled record waits here, across restarts, until its parent has arrived.

export function addIncomingRecords(store, records) {
  const rows = records.map(record => ({
    parent: getParent(record),
    isDeleted: record.data === null,
    record,
  }));
  return store.query(
    `INSERT OR IGNORE INTO incomingRecords
     SELECT value ->> '$.record.source', value ->> '$.record.type', value ->> '$.record.id',
       value ->> '$.record.version.generation', value ->> '$.isDeleted',
       value ->> '$.parent.type', value ->> '$.parent.id',
       value ->> '$.record.parentGeneration', value -> '$.record'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Returns live records of `type` whose parent is present, at most one per id. */
export async function listReadyRecords(store, type, limit) {
  const rows = await store.query(
    `SELECT record FROM incomingRecords AS incoming
     WHERE isDeleted = 0 AND type = ? AND (parentId IS NULL OR EXISTS (
       SELECT 1 FROM recordVersions AS parent
       WHERE parent.id = parentId AND parent.type = parentType
         AND NOT parent.isDeleted AND parent.generation >= parentGeneration))
     GROUP BY id LIMIT ?`,
    [type, limit],
  );
  return rows.map(row => JSON.parse(row.record));
}

export async function listIncomingTombstones(store) {
  const rows = await store.query(
    'SELECT record FROM incomingRecords WHERE isDeleted = 1',
  );
  return rows.map(row => JSON.parse(row.record));
}

export function removeIncomingRecords(store, records) {
  return store.query(
    'DELETE FROM incomingRecords WHERE source IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map(record => record.source))],
  );
}

/** Removes the waiting records that have been deleted in the meantime. */
export function removeDeletedIncomingRecords(store) {
  return store.query(
    `DELETE FROM incomingRecords AS incoming WHERE EXISTS (
       SELECT 1 FROM recordVersions AS stored
       WHERE stored.id = incoming.id AND stored.type = incoming.type
         AND stored.isDeleted AND stored.generation > incoming.generation)`,
  );
}
