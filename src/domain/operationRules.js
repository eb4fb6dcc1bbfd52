export function canTurn(operation) {
  return operation === 'turn' || operation === 'tiltTurn';
}

export function canTilt(operation) {
  return operation === 'tilt' || operation === 'tiltTurn';
}

export function needsDirection(operation) {
  return canTurn(operation) || canTilt(operation);
}

/** Clears the hinge side and the direction where the operation has none. */
export function normalizeOperation({
  operation = null,
  hingeSide = null,
  direction = null,
}) {
  return {
    operation,
    hingeSide: canTurn(operation) ? hingeSide : null,
    direction: needsDirection(operation) ? direction : null,
  };
}
