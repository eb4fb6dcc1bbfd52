import fc from 'fast-check';
import {
  createAttachmentEntryName,
  createBaseName,
  createSafeSegment,
} from 'exports/fileNames';

test('the base name has the local date and time', () => {
  const time = new Date(2026, 2, 5, 9, 7).getTime();

  expect(createBaseName('Flat 4B', time)).toBe('Flat 4B 2026-03-05 0907');
});

test.each([
  ['Flat 4/B', 'Flat 4-B'],
  ['a\\b:c*d?e"f<g>h|i', 'a-b-c-d-e-f-g-h-i'],
  ['No. #4 at 50% done', 'No. -4 at 50- done'],
  ['../../notes', 'notes'],
  ['two\nlines', 'two lines'],
  ['Ltd. ', 'Ltd'],
  ['con', '_con'],
  ['NUL.txt', '_NUL.txt'],
  ['???', 'Mullion'],
  ['Łódź', 'Łódź'],
  ['Mu\u0308ller', 'M\u00FCller'],
])('the segment for %j is %j', (text, expectedSegment) => {
  expect(createSafeSegment(text)).toBe(expectedSegment);
});

test('a long segment is cut between characters', () => {
  expect(createSafeSegment(`a${'🏠'.repeat(39)}`)).toBe(`a${'🏠'.repeat(24)}`);
});

test('an attachment takes the extension of its stored file', () => {
  const entryName = createAttachmentEntryName(
    {label: 'W1', openingIndex: 0, fileIndex: 1},
    {name: 'plan.exe', filePath: 'attachments/a.pdf'},
  );

  expect(entryName).toBe('attachments/001-W1-02-plan.pdf');
});

test('any label and name give one valid file name', () => {
  const text = fc.string({
    unit: 'binary',
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(text, text, (label, name) => {
      const entryName = createAttachmentEntryName(
        {label, openingIndex: 1999, fileIndex: 99},
        {name, filePath: 'attachments/a.pdf'},
      );

      expect(entryName).toMatch(/^attachments\/[^<>:"/\\|?*\p{Cc}]+\.pdf$/u);
      expect(Buffer.byteLength(entryName)).toBeLessThanOrEqual(255);
    }),
    {seed: 4},
  );
});
