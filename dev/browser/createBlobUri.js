import {getEntryBytes} from '../fakes/createFileTree';

// Fails to load as an image, as a missing file does, with no network request.
const MISSING_FILE_URI = 'data:,';

const urisByEntry = new WeakMap();

/** Returns a stable blob: URI for an entry of the fake file system. */
export function createBlobUri(path, entry) {
  if (!entry || entry.isDirectory) {
    return MISSING_FILE_URI;
  }
  if (!urisByEntry.has(entry)) {
    const blob = new Blob([getEntryBytes(entry)]);
    urisByEntry.set(entry, URL.createObjectURL(blob));
  }
  return urisByEntry.get(entry);
}
