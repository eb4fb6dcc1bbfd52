import fc from 'fast-check';
import {buildSetDrawing} from 'domain/drawing/buildSetDrawing';
import {
  elementsArbitrary,
  findOverlappingTexts,
  findShapes,
  findShapesOutOfBounds,
  listTexts,
  PROPERTY_OPTIONS,
  sizeArbitrary,
  WINDOW_BESIDE_DOOR,
} from './drawingChecks';

const CANVAS = {width: 340, height: 250, formatLength: String};

const optionsArbitrary = elementsArbitrary.chain(elements =>
  fc.record({
    width: fc.integer({min: 240, max: 700}),
    height: fc.integer({min: 145, max: 400}),
    elements: fc.constant(elements),
    frameSize: fc.option(sizeArbitrary),
    selectedIndex: fc.option(fc.nat(elements.length - 1)),
    formatLength: fc.constantFrom(String, length => String(length / 10)),
  }),
);

function checkAnySet(check) {
  fc.assert(
    fc.property(optionsArbitrary, options =>
      check(buildSetDrawing(options), options),
    ),
    PROPERTY_OPTIONS,
  );
}

test('every shape lies within the canvas', () => {
  checkAnySet(drawing => expect(findShapesOutOfBounds(drawing)).toEqual([]));
});

test('no two labels overlap', () => {
  checkAnySet(drawing => expect(findOverlappingTexts(drawing)).toEqual([]));
});

test('all elements share one scale in both directions', () => {
  checkAnySet(({elementBoxes}, {elements}) => {
    const scale = elementBoxes[0].width / elements[0].width;
    const deviations = elementBoxes.flatMap((box, index) => [
      Math.abs(box.width - elements[index].width * scale),
      Math.abs(box.height - elements[index].height * scale),
    ]);
    expect(Math.max(...deviations)).toBeLessThan(0.001);
  });
});

test('the width of every element is labelled', () => {
  checkAnySet((drawing, {elements, formatLength}) => {
    const widthTexts = elements.map(element => formatLength(element.width));
    expect(listTexts(drawing)).toEqual(expect.arrayContaining(widthTexts));
  });
});

test('a window beside a door shows its height, its offset and the totals', () => {
  const drawing = buildSetDrawing({...CANVAS, elements: WINDOW_BESIDE_DOOR});

  expect(listTexts(drawing)).toEqual([
    '1',
    '2',
    '800',
    '900',
    '1400',
    '700',
    '1700',
    '2100',
  ]);
});

test('a bottom offset raises the element', () => {
  const {elementBoxes} = buildSetDrawing({
    ...CANVAS,
    elements: WINDOW_BESIDE_DOOR,
  });

  expect(elementBoxes[0].y).toBeCloseTo(elementBoxes[1].y);
});

test('only the selected element is highlighted', () => {
  const drawing = buildSetDrawing({
    ...CANVAS,
    elements: WINDOW_BESIDE_DOOR,
    selectedIndex: 1,
  });

  expect(findShapes(drawing, 'selectedFrame')).toMatchObject([
    drawing.elementBoxes[1],
  ]);
});

test.each([
  [{width: 1712, height: 2108}, 1],
  [null, 0],
])('frame size %j gives %i outlines', (frameSize, outlineCount) => {
  const drawing = buildSetDrawing({
    ...CANVAS,
    elements: WINDOW_BESIDE_DOOR,
    frameSize,
  });

  expect(findShapes(drawing, 'outline')).toHaveLength(outlineCount);
});

test('an element without a size shows no invented length', () => {
  const elements = [{width: null, height: null, bottomOffset: 0}];

  expect(listTexts(buildSetDrawing({...CANVAS, elements}))).toEqual([
    '1',
    '?',
    '?',
  ]);
});
