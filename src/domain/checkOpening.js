import {
  DIAGONAL_FIELDS,
  HEIGHT_FIELDS,
  WIDTH_FIELDS,
  getEnteredFields,
} from './readingFields';

const MIN_READINGS_PER_AXIS = 2;

function summarizeReadings(opening, fields) {
  const enteredFields = getEnteredFields(opening, fields);
  const values = enteredFields.map(field => opening[field]);
  const smallest = values.length > 0 ? Math.min(...values) : null;
  const largest = Math.max(...values);
  return {
    count: values.length,
    smallest,
    spread: values.length > 1 ? largest - smallest : null,
    extremeFields: enteredFields.filter(
      field => opening[field] === smallest || opening[field] === largest,
    ),
    emptyFields: fields.filter(field => opening[field] === null),
  };
}

function checkSpread(code, {spread, extremeFields}, limitMm) {
  return spread !== null && spread > limitMm
    ? [{code, fields: extremeFields, differenceMm: spread, limitMm}]
    : [];
}

function checkCompleteness(widths, heights) {
  const fields = [widths, heights]
    .filter(axis => axis.count < MIN_READINGS_PER_AXIS)
    .flatMap(axis => axis.emptyFields);
  if (fields.length === 0) {
    return [];
  }
  return [
    {
      code: 'incomplete',
      fields,
      widthCount: widths.count,
      heightCount: heights.count,
    },
  ];
}

/**
 * Returns the smallest width and height, the spreads, and the warnings for the
 * thresholds `tolDiff` and `tolDiag`. A value that lacks readings is null.
 */
export function checkOpening(opening, {tolDiff, tolDiag}) {
  const widths = summarizeReadings(opening, WIDTH_FIELDS);
  const heights = summarizeReadings(opening, HEIGHT_FIELDS);
  const diagonals = summarizeReadings(opening, DIAGONAL_FIELDS);
  return {
    width: widths.smallest,
    height: heights.smallest,
    widthSpread: widths.spread,
    heightSpread: heights.spread,
    diagonalDifference: diagonals.spread,
    warnings: [
      ...checkSpread('widthSpread', widths, tolDiff),
      ...checkSpread('heightSpread', heights, tolDiff),
      ...checkSpread('outOfSquare', diagonals, tolDiag),
      ...checkCompleteness(widths, heights),
    ],
  };
}
