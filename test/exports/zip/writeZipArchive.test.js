import JSZip from 'jszip';
import {shiftToLocalTime} from 'exports/localTime';
import {runExportJob} from 'exports/runExportJob';
import {createCentralDirectory} from 'exports/zip/createCentralDirectory';
import {createZipEntry, writeZipArchive} from 'exports/zip/writeZipArchive';
import {createTestServices} from '../../support/createTestServices';

const MIB = 1024 * 1024;

const createBytes = byteCount =>
  Uint8Array.from({length: byteCount}, (_, index) => (index * 7) % 251);

async function createEntries({fileSystem}, bytesByName) {
  const entries = [];
  for (const [name, bytes] of Object.entries(bytesByName)) {
    const path = `${fileSystem.documentsDirectory}/${entries.length}`;
    await fileSystem.writeBytes(path, bytes);
    entries.push(await createZipEntry(fileSystem, name, path));
  }
  return entries;
}

function writeArchive(options, entries) {
  return runExportJob(options, async job => {
    const path = `${job.directory}/archive.zip`;
    await writeZipArchive({entries, path, job});
    return options.services.fileSystem.readBytes(path);
  });
}

const listCacheFiles = ({fileSystem}) =>
  fileSystem.listFilePaths(fileSystem.cacheDirectory);

test.each([0, 1, MIB, MIB + 1])(
  'an entry of %i bytes reads back unchanged',
  async byteCount => {
    const services = createTestServices();
    const bytes = createBytes(byteCount);
    const entries = await createEntries(services, {
      'photos/Łódź.jpg': bytes,
      'last.txt': createBytes(3),
    });

    const archive = await JSZip.loadAsync(
      await writeArchive({services}, entries),
      {checkCRC32: true},
    );

    expect(Object.keys(archive.files)).toEqual(['photos/Łódź.jpg', 'last.txt']);
    const content = await archive.file('photos/Łódź.jpg').async('nodebuffer');
    expect(content.equals(bytes)).toBe(true);
  },
);

test('an entry is written before the next one is read', async () => {
  const services = createTestServices();
  const entries = await createEntries(services, {
    'a.jpg': createBytes(10),
    'b.jpg': createBytes(10),
  });
  const readChunk = jest.spyOn(services.fileSystem, 'readChunk');
  const appendFile = jest.spyOn(services.fileSystem, 'appendFile');

  await writeArchive({services}, entries);

  expect(appendFile.mock.invocationCallOrder[0]).toBeLessThan(
    readChunk.mock.invocationCallOrder[1],
  );
});

test('progress follows the bytes written', async () => {
  const services = createTestServices();
  const entries = await createEntries(services, {
    'a.jpg': createBytes(10),
    'b.jpg': createBytes(30),
  });
  const onProgress = jest.fn();

  await writeArchive({services, onProgress}, entries);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('a cancel after the first entry leaves no file', async () => {
  const services = createTestServices();
  const entries = await createEntries(services, {
    'a.jpg': createBytes(10),
    'b.jpg': createBytes(10),
  });
  const controller = new AbortController();
  const onProgress = () => controller.abort();

  await expect(
    writeArchive({services, signal: controller.signal, onProgress}, entries),
  ).rejects.toMatchObject({code: 'jobCancelled'});
  expect(listCacheFiles(services)).toEqual([]);
});

test('a disk that fills after the first entry leaves no file', async () => {
  const services = createTestServices();
  const entries = await createEntries(services, {
    'a.jpg': createBytes(10),
    'b.jpg': createBytes(10),
  });
  const onProgress = () => services.disk.setFull(true);

  await expect(
    writeArchive({services, onProgress}, entries),
  ).rejects.toMatchObject({code: 'exportDiskFull'});
  expect(listCacheFiles(services)).toEqual([]);
});

test.each([
  ['zipTooLarge', 2, 2 ** 31],
  ['zipTooManyFiles', 65535, 1],
  ['exportDiskFull', 1, 200 * MIB],
])(
  '%s is thrown for %i entries of %i bytes before anything is written',
  async (code, entryCount, byteCount) => {
    const services = createTestServices();
    services.disk.setFreeSpace(100 * MIB);
    const appendFile = jest.spyOn(services.fileSystem, 'appendFile');
    const entries = Array.from({length: entryCount}, (_, index) => ({
      name: `${index}.jpg`,
      path: `/app/Documents/${index}`,
      byteCount,
    }));

    await expect(writeArchive({services}, entries)).rejects.toMatchObject({
      code,
    });
    expect(appendFile).not.toHaveBeenCalled();
  },
);

test('a duplicate entry name is refused', async () => {
  const services = createTestServices();
  const [entry] = await createEntries(services, {'a.jpg': createBytes(1)});

  await expect(writeArchive({services}, [entry, entry])).rejects.toThrow(
    'duplicate',
  );
});

test('the archive equals the one that JSZip writes in a single call', async () => {
  const services = createTestServices();
  const bytesByName = {'a.jpg': createBytes(70_000), 'ü/b.pdf': createBytes(9)};
  const date = shiftToLocalTime(services.clock.getTime());
  const expectedArchive = new JSZip();
  Object.entries(bytesByName).forEach(([name, bytes]) =>
    expectedArchive.file(name, bytes, {date, createFolders: false}),
  );

  const bytes = await writeArchive(
    {services},
    await createEntries(services, bytesByName),
  );

  const expectedBytes = await expectedArchive.generateAsync({
    type: 'nodebuffer',
  });
  expect(expectedBytes.equals(bytes)).toBe(true);
});

test('an offset above 2 GB is written as an unsigned integer', () => {
  const centralDirectory = createCentralDirectory();
  const directoryRecord = '\0'.repeat(46);
  centralDirectory.addEntry({chunks: [{length: 0xf0000001}], directoryRecord});
  centralDirectory.addEntry({chunks: [], directoryRecord});

  const [, record] = centralDirectory.getChunks();

  expect(Buffer.from(record, 'latin1').readUInt32LE(42)).toBe(0xf0000001);
});
