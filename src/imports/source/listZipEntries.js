import {AppError} from 'domain/AppError';
import {IMPORT_LIMITS} from '../importLimits';
import {isEscapingPath} from './entryNames';
import {readZipEntry} from './readZipEntry';
import {readZipHeaders} from './readZipHeaders';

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
    throw new AppError(
      'importZipDamaged',
      `The ZIP has two entries named ${name}`,
    );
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
  for (const header of await readZipHeaders(fileSystem, file)) {
    assertCanAddEntry(header.name, headersByName);
    headersByName.set(header.name, header);
    await job.yieldIfDue();
  }
  return [...headersByName.values()]
    .filter(header => !header.name.endsWith('/'))
    .map(header => ({
      name: header.name,
      byteCount: header.byteCount,
      readChunks: handleChunk =>
        readZipEntry(fileSystem, file, header, handleChunk),
    }));
}
