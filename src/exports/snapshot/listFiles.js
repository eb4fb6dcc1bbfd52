import {isAvailable} from './locateFile';

/** Returns the `{name, path, byteCount}` ZIP entries of the photos and attachments. */
export function listFileEntries(snapshot) {
  return snapshot.openings
    .flatMap(opening => [...opening.photos, ...opening.attachments])
    .map(record => record.file)
    .filter(isAvailable)
    .map(toZipEntry);
}

export function toZipEntry({entryName, path, byteCount}) {
  return {name: entryName, path, byteCount};
}

/**
 * Returns `{kind, label, availability}` for each file that is missing or still
 * downloading, with `number` for a photo and `name` for an attachment.
 */
export function listUnavailableFiles(snapshot) {
  return snapshot.openings
    .flatMap(({label, photos, attachments}) => [
      ...photos.map(({file}, index) => ({
        kind: 'photo',
        label,
        number: index + 1,
        availability: file.availability,
      })),
      ...attachments.map(({file, name}) => ({
        kind: 'attachment',
        label,
        name,
        availability: file.availability,
      })),
    ])
    .filter(file => !isAvailable(file));
}
