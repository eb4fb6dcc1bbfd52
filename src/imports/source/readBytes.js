import {fromBase64} from '@exodus/bytes/base64.js';

/** Resolves to `length` bytes from `position`, or fewer at the end of `file`. */
export async function readBytes(fileSystem, file, position, length) {
  const byteCount = Math.min(length, file.byteCount - position);
  return byteCount > 0
    ? fromBase64(await fileSystem.readChunk(file.path, position, byteCount))
    : new Uint8Array(0);
}
