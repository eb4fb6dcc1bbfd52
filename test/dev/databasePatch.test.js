import {applyPatch, createPatch} from '../../dev/browser/databasePatch';

const PAGE_SIZE = 4096;

/** Returns a file with one page for each value, filled with that value. */
const createFile = (...values) =>
  Uint8Array.from(values.flatMap(value => Array(PAGE_SIZE).fill(value)));

test('restores the file from whichever base was stored', () => {
  const baseFiles = [createFile(1, 2), createFile(1, 9, 3, 4)];
  const expected = createFile(1, 2, 3);

  const patch = createPatch(expected, baseFiles);

  expect(baseFiles.map(base => applyPatch(base, patch))).toEqual([
    expected,
    expected,
  ]);
});

test('omits unchanged pages', () => {
  const patch = createPatch(createFile(1, 5, 3), [createFile(1, 2, 3)]);

  expect(JSON.parse(patch).pages.map(({offset}) => offset)).toEqual([
    PAGE_SIZE,
  ]);
});
