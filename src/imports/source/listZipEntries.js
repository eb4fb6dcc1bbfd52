import {AppError} from 'domain/AppError';
import {IMPORT_LIMITS} from '../importLimits';
import {isEscapingPath, normalizeEntryName} from './entryNames';
import {parseZipHeader} from './parseZipHeader';
import {readBytes} from './readBytes';
import {readZipEntry} from './readZipEntry';
import {createZipDamagedError, locateCentralDirectory} from './zipDirectory';

// Holds the longest possible header: 46 bytes and three fields of 64 KB.
const BUFFER_BYTES = 256 * 1024;

/** Awaits `handleHeader(header)` for each header of the central directory. */
async function readHeaders(fileSystem, file, handleHeader) {
  const {start, end} = await locateCentralDirectory(fileSystem, file);
  let buffer = new Uint8Array(0);
  let position = start;
  while (position < end) {
    let header = parseZipHeader(buffer);
    if (!header) {
      const length = Math.min(BUFFER_BYTES, end - position);
      buffer = await readBytes(fileSystem, file, position, length);
      header = parseZipHeader(buffer);
    }
    if (!header) {
      throw createZipDamagedError(`The header at ${position} is incomplete`);
    }
    await handleHeader({...header, name: normalizeEntryName(header.name)});
    buffer = buffer.subarray(header.headerByteCount);
    position += header.headerByteCount;
  }
}

function assertCanAddEntry(name, headersByName) {
  if (headersByName.size >= IMPORT_LIMITS.entryCount) {
    throw new AppError(
      'importTooManyFiles',
      `The ZIP has more than ${IMPORT_LIMITS.entryCount} entries`,
      {limit: IMPORT_LIMITS.entryCount},
    );
  }
  if (isEscapingPath(name)) {
    throw new AppError('importUnsafePath', `Entry ${name} leaves the ZIP`, {
      fileName: name,
    });
  }
  if (headersByName.has(name)) {
    throw createZipDamagedError(`The ZIP has two entries named ${name}`);
  }
}

/**
 * Resolves to `{name, byteCount, readChunks}` for each file in the ZIP's central
 * directory. `readChunks(handleChunk)` awaits `handleChunk(bytes)` in order, and
 * rejects if the content differs from the declared size or CRC.
 */
export async function listZipEntries(job, file) {
  const {fileSystem} = job.services;
  const headersByName = new Map();
  await readHeaders(fileSystem, file, async header => {
    assertCanAddEntry(header.name, headersByName);
    headersByName.set(header.name, header);
    await job.yieldIfDue();
  });
  return [...headersByName.values()]
    .filter(header => !header.name.endsWith('/'))
    .map(header => ({
      name: header.name,
      byteCount: header.byteCount,
      readChunks: handleChunk =>
        readZipEntry(fileSystem, file, header, handleChunk),
    }));
}
