import {canTilt, canTurn} from '../operationRules';
import {getEdges, mapPolylines} from './boxes';
import {createLines} from './shapes';

// Fractions of the pane, seen from inside. Each triangle starts at the hinges
// and has its apex at the handle.
// prettier-ignore
const TRIANGLES = {
  left: [[0, 0], [1, 0.5], [0, 1]],
  right: [[1, 0], [0, 0.5], [1, 1]],
  bottom: [[0, 1], [0.5, 0], [1, 1]],
};

function buildSlidingArrow(pane) {
  const {centreX, top} = getEdges(pane);
  // Below the centre, which the frame's size label occupies.
  const y = top + pane.height * 0.72;
  const halfLength = Math.min(pane.width * 0.32, 28);
  const headSize = Math.min(halfLength * 0.45, pane.height * 0.2, 6);
  const buildHalf = sign => {
    const tip = [centreX + sign * halfLength, y];
    const headX = tip[0] - sign * headSize;
    return [
      [[centreX, y], tip],
      [[headX, y - headSize], tip, [headX, y + headSize]],
    ];
  };
  return createLines('symbol', [...buildHalf(-1), ...buildHalf(1)]);
}

/** The opening symbol inside `pane`, as a list of at most one shape. */
export function buildOperationSymbol(pane, {operation, hingeSide, direction}) {
  if (operation === 'sliding') {
    return [buildSlidingArrow(pane)];
  }
  const triangles = [
    // A factory reads the hinge side from this triangle, so it is never guessed.
    ...(canTurn(operation) && hingeSide ? [TRIANGLES[hingeSide]] : []),
    ...(canTilt(operation) ? [TRIANGLES.bottom] : []),
  ];
  const role = direction === 'outward' ? 'outwardSymbol' : 'symbol';
  return triangles.length > 0
    ? [createLines(role, mapPolylines(pane, triangles))]
    : [];
}
