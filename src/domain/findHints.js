import {hasMixedHeights} from './checkWindowSet';
import {isDoorType} from './enums';
import {
  DIAGONAL_FIELDS,
  HEIGHT_FIELDS,
  WIDTH_FIELDS,
  getEnteredFields,
} from './readingFields';

const OUTLIER_DISTANCE_MM = 50;
const DIAGONAL_TOLERANCE_RATIO = 0.02;
const MIN_USUAL_SIZE_MM = 200;
const MAX_USUAL_SIZE_MM = 5000;
const MAX_SET_SPARE_MM = 20;

function findOutlier(opening, fields) {
  if (getEnteredFields(opening, fields).length < fields.length) {
    return [];
  }
  const outlierFields = fields.filter(field =>
    fields.every(
      otherField =>
        otherField === field ||
        Math.abs(opening[field] - opening[otherField]) > OUTLIER_DISTANCE_MM,
    ),
  );
  // If all three are far apart, none of them can be named as the wrong one.
  return outlierFields.length === 1 ? outlierFields : [];
}

function findOutlierHints(opening, windowSet) {
  const fields = [
    ...findOutlier(opening, WIDTH_FIELDS),
    ...findOutlier(opening, HEIGHT_FIELDS),
  ];
  if (fields.length > 0 && windowSet && hasMixedHeights(windowSet.elements)) {
    return [{code: 'fullSpanOnly', fields}];
  }
  return fields.map(field => ({code: 'outlier', fields: [field]}));
}

function findDiagonalHints(opening, {width, height}) {
  if (width === null || height === null) {
    return [];
  }
  const expectedMm = Math.hypot(width, height);
  return getEnteredFields(opening, DIAGONAL_FIELDS)
    .filter(
      field =>
        Math.abs(opening[field] - expectedMm) >
        expectedMm * DIAGONAL_TOLERANCE_RATIO,
    )
    .map(field => ({
      code: 'diagonalMismatch',
      fields: [field],
      expectedMm: Math.round(expectedMm),
    }));
}

function findUnusualSizeHints(opening) {
  return getEnteredFields(opening, [...WIDTH_FIELDS, ...HEIGHT_FIELDS])
    .filter(
      field =>
        opening[field] < MIN_USUAL_SIZE_MM ||
        opening[field] > MAX_USUAL_SIZE_MM,
    )
    .map(field => ({
      code: 'unusualSize',
      fields: [field],
      valueMm: opening[field],
    }));
}

function findWideDoorHints(opening, {width, height}) {
  return isDoorType(opening.type) && height !== null && width > height
    ? [{code: 'wideDoor', fields: getEnteredFields(opening, WIDTH_FIELDS)}]
    : [];
}

function findSetSpareHints({set}) {
  return [
    {code: 'setTooNarrow', fields: [], spareMm: set?.spare?.width},
    {code: 'setTooLow', fields: [], spareMm: set?.spare?.height},
  ].filter(hint => hint.spareMm > MAX_SET_SPARE_MM);
}

function findSillHints(opening, windowSet, {gapBottom}) {
  const elements = windowSet?.elements ?? [];
  // An offset is comparable with the sill height only if the set is on the floor.
  const isOnFloor =
    isDoorType(opening.type) ||
    elements.some(element => element.kind === 'door');
  if (!isOnFloor || opening.sillHeight === null) {
    return [];
  }
  return elements.flatMap(({bottomOffset}, index) => {
    const overlapMm = opening.sillHeight - gapBottom - bottomOffset;
    const hint = {
      code: 'elementBelowSill',
      fields: ['sillHeight'],
      elementNumber: index + 1,
      overlapMm,
    };
    return bottomOffset > 0 && overlapMm > 0 ? [hint] : [];
  });
}

/** Returns the hints that question a value. They are never warnings. */
export function findReadingHints({opening, windowSet, evaluation, sizeRules}) {
  const {copiedFields} = opening;
  return [
    ...findOutlierHints(opening, windowSet),
    ...findDiagonalHints(opening, evaluation),
    ...findUnusualSizeHints(opening),
    ...findWideDoorHints(opening, evaluation),
    ...findSetSpareHints(evaluation),
    ...findSillHints(opening, windowSet, sizeRules),
    ...(copiedFields.length > 0
      ? [{code: 'copied', fields: copiedFields}]
      : []),
  ];
}

const normalizeLabel = label => label.trim().toLowerCase();

/**
 * Returns one list of hints for each of `openings`, which are the whole
 * project's and have `windowSet`, `evaluation` and `photoCount`.
 */
export function findProjectHints(openings, sizeRules) {
  const countByLabel = new Map();
  for (const opening of openings) {
    const label = normalizeLabel(opening.label);
    countByLabel.set(label, (countByLabel.get(label) ?? 0) + 1);
  }
  return openings.map(opening => {
    const {windowSet, evaluation} = opening;
    const hints = findReadingHints({opening, windowSet, evaluation, sizeRules});
    if (getEnteredFields(opening, DIAGONAL_FIELDS).length === 0) {
      hints.push({code: 'noDiagonals', fields: DIAGONAL_FIELDS});
    }
    if (opening.photoCount === 0) {
      hints.push({code: 'noPhoto', fields: ['photos']});
    }
    if (countByLabel.get(normalizeLabel(opening.label)) > 1) {
      hints.push({code: 'duplicateLabel', fields: ['label']});
    }
    return hints;
  });
}
