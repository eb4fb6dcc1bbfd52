import fc from 'fast-check';
import {buildFrameDrawing} from 'domain/drawing/buildFrameDrawing';
import {
  findOverlappingTexts,
  findShapes,
  findShapesOutOfBounds,
  listTexts,
  PROPERTY_OPTIONS,
  sizeArbitrary,
} from './drawingChecks';

const OPTIONS = {
  width: 320,
  height: 200,
  openingSize: {width: 1792, height: 1398},
  frameSize: {width: 1762, height: 1348},
  clearances: {gapSide: 15, gapTop: 20, gapBottom: 30},
  formatLength: String,
  formatLabel: (name, length) => `${name} ${length}`,
};

const gapArbitrary = fc.integer({min: 0, max: 200});
const optionsArbitrary = fc.record({
  width: fc.integer({min: 260, max: 600}),
  height: fc.integer({min: 180, max: 400}),
  openingSize: sizeArbitrary,
  clearances: fc.record({
    gapSide: gapArbitrary,
    gapTop: gapArbitrary,
    gapBottom: gapArbitrary,
  }),
});

function checkAnyOpening(check) {
  fc.assert(
    fc.property(optionsArbitrary, options =>
      check(buildFrameDrawing({...OPTIONS, ...options}), options),
    ),
    PROPERTY_OPTIONS,
  );
}

test('every shape lies within the canvas', () => {
  checkAnyOpening(drawing =>
    expect(findShapesOutOfBounds(drawing)).toEqual([]),
  );
});

test('no two labels overlap', () => {
  checkAnyOpening(drawing => expect(findOverlappingTexts(drawing)).toEqual([]));
});

test('the opening keeps its proportions', () => {
  checkAnyOpening((drawing, {openingSize}) => {
    const [box] = findShapes(drawing, 'clearance');
    expect(box.width / box.height).toBeCloseTo(
      openingSize.width / openingSize.height,
    );
  });
});

test('the labels give the frame, the opening and the clearances', () => {
  expect(listTexts(buildFrameDrawing(OPTIONS))).toEqual([
    '1762 × 1348',
    'opening 1792',
    'opening 1398',
    'top 20',
    'side 15',
    'bottom 30',
  ]);
});

test('a clearance of 0 leaves no band', () => {
  const drawing = buildFrameDrawing({
    ...OPTIONS,
    clearances: {...OPTIONS.clearances, gapTop: 0},
  });

  expect(findShapes(drawing, 'frame')[0].y).toBe(
    findShapes(drawing, 'clearance')[0].y,
  );
});
