import {decodeUtf8, encodeUtf8} from '../encoding';

/**
 * The MullionCloud native module of one device, and its event emitter. As in
 * iCloud, a write is local at first and a listed file has to be downloaded.
 * Nothing moves until `runTransfers`, so a test chooses what is late.
 */
export function createFakeCloudModule({fileSystem, drive: firstDrive}) {
  const listeners = new Set();
  const emitChange = () => listeners.forEach(listener => listener());
  let isOnline = true;
  let drive = firstDrive;
  let openDrive = null;
  let readChangeCount = 0;
  /** Each is `{bytes, isUploaded, uploadFailure}`; `bytes` is absent until downloaded. */
  const items = new Map();
  const changedPaths = new Set();
  /** The transfers that are waiting, by name. Each is a function that completes it. */
  const transfers = new Map();

  function setItem(path, item) {
    if (item) {
      items.set(path, item);
    } else {
      items.delete(path);
    }
    changedPaths.add(path);
  }

  function uploadItem(path) {
    const item = items.get(path);
    if (item && drive.isFull) {
      setItem(path, {...item, uploadFailure: 'quota'});
      transfers.set(`upload ${path}`, () => uploadItem(path));
    } else {
      drive.setFile(path, item?.bytes);
      setItem(path, item && {bytes: item.bytes, isUploaded: true});
    }
  }

  function listItem(path) {
    if (transfers.has(`upload ${path}`)) {
      return;
    }
    if (!drive.findFile(path)) {
      setItem(path, undefined);
    } else if (items.get(path)?.bytes !== drive.findFile(path)) {
      setItem(path, {isUploaded: true});
    }
  }

  function downloadItem(path) {
    if (items.has(path) && drive.findFile(path)) {
      setItem(path, {bytes: drive.findFile(path), isUploaded: true});
    }
  }

  function writeItem(path, bytes) {
    if (!/^[\w-]+\/[\w.-]+$/.test(path)) {
      throw new Error(`path must be <writer>/<name>: ${path}`);
    }
    setItem(path, bytes && {bytes, isUploaded: false});
    transfers.set(`upload ${path}`, () => uploadItem(path));
  }

  function readItem(path) {
    // The real call would block until the download ends.
    if (!items.get(path)?.bytes) {
      throw new Error(`File is missing or not downloaded: ${path}`);
    }
    return items.get(path).bytes;
  }

  function describeItem(path) {
    const item = items.get(path);
    if (!item) {
      return {path, isRemoved: true};
    }
    const {bytes, isUploaded, uploadFailure = null} = item;
    return {
      path,
      isRemoved: false,
      isDownloaded: Boolean(bytes),
      isUploaded,
      uploadFailure,
    };
  }

  const requireContainer =
    method =>
    async (...args) => {
      if (!drive || drive !== openDrive) {
        throw new Error(
          'The container is not open for the current iCloud account',
        );
      }
      return method(...args);
    };

  return {
    getAccount: async () => ({accountId: drive?.accountId ?? null, isOnline}),

    async openContainer(accountId) {
      openDrive = drive?.accountId === accountId ? drive : null;
      changedPaths.clear();
      items.forEach((item, path) => changedPaths.add(path));
    },

    takeChanges: requireContainer(() => {
      const changes = [...changedPaths].map(describeItem);
      changedPaths.clear();
      return changes;
    }),
    startDownloads: requireContainer(paths =>
      paths.forEach(path =>
        transfers.set(`download ${path}`, () => downloadItem(path)),
      ),
    ),
    readText: requireContainer(path => decodeUtf8(readItem(path))),
    writeText: requireContainer((path, text) =>
      writeItem(path, encodeUtf8(text)),
    ),
    copyToCloud: requireContainer((localPath, path) =>
      writeItem(path, fileSystem.readBytes(localPath)),
    ),
    copyFromCloud: requireContainer((path, localPath) =>
      fileSystem.writeBytes(localPath, readItem(path)),
    ),
    removeFile: requireContainer(path => writeItem(path, undefined)),
    signalChange: async () => {},

    addListener(eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },

    // The methods below are for tests; the real module lacks them.

    /**
     * Completes the waiting transfers whose name passes `isSelected`, and returns
     * their count. A name is "upload", "list" or "download", a space and a path.
     */
    runTransfers(isSelected = () => true) {
      if (!isOnline || !drive) {
        return 0;
      }
      for (const [path] of drive.listChanges(readChangeCount)) {
        transfers.set(`list ${path}`, () => listItem(path));
      }
      readChangeCount = drive.getChangeCount();
      const selected = [...transfers].filter(([name]) => isSelected(name));
      for (const [name, complete] of selected) {
        transfers.delete(name);
        complete();
      }
      if (selected.length > 0) {
        emitChange();
      }
      return selected.length;
    },

    setOnline(value) {
      isOnline = value;
      emitChange();
    },

    /** Signs in to `nextDrive`, or out for null. iOS empties the local container. */
    switchAccount(nextDrive) {
      drive = nextDrive;
      readChangeCount = 0;
      [...items.keys()].forEach(path => setItem(path, undefined));
      transfers.clear();
      emitChange();
    },
  };
}
