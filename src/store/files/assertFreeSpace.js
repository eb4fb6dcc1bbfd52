import {AppError} from 'domain/AppError';

// Leaves room for the database to store the row and later readings.
const RESERVED_BYTES = 2 * 1024 * 1024;

/** Throws unless `byteCount` more bytes fit on the disk. */
export async function assertFreeSpace(fileSystem, byteCount) {
  const freeBytes = await fileSystem.getFreeSpace();
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new AppError(
      'diskFull',
      `byteCount ${byteCount} does not fit in freeBytes ${freeBytes}`,
    );
  }
}
