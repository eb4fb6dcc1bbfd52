import {createRandomId} from './createRandomId';

/**
 * Resolves to the id of this installation. iOS leaves the cache directory out
 * of backups, so a device that is restored from one gets an id of its own.
 */
export async function loadInstallationId(fileSystem) {
  const path = `${fileSystem.cacheDirectory}/installation-id`;
  const storedId =
    (await fileSystem.hasPath(path)) &&
    (await fileSystem.readFile(path, 'utf8'));
  if (storedId) {
    return storedId;
  }
  const installationId = createRandomId();
  await fileSystem.writeFile(path, installationId, 'utf8');
  return installationId;
}
