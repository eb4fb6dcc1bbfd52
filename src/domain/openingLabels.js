const PREFIX_BY_TYPE = {window: 'W', door: 'D', balconyDoor: 'B', other: 'O'};

function getLabelNumber(label, type) {
  const match = /^([a-z])(\d{1,6})$/i.exec(label);
  return match?.[1].toUpperCase() === PREFIX_BY_TYPE[type]
    ? Number(match[2])
    : null;
}

/** Returns the label after the highest of `labels` for `type`: W1, W2, D1. */
export function getNextLabel(labels, type) {
  const numbers = labels.map(label => getLabelNumber(label, type) ?? 0);
  return `${PREFIX_BY_TYPE[type]}${Math.max(0, ...numbers) + 1}`;
}

/** Tells whether `label` has the form that getNextLabel gives for `type`. */
export function isDefaultLabel(label, type) {
  return getLabelNumber(label, type) !== null;
}
