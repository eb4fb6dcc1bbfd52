import {DIAGONAL_FIELDS, HEIGHT_FIELDS, WIDTH_FIELDS} from './readingFields';

const MIN_READINGS_PER_AXIS = 2;

function summarizeReadings(opening, fields) {
  const values = fields
    .map(field => opening[field])
    .filter(valueMm => valueMm !== null);
  const smallest = values.length > 0 ? Math.min(...values) : null;
  const spread = values.length > 1 ? Math.max(...values) - smallest : null;
  return {fields, count: values.length, smallest, spread};
}

function checkSpread(code, opening, {fields, smallest, spread}, limitMm) {
  const isExceeded = spread !== null && spread > limitMm;
  if (!isExceeded) {
    return [];
  }
  const extremeFields = fields.filter(
    field =>
      opening[field] === smallest || opening[field] === smallest + spread,
  );
  return [{code, fields: extremeFields, differenceMm: spread, limitMm}];
}

function checkCompleteness(opening, widths, heights) {
  const incompleteAxes = [widths, heights].filter(
    axis => axis.count < MIN_READINGS_PER_AXIS,
  );
  if (incompleteAxes.length === 0) {
    return [];
  }
  return [
    {
      code: 'incomplete',
      fields: incompleteAxes
        .flatMap(axis => axis.fields)
        .filter(field => opening[field] === null),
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
      ...checkSpread('widthSpread', opening, widths, tolDiff),
      ...checkSpread('heightSpread', opening, heights, tolDiff),
      ...checkSpread('outOfSquare', opening, diagonals, tolDiag),
      ...checkCompleteness(opening, widths, heights),
    ],
  };
}
