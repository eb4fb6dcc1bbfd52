import {LIMITS} from 'domain/limits';
import {ATTACHMENT_NAME} from './support/fixtures';
import {editJson, exportValidZip, readRefusal} from './support/refusals';
import {HEADER_FIELDS, patchHeaders} from './support/zipFiles';

let zipBytes, files, jsonName;

beforeAll(async () => {
  ({zipBytes, files, jsonName} = await exportValidZip());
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
  expect(await readRefusal(editJson(files[jsonName], applyEdit))).toMatch(
    expectedMessage,
  );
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
    expect(await readRefusal(editJson(files[jsonName], applyEdit))).toMatch(
      expectedMessage,
    );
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
