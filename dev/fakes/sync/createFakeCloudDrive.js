/** The server side of iCloud Drive for one account. */
export function createFakeCloudDrive({accountId = 'first-account'} = {}) {
  const bytesByPath = new Map();
  const changeLog = [];

  return {
    accountId,
    isFull: false,
    listPaths: () => [...bytesByPath.keys()],
    findFile: path => bytesByPath.get(path),
    getChangeCount: () => changeLog.length,

    /** Returns `[path, bytes]` for the changes from `index` on. */
    listChanges: index => changeLog.slice(index),

    /** Stores a file, or removes it if `bytes` is undefined. */
    setFile(path, bytes) {
      if (bytes) {
        bytesByPath.set(path, bytes);
      } else {
        bytesByPath.delete(path);
      }
      changeLog.push([path, bytes]);
    },
  };
}
