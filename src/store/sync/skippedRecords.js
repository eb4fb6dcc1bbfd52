/** `skippedRecords` are `{source, reason}`, where `source` names the cloud file. */
export function addSkippedRecords(store, skippedRecords) {
  return store.query(
    `INSERT OR IGNORE INTO skippedRecords (source, reason)
     SELECT value ->> 'source', value ->> 'reason' FROM json_each(?)`,
    [JSON.stringify(skippedRecords)],
  );
}

/** Withdraws the reports on `records`, which have now been read. */
export function removeSkippedRecords(store, records) {
  return store.query(
    'DELETE FROM skippedRecords WHERE source IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map(record => record.source))],
  );
}

/** Returns `{corrupt, newerFormat}`, the counts that the user has not dismissed. */
export async function countSkippedRecords(store) {
  const [counts] = await store.query(
    `SELECT count(*) FILTER (WHERE reason = 'corrupt') AS corrupt,
       count(*) FILTER (WHERE reason = 'newerFormat') AS newerFormat
     FROM skippedRecords WHERE NOT isDismissed`,
  );
  return counts;
}

export function dismissSkippedRecords(store) {
  return store.query('UPDATE skippedRecords SET isDismissed = 1');
}
