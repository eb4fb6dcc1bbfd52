import {removeTemporaryPath} from 'store/files/removeTemporaryPath';
import {classifyError} from '../classifyError';
import {getExtension} from '../fileNames';
import {isAvailable} from '../snapshot/locateFile';

// iOS does not print file:// images, so each is a data URI. Lengths below are
// in characters. Android's WebView loads no HTML above 15 MiB.
export const MAX_HTML_LENGTH = 15 * 1000 * 1000;
const TYPICAL_MARKUP_LENGTH_PER_OPENING = 5000;
const GUARANTEED_PHOTO_COUNT = 200;
// `typicalLength` selects the first step to try; a detailed photo moves down.
const RESIZE_STEPS = [
  {maxEdge: 1100, quality: 70, typicalLength: 240_000},
  {maxEdge: 800, quality: 65, typicalLength: 120_000},
  {maxEdge: 600, quality: 60, typicalLength: 60_000},
  {maxEdge: 450, quality: 50, typicalLength: 35_000},
  {maxEdge: 300, quality: 40, typicalLength: 15_000},
];

async function readDataUri(fileSystem, path, mimeType) {
  return `data:${mimeType};base64,${await fileSystem.readFile(path, 'base64')}`;
}

function loadLogo(fileSystem, {path}) {
  const mimeType = getExtension(path) === 'png' ? 'image/png' : 'image/jpeg';
  return readDataUri(fileSystem, path, mimeType);
}

async function resizeToDataUri({imageResizer, fileSystem}, path, step) {
  const {maxEdge, quality} = step;
  const image = await imageResizer.resizeImage({path, maxEdge, quality});
  try {
    return await readDataUri(fileSystem, image.path, 'image/jpeg');
  } finally {
    await removeTemporaryPath(fileSystem, image.path);
  }
}

/** Resolves to the best URI within `maxLength`, or else to the smallest. */
async function fitPhoto(services, path, maxLength) {
  const steps = RESIZE_STEPS.filter(
    step => step.typicalLength <= maxLength || step === RESIZE_STEPS.at(-1),
  );
  let uri;
  for (const step of steps) {
    uri = await resizeToDataUri(services, path, step);
    if (uri.length <= maxLength) {
      break;
    }
  }
  return uri;
}

/** Resolves to null for a photo that cannot be decoded. A full disk still throws. */
async function loadPhoto(services, path, maxLength) {
  try {
    return await fitPhoto(services, path, maxLength);
  } catch (error) {
    const appError = await classifyError(services.fileSystem, error);
    if (appError.code === 'exportDiskFull') {
      throw appError;
    }
    return null;
  }
}

// Every opening's first photo comes first, so that none is left without one.
function listPhotosByPriority(openings) {
  return openings
    .flatMap(({label, photos}) =>
      photos.map((photo, index) => ({photo, label, number: index + 1})),
    )
    .filter(({photo}) => isAvailable(photo.file))
    .sort((first, second) => first.number - second.number);
}

/**
 * Resolves to `{logoUri, photoUris, unreadableFiles, omittedCount}`. `photoUris`
 * maps a photo's id to its URI, and `omittedCount` photos did not fit.
 */
export async function loadImages({company, openings}, job) {
  const {services} = job;
  const logoUri =
    company.logo && (await loadLogo(services.fileSystem, company.logo));
  const candidates = listPhotosByPriority(openings);
  let freeLength =
    MAX_HTML_LENGTH -
    openings.length * TYPICAL_MARKUP_LENGTH_PER_OPENING -
    (logoUri?.length ?? 0);
  const maxPhotoLength =
    freeLength / Math.min(candidates.length, GUARANTEED_PHOTO_COUNT);
  const photoUris = new Map();
  const unreadableFiles = [];

  for (const [index, {photo, label, number}] of candidates.entries()) {
    await job.yieldIfDue();
    const uri = await loadPhoto(services, photo.file.path, maxPhotoLength);
    if (!uri) {
      unreadableFiles.push({
        kind: 'photo',
        label,
        number,
        availability: 'unreadable',
      });
    } else if (uri.length <= freeLength) {
      photoUris.set(photo.id, uri);
      freeLength -= uri.length;
    } else {
      break;
    }
    job.reportProgress((index + 1) / candidates.length);
  }

  const omittedCount =
    candidates.length - photoUris.size - unreadableFiles.length;
  return {logoUri, photoUris, unreadableFiles, omittedCount};
}

/** Returns `images` without its last photos, which total at least `length`. */
export function omitPhotos(images, length) {
  const entries = [...images.photoUris];
  let omittedLength = 0;
  while (omittedLength < length && entries.length > 0) {
    const [, uri] = entries.pop();
    omittedLength += uri.length;
  }
  return {
    ...images,
    photoUris: new Map(entries),
    omittedCount: images.omittedCount + images.photoUris.size - entries.length,
  };
}
