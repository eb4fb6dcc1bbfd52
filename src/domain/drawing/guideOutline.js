import {clampValue, fitBox, getEdges} from './boxes';
import {layOutSet} from './layOutSet';

// The three measuring lines of a narrower opening would merge.
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 2;

function traceBoxes(boxes) {
  const edges = boxes.map(getEdges);
  return [
    ...edges.flatMap(({left, right, top}) => [
      [left, top],
      [right, top],
    ]),
    ...edges.reverse().flatMap(({left, right, bottom}) => [
      [right, bottom],
      [left, bottom],
    ]),
  ];
}

/** The tallest box, widened over its neighbours with the same top and bottom. */
function findTallestColumn(boxes) {
  const tallest = boxes.reduce((best, box) =>
    box.height > best.height ? box : best,
  );
  const run = boxes.slice(boxes.indexOf(tallest));
  const endIndex = run.findIndex(
    box => box.y !== tallest.y || box.height !== tallest.height,
  );
  const last = run[(endIndex === -1 ? run.length : endIndex) - 1];
  return {...tallest, width: last.x + last.width - tallest.x};
}

function layOutRectangle(size, area) {
  const aspectRatio = clampValue(
    size.width / size.height,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  const box = fitBox({width: aspectRatio, height: 1}, area);
  return {
    bounds: box,
    points: traceBoxes([box]),
    widthSpan: box,
    heightSpan: box,
  };
}

/**
 * The outline of the hole in the wall: a rectangle, or the shape of the set.
 * `widthSpan` is the part that has the full width, and `heightSpan` the part
 * that has the full height. Only readings taken there give the frame.
 */
export function layOutGuideOutline({size, elements, area}) {
  if (!elements?.length) {
    return layOutRectangle(size, area);
  }
  const {bounds, elementBoxes} = layOutSet({elements, area});
  const top = Math.max(...elementBoxes.map(box => box.y));
  const bottom = Math.min(...elementBoxes.map(box => box.y + box.height));
  if (bottom <= top) {
    return layOutRectangle(bounds, area);
  }
  return {
    bounds,
    points: traceBoxes(elementBoxes),
    widthSpan: {...bounds, y: top, height: bottom - top},
    heightSpan: findTallestColumn(elementBoxes),
  };
}
