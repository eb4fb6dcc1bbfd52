import {addFiles} from '../files/addFiles';
import {resolvePath} from '../files/paths';
import {removeTemporaryPath} from '../files/removeTemporaryPath';
import {resizeImage} from '../files/resizeImage';
import {createSettingsChangeSet, updateSettings} from './commands';

// PNG, because JPEG turns a transparent background black.
const LOGO_OPTIONS = {maxEdge: 600, quality: 100, format: 'png'};

/**
 * Converts the picker's file at `sourcePath`, and removes it. Resolves to the
 * path of a temporary logo, which the caller removes.
 */
export async function createTemporaryLogo(services, sourcePath) {
  try {
    const logo = await resizeImage(services, {
      path: sourcePath,
      ...LOGO_OPTIONS,
    });
    return logo.path;
  } finally {
    await removeTemporaryPath(services.fileSystem, sourcePath);
  }
}

/**
 * Stores the profile's fields in one transaction. `temporaryLogoPath`, if set,
 * replaces the logo; otherwise a `logoPath` of null removes it.
 */
export function saveCompanyProfile(store, {temporaryLogoPath, ...values}) {
  if (!temporaryLogoPath) {
    return updateSettings(store, values);
  }
  const {fileSystem} = store;
  // A new name each time, because image caches are keyed by path.
  const logoPath = `company/${store.createId()}.png`;
  return addFiles(store, {
    paths: [logoPath],
    // A copy, so that the form can retry after a failed write.
    writeFiles: () =>
      fileSystem.copyFile(temporaryLogoPath, resolvePath(fileSystem, logoPath)),
    getChangeSet: () => createSettingsChangeSet(store, {...values, logoPath}),
  });
}
