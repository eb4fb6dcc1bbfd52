import {AppError} from 'domain/AppError';

// With less than this free, a failed write is taken for a full disk.
const LOW_SPACE_BYTES = 20 * 1024 * 1024;

const createDiskFullError = message => new AppError('exportDiskFull', message);

export async function assertFreeSpace(fileSystem, requiredBytes) {
  const freeBytes = await fileSystem.getFreeSpace();
  if (freeBytes < requiredBytes) {
    throw createDiskFullError(
      `The export needs ${requiredBytes} bytes, and ${freeBytes} are free`,
    );
  }
}

/**
 * Returns `error` as an AppError. iOS reports a full disk as ENOENT, so the
 * free space decides the code.
 */
export async function classifyError(fileSystem, error) {
  if (error instanceof AppError) {
    return error;
  }
  const freeBytes = await fileSystem.getFreeSpace().catch(() => Infinity);
  return freeBytes < LOW_SPACE_BYTES
    ? createDiskFullError(`${freeBytes} bytes are free: ${error.message}`)
    : new AppError('exportFailed', `The export failed: ${error.message}`);
}
