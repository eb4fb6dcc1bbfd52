import {getEdges} from './boxes';
import {createCircle, createLines} from './shapes';

const HATCH_SPACING = 6;
const DOT_RADIUS = 3.5;

/** 45° wall hatching over `boxes`, as one shape. */
export function buildHatching(boxes) {
  const polylines = boxes.flatMap(box => {
    const {left, top} = getEdges(box);
    const lineCount = Math.floor((box.width + box.height) / HATCH_SPACING);
    return Array.from({length: lineCount}, (_, index) => {
      const distance = (index + 1) * HATCH_SPACING;
      const x = Math.min(distance, box.width);
      const y = Math.min(distance, box.height);
      return [
        [left + x, top + distance - x],
        [left + distance - y, top + y],
      ];
    });
  });
  return createLines('hatching', polylines);
}

export function buildLaserLine([start, end]) {
  return [
    createLines('laser', [[start, end]]),
    createCircle('laserDot', start, DOT_RADIUS),
    createCircle('laserDot', end, DOT_RADIUS),
  ];
}
