import {buildPhotoLines} from 'domain/drawing/buildPhotoLines';
import {
  findOverlappingTexts,
  findShapes,
  findShapesOutOfBounds,
} from './drawingChecks';

const CANVAS = {width: 400, height: 300};
const WIDTH_LINE = {x1: 0.1, y1: 0.5, x2: 0.9, y2: 0.5, label: '1198 mm'};
const HEIGHT_LINE = {x1: 0.5, y1: 0.1, x2: 0.5, y2: 0.9, label: '1497 mm'};

test('coordinates are fractions of the photo', () => {
  const drawing = buildPhotoLines({...CANVAS, lines: [WIDTH_LINE]});

  expect(findShapes(drawing, 'photoLine')[0].polylines[0]).toEqual([
    [40, 150],
    [360, 150],
  ]);
});

test('the labels of crossing lines do not overlap', () => {
  const drawing = buildPhotoLines({
    ...CANVAS,
    lines: [WIDTH_LINE, HEIGHT_LINE],
  });

  expect(findOverlappingTexts(drawing)).toEqual([]);
});

test('a long label near the edge stays on the photo', () => {
  const line = {...HEIGHT_LINE, x1: 0.05, x2: 0.05, label: 'W'.repeat(200)};

  expect(
    findShapesOutOfBounds(buildPhotoLines({...CANVAS, lines: [line]})),
  ).toEqual([]);
});

test('only the selected line has handles', () => {
  const drawing = buildPhotoLines({
    ...CANVAS,
    lines: [WIDTH_LINE, HEIGHT_LINE],
    selectedIndex: 1,
  });

  expect(findShapes(drawing, 'photoHandle')).toMatchObject([
    {x: 200, y: 30},
    {x: 200, y: 270},
  ]);
});
