import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';
import {parseValues, photoSchema} from 'domain/schemas';
import {addFiles} from '../files/addFiles';
import {getNextCreatedAt} from '../files/getNextCreatedAt';
import {createPhotoPaths} from '../files/paths';
import {removeTemporaryPath} from '../files/removeTemporaryPath';
import {assertSpaceForImage} from '../files/resizeImage';
import {getEditableOpening} from '../openings/queries';
import {createDeletion, createSave} from '../records/changes';
import {requireRecord} from '../requireRecord';
import {countPhotos, getPhoto} from './queries';
import {writePhotoFiles} from './writePhotoFiles';

async function requireFreeSlots(store, openingId) {
  const limit = LIMITS.photosPerOpening;
  const photoCount = await countPhotos(store, openingId);
  if (photoCount >= limit) {
    throw new AppError(
      'tooManyPhotos',
      `photoCount ${photoCount} has reached the limit of ${limit}`,
      {limit},
    );
  }
  return limit - photoCount;
}

/** Resolves to the count of photos that can still be added. Throws if it is 0. */
export async function requirePhotoCapacity(store, openingId) {
  await getEditableOpening(store, openingId);
  const freeSlotCount = await requireFreeSlots(store, openingId);
  await assertSpaceForImage(store.fileSystem);
  return freeSlotCount;
}

/** Stores the image at `sourcePath`, which stays. Resolves to the photo's id. */
export async function addPhoto(store, {imageResizer, openingId, sourcePath}) {
  await requirePhotoCapacity(store, openingId);
  const id = store.createId();
  const paths = createPhotoPaths(id);
  const services = {fileSystem: store.fileSystem, imageResizer};
  return addFiles(store, {
    paths: Object.values(paths),
    writeFiles: () => writePhotoFiles(services, sourcePath, paths),
    async getChangeSet(size) {
      // Checked again, because sync may have written during the resize.
      const {projectId} = await getEditableOpening(store, openingId);
      await requireFreeSlots(store, openingId);
      const photo = {
        id,
        openingId,
        ...paths,
        ...size,
        caption: null,
        dimensionLines: [],
        createdAt: await getNextCreatedAt(store, 'photos', openingId),
      };
      return {changes: [createSave('photo', photo, projectId)], result: id};
    },
  });
}

/**
 * Stores a picker's temporary `files` in order, and removes them whatever the
 * outcome. An unreadable image is skipped, and reported after the others.
 * `onProgress(index)` precedes each file; an aborted `signal` skips the rest.
 */
export async function addPickedPhotos(
  store,
  {imageResizer, openingId, files, onProgress, signal},
) {
  let unreadableCount = 0;
  try {
    for (const [index, {path: sourcePath}] of files.entries()) {
      if (signal?.aborted) {
        break;
      }
      onProgress?.(index);
      try {
        await addPhoto(store, {imageResizer, openingId, sourcePath});
      } catch (error) {
        if (error.code !== 'imageUnreadable') {
          throw error;
        }
        unreadableCount += 1;
      }
    }
  } finally {
    await Promise.all(
      files.map(file => removeTemporaryPath(store.fileSystem, file.path)),
    );
  }
  if (unreadableCount > 0) {
    throw new AppError(
      'photosSkipped',
      `${unreadableCount} of ${files.length} files are not readable images`,
      {count: unreadableCount},
    );
  }
}

async function getEditablePhoto(store, photoId) {
  const photo = requireRecord(await getPhoto(store, photoId), 'photo', photoId);
  const {projectId} = await getEditableOpening(store, photo.openingId);
  return {photo, projectId};
}

/** Changes `caption` or `dimensionLines`. The files are never rewritten. */
export function updatePhoto(store, photoId, values) {
  return store.writeChanges(async () => {
    const {photo, projectId} = await getEditablePhoto(store, photoId);
    const fields = parseValues(photoSchema, {...photo, ...values});
    return {changes: [createSave('photo', {...photo, ...fields}, projectId)]};
  });
}

export function deletePhoto(store, photoId) {
  return store.writeChanges(async () => {
    await getEditablePhoto(store, photoId);
    return createDeletion(store, 'photo', photoId);
  });
}
