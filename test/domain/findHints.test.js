import {evaluateOpening} from 'domain/evaluateOpening';
import {findProjectHints, findReadingHints} from 'domain/findHints';
import {READINGS, SIZE_RULES, buildOpening, buildWindowSet} from './fixtures';

function getReadingHints(values, windowSet = null) {
  const opening = buildOpening(values);
  const evaluation = evaluateOpening(opening, SIZE_RULES, windowSet);
  return findReadingHints({
    opening,
    windowSet,
    evaluation,
    sizeRules: SIZE_RULES,
  });
}

function getProjectHintCodes(...openingValues) {
  const openings = openingValues.map(({photoCount = 1, ...values}) => {
    const opening = buildOpening({...READINGS, diag1: 1917, ...values});
    return {
      ...opening,
      photoCount,
      windowSet: null,
      evaluation: evaluateOpening(opening, SIZE_RULES),
    };
  });
  return findProjectHints(openings, SIZE_RULES).map(hints =>
    hints.map(hint => hint.code),
  );
}

const doorWithWindow = buildWindowSet(
  {width: 800, height: 1400, bottomOffset: 700},
  {kind: 'door', width: 900, height: 2100},
);

test('plausible readings give no hint', () => {
  expect(getReadingHints({...READINGS, diag1: 1917})).toEqual([]);
});

test('names the reading that is far from the other two', () => {
  expect(getReadingHints({wTop: 1200, wMid: 1020, wBottom: 1202})).toEqual([
    {code: 'outlier', fields: ['wMid']},
  ]);
});

test('accepts a reading exactly 50 mm from another', () => {
  expect(getReadingHints({hLeft: 1200, hCentre: 1150, hRight: 1202})).toEqual(
    [],
  );
});

test('names no outlier among three readings that all differ', () => {
  expect(getReadingHints({wTop: 1000, wMid: 1100, wBottom: 1200})).toEqual([]);
});

test('asks for full-span readings instead of naming an outlier in an L shape', () => {
  expect(
    getReadingHints({wTop: 1744, wMid: 1742, wBottom: 930}, doorWithWindow),
  ).toEqual([{code: 'fullSpanOnly', fields: ['wBottom']}]);
});

test('names a diagonal that is more than 2% from the computed one', () => {
  expect(
    getReadingHints({wTop: 600, hLeft: 800, diag1: 1020, diag2: 1021}),
  ).toEqual([{code: 'diagonalMismatch', fields: ['diag2'], expectedMm: 1000}]);
});

test.each([199, 5001])('questions the unit of %i mm', valueMm => {
  expect(getReadingHints({wTop: valueMm})).toEqual([
    {code: 'unusualSize', fields: ['wTop'], valueMm},
  ]);
});

test.each([200, 5000])('accepts a size of %i mm', valueMm => {
  expect(getReadingHints({hLeft: valueMm})).toEqual([]);
});

test('questions a door that is wider than it is high', () => {
  expect(getReadingHints({type: 'door', wTop: 2100, hLeft: 900})).toMatchObject(
    [{code: 'wideDoor'}],
  );
});

test('accepts a window that is wider than it is high', () => {
  expect(getReadingHints({wTop: 2100, hLeft: 900})).toEqual([]);
});

test('questions a set that is more than 20 mm smaller than its frame', () => {
  expect(
    getReadingHints(READINGS, buildWindowSet({width: 1147, height: 1427})),
  ).toMatchObject([{code: 'setTooNarrow', spareMm: 21}]);
});

test('questions a raised element that reaches below the sill', () => {
  expect(getReadingHints({sillHeight: 850}, doorWithWindow)).toMatchObject([
    {code: 'elementBelowSill', elementNumber: 1, overlapMm: 120},
  ]);
});

test('does not compare offsets with the sill in a set of windows', () => {
  const windowSet = buildWindowSet({
    width: 800,
    height: 400,
    bottomOffset: 300,
  });
  expect(getReadingHints({sillHeight: 850}, windowSet)).toEqual([]);
});

test('lists copied readings', () => {
  expect(getReadingHints({wTop: 1200, copiedFields: ['wTop']})).toEqual([
    {code: 'copied', fields: ['wTop']},
  ]);
});

test('notes an opening without diagonals', () => {
  expect(getProjectHintCodes({diag1: null})).toEqual([['noDiagonals']]);
});

test('notes an opening without a photo', () => {
  expect(getProjectHintCodes({photoCount: 0})).toEqual([['noPhoto']]);
});

test('notes each use of a repeated label, whatever its case', () => {
  expect(
    getProjectHintCodes({label: 'W1'}, {label: 'W2'}, {label: 'w1'}),
  ).toEqual([['duplicateLabel'], [], ['duplicateLabel']]);
});
