import {
  createCloudEntry,
  getFileSuffix,
  getRecordSuffix,
} from 'services/syncStore/cloudPaths';
import {createEntryIndex} from 'services/syncStore/createEntryIndex';
import {createRandomId} from 'services/syncStore/createRandomId';

/** One iCloud account in memory, which several fake SyncStores can share. */
export function createFakeCloud({accountId = 'first-account'} = {}) {
  const logId = createRandomId();
  const index = createEntryIndex();
  const contentByPath = new Map();
  const recordLog = [];
  const listeners = new Set();

  function addEntry(entry, content) {
    if (index.listCopies(entry).length > 0) {
      return;
    }
    index.addEntry(entry);
    contentByPath.set(entry.path, content);
    if (entry.isRecord) {
      recordLog.push(entry.path);
    }
    listeners.forEach(listener => listener());
  }

  const createFileEntry = (writerId, file) =>
    createCloudEntry(writerId, file, getFileSuffix(file.path));

  return {
    accountId,
    listPaths: () => [...contentByPath.keys()],

    addRecord(writerId, record) {
      const text = JSON.stringify(record);
      const entry = createCloudEntry(writerId, record, getRecordSuffix(text));
      addEntry(entry, text);
      for (const obsolete of index.listObsoleteEntries(record, entry)) {
        index.removeEntry(obsolete);
        contentByPath.delete(obsolete.path);
      }
    },

    /** `file` is `{type, id, version, path}`. */
    addFile: (writerId, file, base64) =>
      addEntry(createFileEntry(writerId, file), base64),

    findFile(file) {
      const [entry] = index.listCopies(createFileEntry('any', file));
      return entry && contentByPath.get(entry.path);
    },

    readRecords(cursor, pageSize) {
      const [cursorLogId, position] = cursor?.split(':') ?? [];
      const start = cursorLogId === logId ? Number(position) : 0;
      const paths = recordLog.slice(start, start + pageSize);
      const end = start + paths.length;
      return {
        records: paths
          .filter(path => contentByPath.has(path))
          .map(path => ({
            ...JSON.parse(contentByPath.get(path)),
            source: path,
          })),
        cursor: `${logId}:${end}`,
        hasMore: end < recordLog.length,
        remainingCount: 0,
      };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
