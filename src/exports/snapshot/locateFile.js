import {resolvePath} from 'store/files/paths';

/**
 * Resolves to `{availability, path, byteCount, entryName}` for a stored file.
 * `availability` is 'available', 'downloading' or 'missing'; the other values
 * are null unless it is 'available'.
 */
export async function locateFile(
  {fileSystem, downloadingPaths},
  relativePath,
  entryName,
) {
  const path = resolvePath(fileSystem, relativePath);
  if (await fileSystem.hasPath(path)) {
    const byteCount = await fileSystem.getFileSize(path);
    return {availability: 'available', path, byteCount, entryName};
  }
  const availability = downloadingPaths.has(relativePath)
    ? 'downloading'
    : 'missing';
  return {availability, path: null, byteCount: null, entryName: null};
}

export const isAvailable = file => file.availability === 'available';
