export const WIDTH_FIELDS = ['wTop', 'wMid', 'wBottom'];
export const HEIGHT_FIELDS = ['hLeft', 'hCentre', 'hRight'];
export const DIAGONAL_FIELDS = ['diag1', 'diag2'];
export const READING_FIELDS = [
  ...WIDTH_FIELDS,
  ...HEIGHT_FIELDS,
  ...DIAGONAL_FIELDS,
  'depth',
  'sillHeight',
];

const DOOR_FIELDS = READING_FIELDS.filter(field => field !== 'sillHeight');

/** Returns the fields in the order that Laser mode visits them. */
export function getLaserOrder(openingType) {
  return openingType === 'door' ? DOOR_FIELDS : READING_FIELDS;
}

/** Returns the ten readings of `opening`, with null for an absent one. */
export function pickReadings(opening) {
  return Object.fromEntries(
    READING_FIELDS.map(field => [field, opening[field] ?? null]),
  );
}

/** Returns those of `fields` that hold a reading. */
export function getEnteredFields(opening, fields = READING_FIELDS) {
  return fields.filter(field => opening[field] !== null);
}
