function pushForward(labels, min, max) {
  let previousEnd = min;
  let remainingLength = labels.reduce((sum, label) => sum + label.length, 0);
  return labels.map(({centre, length}) => {
    const start = Math.min(
      Math.max(centre - length / 2, previousEnd),
      max - remainingLength,
    );
    previousEnd = start + length;
    remainingLength -= length;
    return start + length / 2;
  });
}

/**
 * Moves labels along one axis until none overlap and all lie in min..max.
 * @param labels [{centre, length}], sorted by their preferred `centre`. Their
 *   lengths must add up to at most `max - min`.
 * @returns The centre of each label.
 */
export function spreadLabels(labels, min, max) {
  const forward = pushForward(labels, min, max);
  const mirrored = labels.map(label => ({...label, centre: -label.centre}));
  const backward = pushForward(mirrored.reverse(), -max, -min).reverse();
  // The mean of two valid layouts is valid too, and centres each cluster.
  return forward.map((centre, index) => (centre - backward[index]) / 2);
}
