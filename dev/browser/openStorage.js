import {clear, createStore, entries, promisifyRequest} from 'idb-keyval';
import {openDatabaseStorage} from './openDatabaseStorage';

const PREFERENCES_KEY = 'mullion.preferences';
const PERSISTENT_PATH_PREFIX = '/app/Documents/';

const fileStore = createStore('mullion-files', 'files');

// The cache directory is not kept: a phone may also empty it between launches.
async function saveFileChanges(changes) {
  const persistentChanges = changes.filter(([path]) =>
    path.startsWith(PERSISTENT_PATH_PREFIX),
  );
  if (persistentChanges.length === 0) {
    return;
  }
  await fileStore('readwrite', objectStore => {
    for (const [path, entry] of persistentChanges) {
      if (entry) {
        objectStore.put(entry, path);
      } else {
        objectStore.delete(path);
      }
    }
    return promisifyRequest(objectStore.transaction);
  });
}

/** Loads what the last page load stored, and returns the functions that save. */
export async function openStorage({exportDatabaseBytes}) {
  const [database, fileEntries] = await Promise.all([
    openDatabaseStorage({exportBytes: exportDatabaseBytes}),
    entries(fileStore),
  ]);

  return {
    database,
    fileEntries,
    saveFileChanges,
    preferences: JSON.parse(localStorage.getItem(PREFERENCES_KEY) ?? '{}'),
    savePreferences: items =>
      localStorage.setItem(PREFERENCES_KEY, JSON.stringify(items)),

    async clear() {
      database.close();
      localStorage.clear();
      await Promise.all([clear(), clear(fileStore)]);
    },
  };
}
