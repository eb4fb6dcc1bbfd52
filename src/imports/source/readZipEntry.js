import CRC32 from 'crc-32';
import {Inflate} from 'pako/lib/inflate.js';
import {AppError} from 'domain/AppError';
import {readBytes} from './readBytes';

const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;
// Small enough that the work on one chunk does not delay a tap on Cancel.
const CHUNK_BYTES = 64 * 1024;

const createEntryError = (code, {name}, problem) =>
  new AppError(code, `Entry ${name} ${problem}`, {fileName: name});

const createDamagedError = (header, problem) =>
  createEntryError('importEntryDamaged', header, problem);

function assertSupported(header) {
  if (header.isEncrypted) {
    throw createEntryError('importEncrypted', header, 'is encrypted');
  }
  if (![METHOD_STORE, METHOD_DEFLATE].includes(header.compressionMethod)) {
    throw createEntryError(
      'importUnsupportedCompression',
      header,
      `has compression method ${header.compressionMethod}`,
    );
  }
}

/** Returns a function that takes the entry's data and calls `handleOutput` with its content. */
function createDecoder(header, handleOutput) {
  if (header.compressionMethod === METHOD_STORE) {
    return handleOutput;
  }
  const inflater = new Inflate({raw: true, chunkSize: CHUNK_BYTES});
  inflater.onData = handleOutput;
  return bytes => {
    inflater.push(bytes);
    if (inflater.err) {
      throw createDamagedError(header, `cannot be inflated: ${inflater.msg}`);
    }
  };
}

/**
 * Awaits `handleChunk(bytes)` for each chunk of the content of the entry with
 * `header`. Rejects if the content differs from the declared size or CRC.
 */
export async function readZipEntry(fileSystem, file, header, handleChunk) {
  assertSupported(header);
  const start = await header.getDataOffset();
  const end = start + header.compressedByteCount;
  const pendingChunks = [];
  let byteCount = 0;
  let crc = 0;
  const decodeBytes = createDecoder(header, chunk => {
    byteCount += chunk.length;
    // Checked during inflation, because deflate can expand 1,000 times.
    if (byteCount > header.byteCount) {
      throw createDamagedError(header, `exceeds ${header.byteCount} bytes`);
    }
    pendingChunks.push(chunk);
  });

  for (let position = start; position < end; position += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, end - position);
    decodeBytes(await readBytes(fileSystem, file, position, length));
    for (const chunk of pendingChunks.splice(0)) {
      crc = CRC32.buf(chunk, crc);
      await handleChunk(chunk);
    }
  }
  // crc-32 returns a signed integer.
  const unsignedCrc = crc < 0 ? crc + 2 ** 32 : crc;
  if (byteCount !== header.byteCount || unsignedCrc !== header.crc) {
    throw createDamagedError(
      header,
      `has ${byteCount} bytes and CRC ${unsignedCrc}, and declares ${header.byteCount} and ${header.crc}`,
    );
  }
}
