import {MEASURED_OPENING, createPhoto, setUpProject} from './support/fixtures';

const MISSING_GLOBALS = [
  'Buffer',
  'MessageChannel',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const NOTES = 'Łódź 🏠 & <1>';

// Metro follows the package's `browser` field to this file.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

/** Runs `action` with a new module registry, without the globals that Hermes lacks. */
async function runWithoutGlobals(action) {
  const descriptors = Object.getOwnPropertyDescriptors(global);
  MISSING_GLOBALS.forEach(name => delete global[name]);
  try {
    await jest.isolateModulesAsync(action);
  } finally {
    MISSING_GLOBALS.filter(name => descriptors[name]).forEach(name =>
      Object.defineProperty(global, name, descriptors[name]),
    );
  }
}

test('every writer runs without the globals that Hermes lacks', async () => {
  const {store, services, projectId} = await setUpProject({
    openings: [{...MEASURED_OPENING, notes: NOTES, photos: [createPhoto()]}],
  });

  let file;
  await runWithoutGlobals(async () => {
    const {exportProject} = await import('exports/exportProject');
    file = await exportProject(store, {projectId, format: 'zip', services});
  });

  // Imported late: it loads jszip, which detects Buffer when it is evaluated.
  const {readSheetRows, readWorkbook} = await import('./support/readers');
  const archive = await jest
    .requireActual('jszip')
    .loadAsync(services.fileSystem.readBytes(file.path), {checkCRC32: true});
  const readEntry = (pattern, type) => archive.file(pattern)[0].async(type);
  const workbook = await readWorkbook(await readEntry(/xlsx$/, 'nodebuffer'));
  expect(readSheetRows(workbook, 'Openings')[0].Notes).toBe(NOTES);
  expect(await readEntry(/xml$/, 'string')).toContain(
    'Łódź 🏠 &amp; &lt;1&gt;',
  );
});
