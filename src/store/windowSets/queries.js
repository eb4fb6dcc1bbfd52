/** Returns the sets of the openings `openingIds`, each with its elements. */
export async function listWindowSets(store, openingIds) {
  const rows = await store.query(
    `SELECT windowSets.id AS setId, openingId, name, layout, updatedAt,
       setElements.id AS id, kind, width, height, bottomOffset,
       operation, hingeSide, direction
     FROM windowSets JOIN setElements ON setElements.setId = windowSets.id
     WHERE openingId IN (SELECT value FROM json_each(?))
     ORDER BY sortIndex`,
    [JSON.stringify(openingIds)],
  );
  const setsById = new Map();
  for (const {setId, openingId, name, layout, updatedAt, ...element} of rows) {
    if (!setsById.has(setId)) {
      setsById.set(setId, {
        id: setId,
        openingId,
        name,
        layout,
        updatedAt,
        elements: [],
      });
    }
    setsById.get(setId).elements.push(element);
  }
  return [...setsById.values()];
}

export async function getWindowSet(store, openingId) {
  const [windowSet] = await listWindowSets(store, [openingId]);
  return windowSet ?? null;
}
getWindowSet.recordTypes = ['windowSet'];
