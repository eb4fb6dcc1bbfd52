import {ATTACHMENT_NAME, FIRST_PHOTO_NAME} from './support/fixtures';
import {editJson, exportValidZip, readRefusal} from './support/refusals';
import {HEADER_FIELDS, packZip, patchHeaders} from './support/zipFiles';

let zipBytes, files, jsonName;

beforeAll(async () => {
  ({zipBytes, files, jsonName} = await exportValidZip());
});

describe('a path that escapes', () => {
  const PATHS = [
    '../a.jpg',
    'photos/../../a.jpg',
    '/a.jpg',
    '..\\a.jpg',
    'C:/a.jpg',
  ];

  test.each(PATHS)('is refused as an entry: %s', async path => {
    expect(await readRefusal(await packZip({...files, [path]: 'x'}))).toMatch(
      'points outside the ZIP',
    );
  });

  test.each(PATHS)('is refused as a reference: %s', async path => {
    const json = editJson(
      files[jsonName],
      (_, opening) => (opening.photos[0].entryName = path),
    );

    expect(
      await readRefusal(await packZip({...files, [jsonName]: json})),
    ).toMatch('points outside the ZIP');
  });
});

describe('an unusable entry', () => {
  test('is named if it is missing', async () => {
    const remainingFiles = {...files};
    delete remainingFiles[FIRST_PHOTO_NAME];

    expect(await readRefusal(await packZip(remainingFiles))).toMatch(
      `${FIRST_PHOTO_NAME} is missing`,
    );
  });

  test('is named if it is not an image', async () => {
    const content = await packZip({...files, [FIRST_PHOTO_NAME]: 'text'});

    expect(await readRefusal(content)).toMatch(
      `${FIRST_PHOTO_NAME} in the ZIP is not a readable photo`,
    );
  });

  test('is named if a changed digit fails the CRC', async () => {
    const content = Buffer.from(zipBytes);
    content.write('"wTop": 1300', content.indexOf('"wTop": 1200'));

    expect(await readRefusal(content)).toMatch(
      `${jsonName} in the ZIP is damaged`,
    );
  });

  test('is named if the last file fails the CRC, after the photos were written', async () => {
    const content = Buffer.from(zipBytes);
    content[content.lastIndexOf(files[ATTACHMENT_NAME]) + 20] += 1;

    expect(await readRefusal(content)).toMatch(
      `${ATTACHMENT_NAME} in the ZIP is damaged`,
    );
  });

  test('is named if its deflate data is corrupt', async () => {
    const content = patchHeaders(
      zipBytes,
      ATTACHMENT_NAME,
      HEADER_FIELDS.method,
      8,
    );

    expect(await readRefusal(content)).toMatch(
      `${ATTACHMENT_NAME} in the ZIP is damaged`,
    );
  });

  test.each([
    ['STORE', 10],
    ['STORE', 100_000],
    ['DEFLATE', 10],
    ['DEFLATE', 100_000],
  ])(
    'is named if, with %s, it falsely declares %d bytes',
    async (compression, byteCount) => {
      const content = patchHeaders(
        await packZip(files, {compression}),
        ATTACHMENT_NAME,
        HEADER_FIELDS.uncompressedSize,
        byteCount,
      );

      expect(await readRefusal(content)).toMatch(
        `${ATTACHMENT_NAME} in the ZIP is damaged`,
      );
    },
  );

  test('is named if it inflates to many chunks beyond its declared size', async () => {
    const archive = await packZip(
      {...files, [ATTACHMENT_NAME]: Buffer.alloc(3_000_000)},
      {compression: 'DEFLATE'},
    );
    const content = patchHeaders(
      archive,
      ATTACHMENT_NAME,
      HEADER_FIELDS.uncompressedSize,
      1000,
    );

    expect(await readRefusal(content)).toMatch(
      `${ATTACHMENT_NAME} in the ZIP is damaged`,
    );
  });

  test('is refused if it is encrypted', async () => {
    expect(
      await readRefusal(
        patchHeaders(zipBytes, jsonName, HEADER_FIELDS.flags, 1),
      ),
    ).toMatch('protected by a password');
  });

  test('is refused if it uses LZMA', async () => {
    expect(
      await readRefusal(
        patchHeaders(zipBytes, jsonName, HEADER_FIELDS.method, 14),
      ),
    ).toMatch('compression that Mullion cannot read');
  });
});
