import {identifyDocument} from 'store/attachments/identifyDocument';

test.each([
  ['Plan.PDF', null, 'application/pdf', 'pdf'],
  ['plan.pdf', 'application/octet-stream', 'application/pdf', 'pdf'],
  ['Scan 12.03', 'application/pdf', 'application/pdf', 'pdf'],
  ['sketch.jpeg', 'image/jpeg', 'image/jpeg', 'jpg'],
  ['raw.dng', 'image/x-adobe-dng', 'image/x-adobe-dng', 'dng'],
])('identifies %s with the type %s', (name, mimeType, mime, extension) => {
  expect(identifyDocument({name, mimeType})).toEqual({name, mime, extension});
});

test.each([
  ['notes.txt', 'text/plain'],
  ['archive.pdf', 'application/zip'],
  ['notes.txt', null],
  [null, null],
])('refuses %s with the type %s', (name, mimeType) => {
  expect(() => identifyDocument({name, mimeType})).toThrow(
    expect.objectContaining({code: 'attachmentTypeRefused'}),
  );
});

test('names a document that has no name', () => {
  expect(identifyDocument({name: null, mimeType: 'image/png'}).name).toBe(
    'attachment.png',
  );
});

test('cuts a long name without splitting an emoji', () => {
  const name = `${'a'.repeat(199)}😀.pdf`;
  expect(identifyDocument({name, mimeType: null}).name).toBe('a'.repeat(199));
});
