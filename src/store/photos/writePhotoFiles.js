import {resolvePath} from '../files/paths';
import {removeTemporaryPath} from '../files/removeTemporaryPath';
import {resizeImage} from '../files/resizeImage';

const PHOTO_OPTIONS = {maxEdge: 2048, quality: 80};
// Fills a tile of the strip on a display with three pixels a point.
const THUMBNAIL_OPTIONS = {maxEdge: 320, quality: 70};

async function writeResizedImage(services, options, relativePath) {
  const {fileSystem} = services;
  const {path, width, height} = await resizeImage(services, options);
  try {
    await fileSystem.moveFile(path, resolvePath(fileSystem, relativePath));
  } finally {
    await removeTemporaryPath(fileSystem, path);
  }
  return {width, height};
}

/** Creates the thumbnail of the stored photo at the relative `filePath`. */
export async function writeThumbnail(services, {filePath, thumbnailPath}) {
  const path = resolvePath(services.fileSystem, filePath);
  await writeResizedImage(
    services,
    {path, ...THUMBNAIL_OPTIONS},
    thumbnailPath,
  );
}

/**
 * Creates the photo and its thumbnail at the relative `paths` from the image at
 * the absolute `sourcePath`, which stays. Resolves to the photo's pixel size.
 */
export async function writePhotoFiles(services, sourcePath, paths) {
  const size = await writeResizedImage(
    services,
    {path: sourcePath, ...PHOTO_OPTIONS},
    paths.filePath,
  );
  await writeThumbnail(services, paths);
  return size;
}
