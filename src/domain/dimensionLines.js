import {clampValue} from './drawing/boxes';

// A line's coordinates are fractions of the photo. Points, radii and `size`,
// the photo as shown, are in screen points.

const TOUCH_RADIUS = 22;
const MIN_LINE_LENGTH = 24;
const COORDINATE_PRECISION = 10000;

function toCoordinate(fraction) {
  const steps = Math.round(clampValue(fraction, 0, 1) * COORDINATE_PRECISION);
  return steps / COORDINATE_PRECISION;
}

function getEnds(line, {width, height}) {
  return {
    start: {x: line.x1 * width, y: line.y1 * height},
    end: {x: line.x2 * width, y: line.y2 * height},
  };
}

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getDistanceToLine(point, line, size) {
  const {start, end} = getEnds(line, size);
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = clampValue(projection / (dx * dx + dy * dy || 1), 0, 1);
  return getDistance(point, {
    x: start.x + dx * fraction,
    y: start.y + dy * fraction,
  });
}

/** Returns a line with no label between two points, clamped to the photo. */
export function createLine(start, end, {width, height}) {
  return {
    x1: toCoordinate(start.x / width),
    y1: toCoordinate(start.y / height),
    x2: toCoordinate(end.x / width),
    y2: toCoordinate(end.y / height),
    field: null,
    text: null,
  };
}

/** Returns a horizontal line, in a different row for each of five `lineCount`s. */
export function createDefaultLine(lineCount) {
  const rows = [50, 30, 70, 15, 85];
  const y = rows[lineCount % rows.length];
  return createLine({x: 20, y}, {x: 80, y}, {width: 100, height: 100});
}

/** A shorter line comes from an accidental drag, and its two touch targets overlap. */
export function isLongEnough(line, size) {
  const {start, end} = getEnds(line, size);
  return getDistance(start, end) >= MIN_LINE_LENGTH;
}

/** Returns the index of the nearest line under a touch at `point`, or null. */
export function findLineIndex(lines, point, size) {
  const distances = lines.map(line => getDistanceToLine(point, line, size));
  const minDistance = Math.min(...distances);
  return minDistance <= TOUCH_RADIUS ? distances.indexOf(minDistance) : null;
}

/** Returns the part of `line` under a touch: 'start', 'end', 'line' or null. */
export function findLinePart(line, point, size) {
  const {start, end} = getEnds(line, size);
  const startDistance = getDistance(point, start);
  const endDistance = getDistance(point, end);
  if (Math.min(startDistance, endDistance) <= TOUCH_RADIUS) {
    return startDistance < endDistance ? 'start' : 'end';
  }
  return getDistanceToLine(point, line, size) <= TOUCH_RADIUS ? 'line' : null;
}

const KEYS_BY_PART = {
  start: {x: ['x1'], y: ['y1']},
  end: {x: ['x2'], y: ['y2']},
  line: {x: ['x1', 'x2'], y: ['y1', 'y2']},
};

function shiftCoordinates(line, keys, offset) {
  const values = keys.map(key => line[key]);
  // One limit for both ends, so that a line keeps its length at the edge.
  const shift = clampValue(
    offset,
    -Math.min(...values),
    1 - Math.max(...values),
  );
  return Object.fromEntries(
    keys.map(key => [key, toCoordinate(line[key] + shift)]),
  );
}

/** Moves `part` of `line` by `dx` and `dy`, which are fractions of the photo. */
export function moveLinePart(line, part, {dx, dy}) {
  return {
    ...line,
    ...shiftCoordinates(line, KEYS_BY_PART[part].x, dx),
    ...shiftCoordinates(line, KEYS_BY_PART[part].y, dy),
  };
}
