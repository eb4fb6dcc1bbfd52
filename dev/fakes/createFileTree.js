import {concatenateBytes} from './encoding';

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
export const getBaseName = path => path.slice(path.lastIndexOf('/') + 1);

function assertValidPath(path) {
  if (typeof path !== 'string' || !/^(\/[^/]+)+$/.test(path)) {
    throw new Error(`path must be absolute and have no scheme: ${path}`);
  }
  if (/\/\.\.?(\/|$)/.test(path)) {
    throw new Error(`path must have no "." or ".." segment: ${path}`);
  }
}

/** Joins the appended chunks of a file entry on the first read. */
export function getEntryBytes(entry) {
  if (entry.chunks.length !== 1) {
    entry.chunks = [concatenateBytes(entry.chunks)];
  }
  return entry.chunks[0];
}

/**
 * A map from absolute path to `{isDirectory, chunks, size, modifiedAt}` whose
 * look-ups throw as a POSIX file system does.
 */
export function createFileTree() {
  const entries = new Map();

  function findEntry(path) {
    assertValidPath(path);
    return entries.get(path);
  }

  function getEntry(path) {
    const entry = findEntry(path);
    if (!entry) {
      throw new Error(`ENOENT: no such file or directory: ${path}`);
    }
    return entry;
  }

  function getFile(path) {
    const entry = getEntry(path);
    if (entry.isDirectory) {
      throw new Error(`EISDIR: path is a directory: ${path}`);
    }
    return entry;
  }

  function assertDirectory(path) {
    if (!getEntry(path).isDirectory) {
      throw new Error(`ENOTDIR: path is not a directory: ${path}`);
    }
  }

  function assertCreatable(path) {
    if (findEntry(path)) {
      throw new Error(`EEXIST: file already exists: ${path}`);
    }
    assertDirectory(getParentPath(path));
  }

  /** Returns `[path, entry]` for everything below the directory `path`. */
  function listDescendants(path) {
    const prefix = `${path}/`;
    return [...entries].filter(([entryPath]) => entryPath.startsWith(prefix));
  }

  /** Returns `[path, entry]` for `path` itself and everything below it. */
  function listSubtree(path) {
    const entry = getEntry(path);
    return [[path, entry], ...(entry.isDirectory ? listDescendants(path) : [])];
  }

  return {
    findEntry,
    getFile,
    assertDirectory,
    assertCreatable,
    listDescendants,
    listSubtree,
    setEntry: (path, entry) => entries.set(path, entry),
    deleteEntry: path => entries.delete(path),
  };
}
