import {AppError} from 'domain/AppError';
import {assertFreeSpace} from './assertFreeSpace';

// More than the largest output: a 2048 px square JPEG of noise.
const MAX_OUTPUT_BYTES = 6 * 1024 * 1024;

export function assertSpaceForImage(fileSystem) {
  return assertFreeSpace(fileSystem, MAX_OUTPUT_BYTES);
}

/** Resolves to the resizer's temporary file, which the caller removes. */
export async function resizeImage({fileSystem, imageResizer}, options) {
  // The iOS resizer raises a native exception when it cannot save its output.
  await assertSpaceForImage(fileSystem);
  try {
    return await imageResizer.resizeImage(options);
  } catch (error) {
    throw new AppError(
      'imageUnreadable',
      `Resizing path ${options.path} failed: ${error.message}`,
    );
  }
}
