import {getEntryKey, isDeletedBy, isReplacedBy} from './cloudPaths';

/** Holds the entries of the cloud by record, so that no look-up scans them all. */
export function createEntryIndex() {
  const entriesByKey = new Map();
  const listEntries = key => [...(entriesByKey.get(key)?.values() ?? [])];

  return {
    addEntry(entry) {
      if (!entriesByKey.has(entry.key)) {
        entriesByKey.set(entry.key, new Map());
      }
      entriesByKey.get(entry.key).set(entry.path, entry);
    },

    removeEntry: entry => entriesByKey.get(entry.key)?.delete(entry.path),

    /** Returns the entries of any writer that have the content of `entry`. */
    listCopies: ({key, generation, suffix}) =>
      listEntries(key).filter(
        entry => entry.generation === generation && entry.suffix === suffix,
      ),

    /** Returns the entries that `record`, stored as `newEntry`, makes obsolete. */
    listObsoleteEntries: (record, newEntry) => [
      ...listEntries(newEntry.key).filter(entry =>
        isReplacedBy(entry, newEntry),
      ),
      ...[record, ...record.descendants].flatMap(member =>
        listEntries(getEntryKey(member)).filter(entry =>
          isDeletedBy(entry, member.version.generation),
        ),
      ),
    ],
  };
}
