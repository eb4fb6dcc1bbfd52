import {AppError} from 'domain/AppError';

// Reserved for the database, which must still store the row and later readings.
const RESERVED_BYTES = 2 * 1024 * 1024;

/** Throws an AppError with `errorCode` unless `byteCount` more bytes fit on the disk. */
export async function assertFreeSpace(
  fileSystem,
  byteCount,
  errorCode = 'diskFull',
) {
  const freeBytes = await fileSystem.getFreeSpace();
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new AppError(
      errorCode,
      `byteCount ${byteCount} does not fit in freeBytes ${freeBytes}`,
    );
  }
}
