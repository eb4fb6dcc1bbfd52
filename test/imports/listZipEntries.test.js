import {Uint8ArrayReader, Uint8ArrayWriter, ZipWriter} from '@zip.js/zip.js';
import {randomBytes} from 'node:crypto';
import {IMPORT_LIMITS} from 'imports/importLimits';
import {listZipEntries} from 'imports/source/listZipEntries';
import {createTestServices} from '../support/createTestServices';
import {packZip} from './support/zipFiles';

afterEach(() => jest.restoreAllMocks());

async function listEntries(zipBytes) {
  const services = createTestServices();
  const path = `${services.fileSystem.cacheDirectory}/test.zip`;
  const base64 = Buffer.from(zipBytes).toString('base64');
  await services.fileSystem.writeFile(path, base64, 'base64');
  const job = {services, yieldIfDue: async () => {}};
  return listZipEntries(job, {path, byteCount: zipBytes.length});
}

/** Resolves to an object from entry name to hexadecimal content. */
async function readFiles(zipBytes) {
  const files = {};
  for (const entry of await listEntries(zipBytes)) {
    const chunks = [];
    await entry.readChunks(chunk => chunks.push(chunk));
    files[entry.name] = Buffer.concat(chunks).toString('hex');
  }
  return files;
}

// zip.js writes the variants that JSZip cannot.
async function packWithZipJs(name, content, options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  await writer.add(name, new Uint8ArrayReader(new Uint8Array(content)));
  return writer.close();
}

test('reads ZIP64', async () => {
  const zipBytes = await packWithZipJs('a.bin', [1, 2], {zip64: true});

  expect(await readFiles(zipBytes)).toEqual({'a.bin': '0102'});
});

test('decodes a name in code page 437 that has no Unicode field', async () => {
  const zipBytes = await packWithZipJs('Tür', [1], {
    encodeText: () => Uint8Array.of(0x54, 0x81, 0x72),
    useUnicodeFileNames: false,
  });

  expect(await readFiles(zipBytes)).toEqual({Tür: '01'});
});

describe.each(['STORE', 'DEFLATE'])('with %s', compression => {
  test.each([0, 65_536, 200_000])('reads %d bytes', async byteCount => {
    const content = randomBytes(byteCount);
    const zipBytes = await packZip({'a.bin': content}, {compression});

    expect(await readFiles(zipBytes)).toEqual({
      'a.bin': content.toString('hex'),
    });
  });
});

test('reads a central directory of 300 long names', async () => {
  const names = Array.from({length: 300}, (_, index) =>
    String(index).padStart(1000, 'a'),
  );
  const files = Object.fromEntries(names.map(name => [name, '']));

  expect(await readFiles(await packZip(files))).toEqual(files);
});

test('passes on a failure to read the file', async () => {
  const failure = new Error('Input/output error');
  const fileSystem = {readChunk: () => Promise.reject(failure)};

  await expect(
    listZipEntries({services: {fileSystem}}, {path: '/a.zip', byteCount: 100}),
  ).rejects.toBe(failure);
});

test('refuses two entries with the same name', async () => {
  const zipBytes = await packZip({'a/b': '1', 'a\\b': '2'});

  await expect(listEntries(zipBytes)).rejects.toMatchObject({
    code: 'importZipDamaged',
  });
});

test('refuses more entries than the limit', async () => {
  jest.replaceProperty(IMPORT_LIMITS, 'entryCount', 1);

  await expect(
    listEntries(await packZip({a: '1', b: '2'})),
  ).rejects.toMatchObject({code: 'importTooManyFiles'});
});

test('a change to any one byte gives the same content or an import error', async () => {
  const zipBytes = await packWithZipJs('a.bin', [1, 2], {zip64: true});

  for (let index = 0; index < zipBytes.length; index++) {
    const changedBytes = zipBytes.with(index, 255 - zipBytes[index]);
    const outcome = await readFiles(changedBytes).then(
      files => Object.values(files).join(),
      error => error.code,
    );

    expect(outcome).toMatch(/^(0102$|import)/);
  }
});
