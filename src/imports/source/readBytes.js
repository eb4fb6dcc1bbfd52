import {fromBase64} from '@exodus/bytes/base64.js';

/** Resolves to `length` bytes from `position`, or fewer at the end of `file`. */
export async function readBytes(fileSystem, file, position, length) {
  const byteCount = Math.min(length, file.byteCount - position);
  return byteCount > 0
    ? fromBase64(await fileSystem.readChunk(file.path, position, byteCount))
    : new Uint8Array(0);
}

export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Reads a little-endian integer, which is exact below 2 ** 53. */
export const getUint64 = (view, index) =>
  view.getUint32(index, true) + view.getUint32(index + 4, true) * 2 ** 32;
