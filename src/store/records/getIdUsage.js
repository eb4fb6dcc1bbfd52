/**
 * Resolves to 'existing' if a stored record has one of `ids`, else to 'deleted'
 * if a tombstone has one, else to null.
 */
export async function getIdUsage(store, ids) {
  // Sets and their elements are versioned under the opening's id.
  const [{isExisting, isDeleted}] = await store.query(
    `WITH ids AS (SELECT value FROM json_each(?))
     SELECT
       EXISTS (SELECT 1 FROM recordVersions WHERE id IN ids AND NOT isDeleted)
         OR EXISTS (SELECT 1 FROM windowSets WHERE id IN ids)
         OR EXISTS (SELECT 1 FROM setElements WHERE id IN ids) AS isExisting,
       EXISTS (SELECT 1 FROM recordVersions WHERE id IN ids AND isDeleted) AS isDeleted`,
    [JSON.stringify(ids)],
  );
  if (isExisting) {
    return 'existing';
  }
  return isDeleted ? 'deleted' : null;
}
