import './installTextDecoder';
import {unzipRaw} from 'unzipit';
import {AppError} from 'domain/AppError';
import {IMPORT_LIMITS} from '../importLimits';
import {decodeEntryName} from './decodeEntryName';
import {normalizeEntryName} from './entryNames';
import {readBytes} from './readBytes';

// unzipit reads the whole central directory into memory.
const MAX_DIRECTORY_BYTES = IMPORT_LIMITS.entryCount * 256;

/** Tells a failure of the reader from unzipit's own errors, which have no codes. */
class ReaderError extends Error {
  constructor(cause) {
    super(cause.message);
    this.cause = cause;
  }
}

async function readRange(fileSystem, file, position, length) {
  if (Math.min(length, file.byteCount - position) > MAX_DIRECTORY_BYTES) {
    throw new AppError(
      'importTooManyFiles',
      `The central directory has ${length} bytes, and the limit is ${MAX_DIRECTORY_BYTES}`,
      {limit: IMPORT_LIMITS.entryCount},
    );
  }
  // A damaged record can give a negative position.
  return position < 0
    ? new Uint8Array(0)
    : readBytes(fileSystem, file, position, length);
}

const createReader = (fileSystem, file) => ({
  getLength: async () => file.byteCount,
  read: (position, length) =>
    readRange(fileSystem, file, position, length).catch(error => {
      throw new ReaderError(error);
    }),
});

function convertError(error, code, params) {
  return error instanceof ReaderError
    ? error.cause
    : new AppError(code, `unzipit refused the input: ${error.message}`, params);
}

// `crc32` and `getDataOffset` come from patches/unzipit+2.1.1.patch.
function createHeader(entry) {
  const name = normalizeEntryName(decodeEntryName(entry.nameBytes));
  return {
    name,
    byteCount: entry.size,
    compressedByteCount: entry.compressedSize,
    compressionMethod: entry.compressionMethod,
    isEncrypted: entry.encrypted,
    crc: entry.crc32,
    getDataOffset: () =>
      entry.getDataOffset().catch(error => {
        throw convertError(error, 'importEntryDamaged', {fileName: name});
      }),
  };
}

/** Resolves to a header for each entry of the ZIP's central directory. */
export async function readZipHeaders(fileSystem, file) {
  const {entries} = await unzipRaw(createReader(fileSystem, file)).catch(
    error => {
      throw convertError(error, 'importZipDamaged');
    },
  );
  return entries.map(createHeader);
}
