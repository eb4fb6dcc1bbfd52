/** Counts the `openings`, those with a set and those with a warning. */
export function countOpenings(openings) {
  return {
    openingCount: openings.length,
    setCount: openings.filter(opening => opening.windowSet).length,
    warnedCount: openings.filter(
      opening => opening.evaluation.warnings.length > 0,
    ).length,
  };
}
