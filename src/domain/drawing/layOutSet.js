import {getSetSize} from '../checkWindowSet';
import {fitBox} from './boxes';

const PLACEHOLDER_SIZE = {width: 700, height: 1200};

/**
 * Scales a row of elements, and the frame behind it, into `area`. The row and
 * the frame share their bottom edge and their horizontal centre. An element
 * whose width or height is null takes a placeholder for it.
 *
 * @returns {bounds, setBox, frameBox, elementBoxes}. `frameBox` is null
 *   without a `frameSize`.
 */
export function layOutSet({elements, frameSize = null, area}) {
  const sizes = elements.map(element => ({
    width: element.width ?? PLACEHOLDER_SIZE.width,
    height: element.height ?? frameSize?.height ?? PLACEHOLDER_SIZE.height,
    bottomOffset: element.bottomOffset ?? 0,
  }));
  const setSize = getSetSize(sizes);
  const totalSize = {
    width: Math.max(setSize.width, frameSize?.width ?? 0),
    height: Math.max(setSize.height, frameSize?.height ?? 0),
  };
  const bounds = fitBox(totalSize, area);
  const scale = bounds.width / totalSize.width;
  const toBox = (x, {width, height, bottomOffset = 0}) => ({
    x,
    y: bounds.y + bounds.height - (bottomOffset + height) * scale,
    width: width * scale,
    height: height * scale,
  });
  const toCentredBox = size =>
    toBox(bounds.x + (bounds.width - size.width * scale) / 2, size);

  const setBox = toCentredBox(setSize);
  let nextX = setBox.x;
  const elementBoxes = sizes.map(size => {
    const box = toBox(nextX, size);
    nextX += box.width;
    return box;
  });
  return {
    bounds,
    setBox,
    frameBox: frameSize && toCentredBox(frameSize),
    elementBoxes,
  };
}

export function hasElementSize(element) {
  return element.width !== null && element.height !== null;
}
