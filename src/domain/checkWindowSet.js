const getTop = element => element.bottomOffset + element.height;

export function getSetSize(elements) {
  return {
    width: elements.reduce((sum, element) => sum + element.width, 0),
    height: Math.max(0, ...elements.map(getTop)),
  };
}

function checkExcess(code, spareMm) {
  return spareMm < 0 ? [{code, fields: [], excessMm: -spareMm}] : [];
}

/**
 * Compares the set with `frame`. `spare` is the frame minus the set, negative
 * where the set is larger, and null if `frame` is null.
 */
export function checkWindowSet(elements, frame) {
  const size = getSetSize(elements);
  if (!frame) {
    return {size, spare: null, warnings: []};
  }
  const spare = {
    width: frame.width - size.width,
    height: frame.height - size.height,
  };
  return {
    size,
    spare,
    warnings: [
      ...checkExcess('setTooWide', spare.width),
      ...checkExcess('setTooHigh', spare.height),
    ],
  };
}

/** Tells whether the set is not a rectangle, as with a window beside a door. */
export function hasMixedHeights(elements) {
  return elements.some(element => element.height !== elements[0].height);
}
