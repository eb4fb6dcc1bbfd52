import {getAlignedOffset} from 'domain/getAlignedOffset';

const createElement = (height, bottomOffset = 0) => ({height, bottomOffset});

test.each([
  ['a window beside a door', [createElement(1400), createElement(2100)], 700],
  ['a raised neighbour', [createElement(600), createElement(1400, 700)], 1500],
  [
    'an element that is already higher',
    [createElement(1400, 900), createElement(2100)],
    700,
  ],
  ['the tallest element', [createElement(2100), createElement(1400)], null],
  ['a single element', [createElement(1400)], null],
  [
    'an element without a height',
    [createElement(null), createElement(2100)],
    null,
  ],
  [
    'an offset past the limit',
    [createElement(50), createElement(9000, 9000)],
    null,
  ],
])('aligning the top with %s', (_, elements, expectedOffset) => {
  expect(getAlignedOffset(elements, 0)).toBe(expectedOffset);
});
