/** Returns `openings` in the order of `openingIds`. Those that it lacks come last. */
export function sortOpenings(openings, openingIds) {
  const indexById = new Map(openingIds.map((id, index) => [id, index]));
  const getIndex = opening => indexById.get(opening.id) ?? indexById.size;
  return [...openings].sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
}
