import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';
import {assertFreeSpace} from 'store/files/assertFreeSpace';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';

const FALLBACK_FILE_NAME = 'document';

function assertFileFits(byteCount) {
  if (byteCount > LIMITS.zipBytes) {
    throw new AppError(
      'importFileTooLarge',
      `The file has ${byteCount} bytes, and the limit is ${LIMITS.zipBytes}`,
    );
  }
}

/**
 * Copies `pickedDocument` to the cache, resolves to the result of
 * `readFile({name, path, byteCount})`, and removes the copy in every case.
 */
export async function withLocalCopy(services, pickedDocument, readFile) {
  const {documentPicker, fileSystem} = services;
  // A provider may omit the size, so the copy is checked as well.
  assertFileFits(pickedDocument.size ?? 0);
  await assertFreeSpace(fileSystem, pickedDocument.size ?? 0);
  const {path, directory} = await documentPicker.copyToCache(pickedDocument);
  try {
    const byteCount = await fileSystem.getFileSize(path);
    assertFileFits(byteCount);
    const name = pickedDocument.name ?? FALLBACK_FILE_NAME;
    return await readFile({name, path, byteCount});
  } finally {
    await removeTemporaryPath(fileSystem, directory);
  }
}
