import fc from 'fast-check';
import {buildMeasuringGuide} from 'domain/drawing/buildMeasuringGuide';
import {
  elementsArbitrary,
  findShapes,
  findShapesOutOfBounds,
  PROPERTY_OPTIONS,
  sizeArbitrary,
  WINDOW_BESIDE_DOOR,
} from './drawingChecks';

const FIELDS = [
  'wTop',
  'wMid',
  'wBottom',
  'hLeft',
  'hCentre',
  'hRight',
  'diag1',
  'diag2',
  'depth',
  'sillHeight',
];

function buildGuide(options) {
  return buildMeasuringGuide({
    width: 112,
    height: 124,
    openingType: 'window',
    ...options,
  });
}

function getLaserLine(drawing) {
  return findShapes(drawing, 'laser')[0].polylines[0];
}

function getHoleSize(drawing) {
  const [{points}] = findShapes(drawing, 'hole');
  const getExtent = values => Math.max(...values) - Math.min(...values);
  return {
    width: getExtent(points.map(([x]) => x)),
    height: getExtent(points.map(([, y]) => y)),
  };
}

function checkAnyGuide(check) {
  const optionsArbitrary = fc.record({
    openingSize: fc.option(sizeArbitrary),
    elements: fc.option(elementsArbitrary, {freq: 2}),
    focusedField: fc.constantFrom(null, ...FIELDS),
    warnedFields: fc.subarray(FIELDS),
  });
  fc.assert(
    fc.property(optionsArbitrary, options => check(buildGuide(options))),
    PROPERTY_OPTIONS,
  );
}

test('every shape lies within the canvas', () => {
  checkAnyGuide(drawing => expect(findShapesOutOfBounds(drawing)).toEqual([]));
});

test('the guide has at most 8 shapes', () => {
  checkAnyGuide(drawing =>
    expect(drawing.shapes.length).toBeLessThanOrEqual(8),
  );
});

test('each of the ten fields has its own laser line', () => {
  const lines = FIELDS.map(focusedField =>
    String(getLaserLine(buildGuide({focusedField}))),
  );

  expect(new Set(lines).size).toBe(10);
});

test('diagonal 1 runs from top left to bottom right', () => {
  const drawing = buildGuide({focusedField: 'diag1'});
  const [topLeft, , bottomRight] = findShapes(drawing, 'hole')[0].points;

  expect(getLaserLine(drawing)).toEqual([topLeft, bottomRight]);
});

test('warned fields are drawn as warned lines', () => {
  const drawing = buildGuide({warnedFields: ['wTop', 'diag2']});

  expect(findShapes(drawing, 'warnedLine')[0].polylines).toHaveLength(2);
});

test('in an L-shaped opening the bottom width spans the full width', () => {
  const drawing = buildGuide({
    elements: WINDOW_BESIDE_DOOR,
    focusedField: 'wBottom',
  });
  const [[startX], [endX]] = getLaserLine(drawing);

  expect(endX - startX).toBeCloseTo(getHoleSize(drawing).width);
});

test('in an L-shaped opening the left height is taken in the door', () => {
  const drawing = buildGuide({
    elements: WINDOW_BESIDE_DOOR,
    focusedField: 'hLeft',
  });
  const [[x]] = getLaserLine(drawing);
  const [, [windowRight]] = findShapes(drawing, 'hole')[0].points;

  expect(x).toBeGreaterThan(windowRight);
});
