import {
  createFileTree,
  getBaseName,
  getEntryBytes,
  getParentPath,
} from './createFileTree';
import {decodeBase64, decodeUtf8, encodeBase64, encodeUtf8} from './encoding';

const CODECS = {
  utf8: {toBytes: encodeUtf8, toText: decodeUtf8},
  base64: {toBytes: decodeBase64, toText: encodeBase64},
};

function getCodec(encoding) {
  if (!CODECS[encoding]) {
    throw new Error(`encoding must be "utf8" or "base64": ${encoding}`);
  }
  return CODECS[encoding];
}

function toBytes(data, encoding) {
  if (typeof data !== 'string') {
    throw new Error(`data must be a string, not ${typeof data}`);
  }
  return getCodec(encoding).toBytes(data);
}

/**
 * The `fileSystem` service in memory, with the stricter of the iOS and Android
 * behaviours. `onChange` receives `[path, entry]` pairs, where the entry of a
 * removed path is undefined, and is awaited before the operation resolves.
 */
export function createFakeFileSystem({
  disk,
  clock,
  initialEntries = [],
  onChange,
  createFileUri = path => `file://${encodeURI(path)}`,
}) {
  const tree = createFileTree();
  const cacheDirectory = '/app/Caches';
  let documentsDirectory = '/app/Documents';
  let temporaryFileCount = 0;

  const createDirectoryEntry = () => ({
    isDirectory: true,
    size: 0,
    modifiedAt: clock.getTime(),
  });

  const createFileEntry = chunks => ({
    isDirectory: false,
    chunks,
    size: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    modifiedAt: clock.getTime(),
  });

  async function applyChanges(changes) {
    for (const [path, entry] of changes) {
      if (entry) {
        tree.setEntry(path, entry);
      } else {
        tree.deleteEntry(path);
      }
    }
    await onChange?.(changes);
  }

  function assertFreeSpace(byteCount, path) {
    if (disk.isFull() || byteCount > disk.getFreeSpace()) {
      throw new Error(`ENOSPC: No space left on device: ${path}`);
    }
  }

  async function writeBytes(path, bytes, {isAppend = false} = {}) {
    const existingFile = tree.findEntry(path) && tree.getFile(path);
    tree.assertDirectory(getParentPath(path));
    assertFreeSpace(bytes.length, path);
    const keptChunks = isAppend && existingFile ? existingFile.chunks : [];
    await applyChanges([[path, createFileEntry([...keptChunks, bytes])]]);
  }

  async function makeDirectory(path) {
    const changes = [];
    let ancestor = path;
    while (!tree.findEntry(ancestor)) {
      changes.unshift([ancestor, createDirectoryEntry()]);
      ancestor = getParentPath(ancestor);
    }
    tree.assertDirectory(ancestor);
    if (changes.length > 0) {
      assertFreeSpace(0, path);
      await applyChanges(changes);
    }
  }

  async function moveFile(from, to) {
    const subtree = tree.listSubtree(from);
    tree.assertCreatable(to);
    await applyChanges(
      subtree.flatMap(([path, entry]) => [
        [path, undefined],
        [to + path.slice(from.length), entry],
      ]),
    );
  }

  const readBytes = path => getEntryBytes(tree.getFile(path));

  for (const path of ['/app', documentsDirectory, cacheDirectory]) {
    tree.setEntry(path, createDirectoryEntry());
  }
  initialEntries.forEach(([path, entry]) => tree.setEntry(path, entry));

  return {
    get documentsDirectory() {
      return documentsDirectory;
    },
    cacheDirectory,
    temporaryDirectory: cacheDirectory,
    makeDirectory,
    moveFile,

    writeFile: async (path, data, encoding = 'utf8') =>
      writeBytes(path, toBytes(data, encoding)),

    appendFile: async (path, base64) =>
      writeBytes(path, toBytes(base64, 'base64'), {isAppend: true}),

    readFile: async (path, encoding = 'utf8') =>
      getCodec(encoding).toText(readBytes(path)),

    async readChunk(path, position, length) {
      const bytes = readBytes(path);
      // The platforms disagree on an empty read and on a read at end of file.
      if (!(length > 0 && position >= 0 && position < bytes.length)) {
        throw new Error(
          `position ${position} and length ${length} select none of the ${bytes.length} bytes of ${path}`,
        );
      }
      return encodeBase64(bytes.subarray(position, position + length));
    },

    async copyFile(from, to) {
      const bytes = readBytes(from);
      tree.assertCreatable(to);
      await writeBytes(to, bytes);
    },

    removePath: async path =>
      applyChanges(tree.listSubtree(path).map(([key]) => [key, undefined])),

    hasPath: async path => Boolean(tree.findEntry(path)),

    getFileSize: async path => tree.getFile(path).size,

    async listDirectory(path) {
      tree.assertDirectory(path);
      return tree
        .listDescendants(path)
        .filter(([entryPath]) => getParentPath(entryPath) === path)
        .map(([entryPath, {isDirectory, size, modifiedAt}]) => ({
          name: getBaseName(entryPath),
          path: entryPath,
          isDirectory,
          size,
          modifiedAt,
        }));
    },

    getFreeSpace: async () => disk.getFreeSpace(),

    getFileUri: path => createFileUri(path, tree.findEntry(path)),

    // The methods below are for other fakes and tests; the phone lacks them.
    readBytes,
    writeBytes,

    createTemporaryPath(suffix) {
      temporaryFileCount += 1;
      return `${cacheDirectory}/temporary-${temporaryFileCount}${suffix}`;
    },

    /** Returns the sorted paths of all files below `directory`. */
    listFilePaths: (directory = '/app') =>
      tree
        .listDescendants(directory)
        .filter(([, entry]) => !entry.isDirectory)
        .map(([path]) => path)
        .sort(),

    /** Relocates the documents directory, as an iOS update or restore does. */
    async moveDocumentsDirectory() {
      const nextDirectory = `${documentsDirectory}-moved`;
      await moveFile(documentsDirectory, nextDirectory);
      documentsDirectory = nextDirectory;
    },
  };
}
