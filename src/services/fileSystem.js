import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {convertPathToUri} from './fileUri';

// iOS rejects an existing destination, but Android overwrites it.
async function assertDestinationIsUnused(path) {
  if (await exists(path)) {
    throw new Error(`Destination path already exists: ${path}`);
  }
}

async function getFileSize(path) {
  const {size} = await stat(path);
  return size;
}

export const fileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  // iOS appends a slash. On Android this is the cache directory.
  temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),

  getFileUri: convertPathToUri,
  getFileSize,
  hasPath: path => exists(path),
  makeDirectory: path => mkdir(path),
  removePath: path => unlink(path),
  readFile: (path, encoding) => readFile(path, encoding),
  writeFile: (path, data, encoding) => writeFile(path, data, encoding),
  appendFile: (path, base64) => appendFile(path, base64, 'base64'),

  // A length of 0 reads the whole file on iOS, and a read at the end of the
  // file fails on Android.
  async readChunk(path, position, length) {
    const byteCount = Math.min(length, (await getFileSize(path)) - position);
    return byteCount > 0 ? read(path, byteCount, position, 'base64') : '';
  },

  async moveFile(sourcePath, destinationPath) {
    await assertDestinationIsUnused(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },

  async copyFile(sourcePath, destinationPath) {
    await assertDestinationIsUnused(destinationPath);
    await copyFile(sourcePath, destinationPath);
  },

  async listDirectory(path) {
    const entries = await readDir(path);
    return entries.map(entry => ({
      name: entry.name,
      // On iOS, entry.path can start with /private/var where `path` has /var.
      path: `${path}/${entry.name}`,
      isDirectory: entry.isDirectory(),
      size: entry.size,
      // The library converts a timestamp of 0 to null.
      modifiedAt: entry.mtime?.getTime() ?? 0,
    }));
  },

  async getFreeSpace() {
    const {freeSpace} = await getFSInfo();
    return freeSpace;
  },
};
