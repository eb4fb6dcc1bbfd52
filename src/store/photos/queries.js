import {markDownloads} from '../files/markDownloads';
import {getOpening} from '../openings/queries';
import {getProject} from '../projects/queries';
import {photoTable} from './table';

export function getPhoto(store, photoId) {
  return photoTable.selectRecord(store, photoId);
}

export async function countPhotos(store, openingId) {
  const [{photoCount}] = await store.query(
    'SELECT count(*) AS photoCount FROM photos WHERE openingId = ?',
    [openingId],
  );
  return photoCount;
}

function pickLinkedReadings(photo, opening) {
  return Object.fromEntries(
    photo.dimensionLines
      .filter(line => line.field)
      .map(({field}) => [field, opening?.[field] ?? null]),
  );
}

/**
 * Returns the opening's photos in the order in which they were added, each with
 * `isDownloading` and the `readings` that its dimension lines show.
 */
export async function listPhotos(store, openingId) {
  const records = await photoTable.selectRecords(
    store,
    'WHERE openingId = ? ORDER BY createdAt, id',
    [openingId],
  );
  const hasLines = records.some(photo => photo.dimensionLines.length > 0);
  const opening = hasLines ? await getOpening(store, openingId) : null;
  const photos = await markDownloads(store, 'photo', records);
  return photos.map(photo => ({
    ...photo,
    readings: pickLinkedReadings(photo, opening),
  }));
}

/** Returns `{photo, opening, project}`, or null. */
export function getPhotoDetails(store, photoId) {
  return store.readConsistently(async () => {
    const record = await getPhoto(store, photoId);
    if (!record) {
      return null;
    }
    const [photo] = await markDownloads(store, 'photo', [record]);
    const opening = await getOpening(store, photo.openingId);
    const project = await getProject(store, opening.projectId);
    return {photo, opening, project};
  });
}
