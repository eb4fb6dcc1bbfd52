import {createTestJpeg} from '../support/testJpeg';
import {exportValidZip, readRefusal} from './support/refusals';
import {findEntryName, packZip} from './support/zipFiles';

let zipBytes, files, jsonName;

beforeAll(async () => {
  ({zipBytes, files, jsonName} = await exportValidZip());
});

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
