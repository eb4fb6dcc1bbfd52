/**
 * Resolves packages as Metro does, not to their Node entry points.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import {
  PROJECT,
  createBackupBytes,
  createDevice,
  readStoredProject,
} from './support/fixtures';
import {packZip, unpackZip} from './support/zipFiles';

const MISSING_GLOBALS = [
  'Blob',
  'Buffer',
  'CompressionStream',
  'DOMException',
  'DecompressionStream',
  'MessageChannel',
  'ReadableStream',
  'Response',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'Worker',
  'WritableStream',
  'crypto',
  'structuredClone',
];

/** Runs `action` with a new module registry, with the globals that Hermes has. */
async function runAsOnHermes(action) {
  const descriptors = Object.getOwnPropertyDescriptors(global);
  MISSING_GLOBALS.forEach(name => delete global[name]);
  // Selects the base64 and UTF-8 code that runs on a phone.
  global.HermesInternal = {};
  try {
    await jest.isolateModulesAsync(action);
  } finally {
    delete global.HermesInternal;
    MISSING_GLOBALS.filter(name => descriptors[name]).forEach(name =>
      Object.defineProperty(global, name, descriptors[name]),
    );
  }
}

test.each(['STORE', 'DEFLATE'])(
  'a ZIP with %s imports without the globals that Hermes lacks',
  async compression => {
    const source = await createDevice([PROJECT]);
    const [projectId] = source.projectIds;
    const files = await unpackZip(await createBackupBytes(source));
    const {store, services} = await createDevice();
    services.documentPicker.queueResult({
      content: await packZip(files, {compression}),
    });
    const pickedDocument = await services.documentPicker.pickDocument({
      kind: 'import',
    });

    await runAsOnHermes(async () => {
      const {importDocument} = await import('imports/importDocument');
      await importDocument(store, {services, pickedDocument});
    });

    expect(await readStoredProject({store}, projectId)).toEqual(
      await readStoredProject(source, projectId),
    );
  },
);
