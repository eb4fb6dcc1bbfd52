import fc from 'fast-check';
import {hasOverlap, insetBox} from 'domain/drawing/boxes';
import {getTextBox} from 'domain/drawing/textMetrics';

const TOLERANCE = 0.01;

export const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 200};

const lengthArbitrary = fc.integer({min: 50, max: 10000});

export const sizeArbitrary = fc.record({
  width: lengthArbitrary,
  height: lengthArbitrary,
});

export const elementsArbitrary = fc.array(
  fc.record({
    width: lengthArbitrary,
    height: lengthArbitrary,
    bottomOffset: fc.oneof(fc.constant(0), fc.integer({min: 0, max: 10000})),
    operation: fc.constantFrom(null, 'turn', 'tilt', 'tiltTurn', 'sliding'),
    hingeSide: fc.constantFrom(null, 'left', 'right'),
  }),
  {minLength: 1, maxLength: 20, size: 'max'},
);

export const WINDOW_BESIDE_DOOR = [
  {width: 800, height: 1400, bottomOffset: 700},
  {width: 900, height: 2100, bottomOffset: 0},
];

export function findShapes(drawing, role) {
  return drawing.shapes.filter(shape => shape.role === role);
}

export function listTexts(drawing) {
  return drawing.shapes
    .filter(shape => shape.type === 'text')
    .map(shape => shape.text);
}

function listExtremePoints(shape) {
  const toCorners = ({x, y, width, height}) => [
    [x, y],
    [x + width, y + height],
  ];
  switch (shape.type) {
    case 'lines':
      return shape.polylines.flat();
    case 'polygon':
      return shape.points;
    case 'circle':
      return toCorners(
        insetBox({...shape, width: 0, height: 0}, -shape.radius),
      );
    case 'text':
      return toCorners(getTextBox(shape));
    default:
      return toCorners(shape);
  }
}

export function findShapesOutOfBounds({width, height, shapes}) {
  const isInside = ([x, y]) =>
    x >= -TOLERANCE &&
    x <= width + TOLERANCE &&
    y >= -TOLERANCE &&
    y <= height + TOLERANCE;
  return shapes.filter(shape => !listExtremePoints(shape).every(isInside));
}

export function findOverlappingTexts({shapes}) {
  const texts = shapes.filter(shape => shape.type === 'text');
  const boxes = texts.map(shape => insetBox(getTextBox(shape), TOLERANCE));
  return texts.filter((_, index) =>
    boxes.some(
      (box, otherIndex) =>
        otherIndex !== index && hasOverlap(box, boxes[index]),
    ),
  );
}
