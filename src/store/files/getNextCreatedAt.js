/**
 * Returns the `createdAt` that sorts a new photo or attachment after the
 * opening's others, even within one millisecond or after the clock was set back.
 */
export async function getNextCreatedAt(store, tableName, openingId) {
  const [{latestCreatedAt}] = await store.query(
    `SELECT coalesce(max(createdAt), 0) AS latestCreatedAt
     FROM ${tableName} WHERE openingId = ?`,
    [openingId],
  );
  return Math.max(store.clock.getTime(), latestCreatedAt + 1);
}
