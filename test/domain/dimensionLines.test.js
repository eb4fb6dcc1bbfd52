import {
  createDefaultLine,
  createLine,
  findLineIndex,
  findLinePart,
  isLongEnough,
  moveLinePart,
} from 'domain/dimensionLines';

const SIZE = {width: 400, height: 200};
const LINE = {x1: 0.25, y1: 0.5, x2: 0.75, y2: 0.5, field: 'wTop', text: null};

test('a line is clamped to the photo', () => {
  const line = createLine({x: -10, y: 50}, {x: 100, y: 900}, SIZE);
  expect(line).toMatchObject({x1: 0, y1: 0.25, x2: 0.25, y2: 1});
});

test('a line of 20 points is too short', () => {
  expect(isLongEnough({...LINE, x2: 0.3}, SIZE)).toBe(false);
});

test('consecutive default lines do not cover each other', () => {
  const rows = [0, 1, 2, 3, 4].map(count => createDefaultLine(count).y1);
  expect(new Set(rows).size).toBe(5);
});

test.each([
  [{x: 105, y: 110}, 'start'],
  [{x: 315, y: 100}, 'end'],
  [{x: 200, y: 120}, 'line'],
  [{x: 200, y: 125}, null],
  [{x: 350, y: 100}, null],
])('a touch at %j is on the part %s', (point, expectedPart) => {
  expect(findLinePart(LINE, point, SIZE)).toBe(expectedPart);
});

test('a touch between two lines finds the nearer one', () => {
  const lines = [LINE, {...LINE, y1: 0.6, y2: 0.6}];
  expect(findLineIndex(lines, {x: 200, y: 115}, SIZE)).toBe(1);
});

test('a touch on a photo without lines finds none', () => {
  expect(findLineIndex([], {x: 200, y: 100}, SIZE)).toBeNull();
});

test('moving one end leaves the other', () => {
  expect(moveLinePart(LINE, 'end', {dx: 0.1, dy: -0.2})).toEqual({
    ...LINE,
    x2: 0.85,
    y2: 0.3,
  });
});

test('a line that is moved past the edge keeps its length', () => {
  expect(moveLinePart(LINE, 'line', {dx: 0.9, dy: 0})).toEqual({
    ...LINE,
    x1: 0.5,
    x2: 1,
  });
});
