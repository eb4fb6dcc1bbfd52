import {AppError} from 'domain/AppError';

// With less than this free, a failed write is reported as a full disk.
const LOW_SPACE_BYTES = 20 * 1024 * 1024;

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
    ? new AppError(
        'exportDiskFull',
        `${freeBytes} bytes are free: ${error.message}`,
      )
    : new AppError('exportFailed', `The export failed: ${error.message}`);
}
