import './installWebGlobals';
// The entry point for React Native: it inflates in JavaScript, not WebAssembly.
import {
  Reader,
  WARNING_DUPLICATE_FILENAME,
  WARNING_PREPENDED_DATA,
  ZipReader,
  configure,
} from '@zip.js/zip.js/index-native.cjs';
import {WritableStream} from 'web-streams-polyfill';
import {AppError} from 'domain/AppError';
import {IMPORT_LIMITS} from '../importLimits';
import {normalizeEntryName} from './entryNames';
import {readBytes} from './readBytes';
import {convertZipError} from './zipErrors';

// A ZIP that is cut off after its nested XLSX looks like that XLSX with data prepended.
const DAMAGE_WARNINGS = [WARNING_PREPENDED_DATA, WARNING_DUPLICATE_FILENAME];

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  // Small enough that the work on one chunk does not delay a tap on Cancel.
  chunkSize: 64 * 1024,
});

class FileRangeReader extends Reader {
  constructor(fileSystem, file) {
    super();
    this.fileSystem = fileSystem;
    this.file = file;
    this.size = file.byteCount;
  }

  readUint8Array(position, length) {
    return readBytes(this.fileSystem, this.file, position, length);
  }
}

function createEntry(zipEntry) {
  const name = zipEntry.filename;
  return {
    name,
    byteCount: zipEntry.uncompressedSize,
    async readChunks(handleChunk) {
      try {
        await zipEntry.getData(new WritableStream({write: handleChunk}), {
          checkCrc32: true,
        });
      } catch (error) {
        throw convertZipError(error, name);
      }
    },
  };
}

async function readCentralDirectory(job, zipReader) {
  const entries = [];
  for await (const zipEntry of zipReader.getEntriesGenerator()) {
    if (zipEntry.index >= IMPORT_LIMITS.entryCount) {
      throw new AppError(
        'importTooManyFiles',
        `The ZIP has more than ${IMPORT_LIMITS.entryCount} entries`,
        {limit: IMPORT_LIMITS.entryCount},
      );
    }
    if (!zipEntry.directory) {
      entries.push(createEntry(zipEntry));
    }
    await job.yieldIfDue();
  }
  return entries;
}

/**
 * Resolves to `{name, byteCount, readChunks}` for each file in the ZIP's central
 * directory. `readChunks(handleChunk)` awaits `handleChunk(bytes)` in order, and
 * rejects if the content differs from the declared size or CRC.
 */
export async function listZipEntries(job, file) {
  const zipReader = new ZipReader(
    new FileRangeReader(job.services.fileSystem, file),
    {normalizeFilename: normalizeEntryName},
  );
  const entries = await readCentralDirectory(job, zipReader).catch(error => {
    throw convertZipError(error);
  });
  const warning = zipReader.warnings.find(({reason}) =>
    DAMAGE_WARNINGS.includes(reason),
  );
  if (warning) {
    throw new AppError('importZipDamaged', `zip.js warned: ${warning.reason}`);
  }
  return entries;
}
