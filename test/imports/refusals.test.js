import {describeImportError} from 'components/Import/describeImportError';
import {LIMITS} from 'domain/limits';
import {i18n} from 'localization/i18n';
import {createTestJpeg} from '../support/testJpeg';
import {
  ATTACHMENT_NAME,
  EMPTY_FOOTPRINT,
  FIRST_PHOTO_NAME,
  PROJECT,
  createDevice,
  exportBytes,
  importContent,
  readFootprint,
} from './support/fixtures';
import {
  HEADER_FIELDS,
  findEntryName,
  packZip,
  patchHeaders,
  unpackZip,
} from './support/zipFiles';

let zipBytes, files, jsonName;

beforeAll(async () => {
  zipBytes = Buffer.from(
    await exportBytes(await createDevice([PROJECT]), 'zip'),
  );
  files = await unpackZip(zipBytes);
  jsonName = findEntryName(files, '.json');
});

/** Resolves to the message that the user sees, and asserts that nothing remains. */
async function readRefusal(content, options) {
  const target = await createDevice();
  const error = await importContent(target, content, options).then(
    ([result]) => result.error,
    rejection => rejection,
  );
  expect(await readFootprint(target)).toEqual(EMPTY_FOOTPRINT);
  return describeImportError(i18n.t, error);
}

function editJson(applyEdit) {
  const json = JSON.parse(files[jsonName]);
  applyEdit(json, json.openings[0]);
  return JSON.stringify(json);
}

describe('a foreign file', () => {
  test.each([
    ['text', () => 'label,width\nW1,1200'],
    ['the JSON of another app', () => '{"name": "Flat 4B"}'],
    ['JSON null', () => 'null'],
    ['the XML export', () => files[findEntryName(files, '.xml')]],
    ['the XLSX export', () => files[findEntryName(files, '.xlsx')]],
    ['an empty ZIP', () => packZip({})],
  ])('is refused: %s', async (_, createContent) => {
    expect(await readRefusal(await createContent())).toMatch(
      'holds no Mullion project',
    );
  });

  test.each([
    ['a photo', () => createTestJpeg()],
    [
      'JSON in Latin-1',
      () => Buffer.from(files[jsonName].toString(), 'latin1'),
    ],
  ])('is refused: %s', async (_, createContent) => {
    expect(await readRefusal(createContent())).toMatch(
      'neither a ZIP nor JSON saved as UTF-8',
    );
  });
});

describe('a truncated file', () => {
  const findXlsxEnd = () => zipBytes.indexOf('PK\x05\x06') + 22;

  test.each([
    ['after 10 bytes', () => 10],
    ['exactly after its nested XLSX', findXlsxEnd],
    ['soon after its nested XLSX', () => findXlsxEnd() + 500],
    ['in its last record', () => zipBytes.length - 5],
  ])('is refused: a ZIP cut %s', async (_, getLength) => {
    expect(await readRefusal(zipBytes.subarray(0, getLength()))).toMatch(
      'This ZIP is incomplete',
    );
  });

  test('is refused: JSON', async () => {
    expect(await readRefusal(files[jsonName].subarray(0, 900))).toMatch(
      'picked is incomplete',
    );
  });
});

test('a newer format version asks for an update', async () => {
  const content = '{"format": "mullion-project", "formatVersion": 2}';

  expect(await readRefusal(content)).toMatch('newer version of Mullion');
});

test.each([
  [
    (json, opening) => (opening.readings.wTop = 12000),
    'Tür: “Width top” cannot be 12000. It must be from 50 to 10000 mm.',
  ],
  [
    (json, opening) => (opening.readings.wTop = '1200'),
    'Tür: “Width top” cannot be "1200".',
  ],
  [
    (json, opening) => (opening.readings.wTop = 1200.5),
    'Tür: “Width top” cannot be 1200.5.',
  ],
  [
    (json, opening) => (opening.readings.wtop = 1200),
    'Tür: “readings.wtop” is not valid.',
  ],
  [
    (json, opening) => (opening.type = 'skylight'),
    'Tür: “type” cannot be "skylight".',
  ],
  [
    (json, opening) => (opening.photos[0].id = '../id'),
    'Tür: “photos.0.id” cannot be "../id".',
  ],
  [json => (json.openings[1] = null), '#2: “openings” is not valid.'],
  [
    json => (json.project.gapSide = 201),
    '“project.gapSide” cannot be 201. It must be from 0 to 200 mm.',
  ],
  [
    json => (json.project.createdAt = 'today'),
    '“project.createdAt” cannot be "today".',
  ],
  [json => (json.lengthUnit = 'cm'), '“lengthUnit” cannot be "cm".'],
  [(json, opening) => (json.openings[1].id = opening.id), 'have the same ID'],
])('an invalid value is named (%#)', async (applyEdit, expectedMessage) => {
  expect(await readRefusal(editJson(applyEdit))).toMatch(expectedMessage);
});

describe('content past a limit', () => {
  const repeatFirst = (items, count) => Array(count).fill(items[0]);

  test.each([
    [
      'at most 2,000 openings',
      json => (json.openings = repeatFirst(json.openings, 2001)),
    ],
    [
      'at most 100 photos',
      (json, opening) => (opening.photos = repeatFirst(opening.photos, 101)),
    ],
    [
      'at most 20 elements',
      (json, {windowSet}) =>
        (windowSet.elements = repeatFirst(windowSet.elements, 21)),
    ],
    ['5,000 characters', (json, opening) => (opening.notes = 'x'.repeat(5001))],
    ['80 characters', json => (json.project.name = 'x'.repeat(81))],
  ])('names the limit: %s', async (expectedMessage, applyEdit) => {
    expect(await readRefusal(editJson(applyEdit))).toMatch(expectedMessage);
  });

  test('names the limit: 4 GB', async () => {
    expect(await readRefusal(zipBytes, {size: LIMITS.zipBytes + 1})).toMatch(
      'larger than 4 GB',
    );
  });

  test.each([
    ['an attachment', () => ATTACHMENT_NAME],
    ['a JSON entry', () => jsonName],
  ])('names the limit: 50 MB for %s', async (_, getEntryName) => {
    const content = patchHeaders(
      zipBytes,
      getEntryName(),
      HEADER_FIELDS.uncompressedSize,
      LIMITS.attachmentBytes + 1,
    );

    expect(await readRefusal(content)).toMatch(
      `${getEntryName()} is larger than 50 MB`,
    );
  });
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
    const json = editJson((_, opening) => (opening.photos[0].entryName = path));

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
