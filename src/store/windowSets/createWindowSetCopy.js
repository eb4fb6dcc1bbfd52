/** Returns `windowSet` for the opening `openingId`, with new ids throughout. */
export function createWindowSetCopy(store, windowSet, openingId) {
  return {
    ...windowSet,
    id: store.createId(),
    openingId,
    elements: windowSet.elements.map(element => ({
      ...element,
      id: store.createId(),
    })),
  };
}
