import {versionTable} from '../records/versions';

export function listPendingVersions(store, limit) {
  return versionTable.selectRecords(store, 'WHERE isPending = 1 LIMIT ?', [
    limit,
  ]);
}

/** A record that was edited during the push has another version, and stays pending. */
export function markPushed(store, records) {
  const stamps = records.map(({id, type, version}) => [
    id,
    type,
    version.generation,
    version.updatedAt,
    version.deviceId,
  ]);
  return store.query(
    `UPDATE recordVersions SET isPending = 0, isUnconfirmed = 1 WHERE rowid IN (
       SELECT stored.rowid FROM json_each(?) AS pushed
       CROSS JOIN recordVersions AS stored
       WHERE stored.id = pushed.value ->> 0 AND stored.type = pushed.value ->> 1
         AND generation = pushed.value ->> 2 AND updatedAt = pushed.value ->> 3
         AND deviceId = pushed.value ->> 4)`,
    [JSON.stringify(stamps)],
  );
}

export function requeueUnconfirmedVersions(store) {
  return store.query(
    'UPDATE recordVersions SET isPending = 1 WHERE isUnconfirmed = 1',
  );
}

export function confirmPushedVersions(store) {
  return store.query(
    'UPDATE recordVersions SET isUnconfirmed = 0 WHERE isUnconfirmed = 1',
  );
}
