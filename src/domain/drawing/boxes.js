import {fitSize} from '../fitSize';

export function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function getEdges({x, y, width, height}) {
  return {
    left: x,
    top: y,
    right: x + width,
    bottom: y + height,
    centreX: x + width / 2,
    centreY: y + height / 2,
  };
}

/** @param inset A number for all sides, or {top, right, bottom, left}. */
export function insetBox({x = 0, y = 0, width, height}, inset) {
  const {top, right, bottom, left} =
    typeof inset === 'number'
      ? {top: inset, right: inset, bottom: inset, left: inset}
      : inset;
  return {
    x: x + left,
    y: y + top,
    width: Math.max(width - left - right, 0),
    height: Math.max(height - top - bottom, 0),
  };
}

/** The largest box with the proportions of `size`, centred in `area`. */
export function fitBox(size, area) {
  const {width, height} = fitSize(size, area);
  return {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

/** The point at the given fractions (0 to 1) of the box's width and height. */
export function getPoint(box, fractionX, fractionY) {
  return [box.x + box.width * fractionX, box.y + box.height * fractionY];
}

/** Converts polylines from fractions of `box` to points. */
export function mapPolylines(box, polylines) {
  return polylines.map(points => points.map(([x, y]) => getPoint(box, x, y)));
}

export function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
