import {
  PROJECT,
  createDevice,
  exportBytes,
  importContent,
  readStoredProject,
} from './support/fixtures';
import {
  findEntryName,
  packZip,
  renameEntries,
  unpackZip,
} from './support/zipFiles';

const APPLE_DOUBLE_HEADER = Buffer.from('0005160700020000ff', 'hex');
// In code page 437, "ü" is 0x81.
const encodeCp437 = name => Buffer.from(name.replaceAll('ü', '\x81'), 'latin1');

let source, files, jsonText;

beforeAll(async () => {
  source = await createDevice([PROJECT]);
  files = await unpackZip(await exportBytes(source, 'zip'));
  jsonText = files[findEntryName(files, '.json')].toString();
});

async function importIntoEmptyApp(content) {
  const target = await createDevice();
  const results = await importContent(target, content);
  expect(results).toMatchObject([{outcome: 'imported'}]);
  return readStoredProject(target, source.projectIds[0]);
}

// As Finder's Compress does it.
function packAsMacOs() {
  const enclosedFiles = renameEntries(files, name =>
    `Büro/${name}`.normalize('NFD'),
  );
  const metadataFiles = Object.keys(enclosedFiles).map(name => [
    `__MACOSX/${name.replace(/[^/]+$/, '._$&')}`,
    APPLE_DOUBLE_HEADER,
  ]);
  return packZip(
    {
      ...enclosedFiles,
      ...Object.fromEntries(metadataFiles),
      '.DS_Store': 'Bud1',
    },
    {compression: 'DEFLATE', streamFiles: true, platform: 'UNIX'},
  );
}

test.each([
  [
    'an enclosing directory',
    () => packZip(renameEntries(files, name => `a/b/${name}`)),
  ],
  ['deflate', () => packZip(files, {compression: 'DEFLATE'})],
  ['data descriptors', () => packZip(files, {streamFiles: true})],
  [
    'names in NFD',
    () => packZip(renameEntries(files, name => name.normalize('NFD'))),
  ],
  [
    'names in code page 437',
    () => packZip(files, {encodeFileName: encodeCp437}),
  ],
  [
    'backslashes',
    () => packZip(renameEntries(files, name => name.replaceAll('/', '\\'))),
  ],
  ['a "./" prefix', () => packZip(renameEntries(files, name => `./${name}`))],
  ['a comment', () => packZip(files, {comment: 'Sent by mail'})],
  [
    'an unrelated JSON file',
    () => packZip({...files, 'notes.json': '{"a": 1}'}),
  ],
  ['__MACOSX and the other conventions of macOS', packAsMacOs],
])('a ZIP with %s imports the same', async (_, createZip) => {
  expect(await importIntoEmptyApp(await createZip())).toEqual(
    await readStoredProject(source, source.projectIds[0]),
  );
});

test.each([
  ['a BOM', text => `\uFEFF${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['no whitespace', text => JSON.stringify(JSON.parse(text))],
  ['an unknown key', text => JSON.stringify({...JSON.parse(text), extra: 1})],
  [
    'nulls omitted from the readings',
    text => text.replace(/"(wMid|wBottom|diag1)": null,/g, ''),
  ],
])('JSON with %s imports the same', async (_, convertText) => {
  expect(await importIntoEmptyApp(convertText(jsonText))).toEqual(
    await importIntoEmptyApp(jsonText),
  );
});

test('a character that spans two chunks of a large JSON file stays intact', async () => {
  const notes = '🏠漢'.repeat(1500);
  const openings = Array(40).fill({notes});
  const largeSource = await createDevice([{name: 'Large', openings}]);
  const target = await createDevice();

  const [{projectId}] = await importContent(
    target,
    await exportBytes(largeSource, 'json'),
  );

  expect((await readStoredProject(target, projectId)).openings).toMatchObject(
    openings,
  );
});
