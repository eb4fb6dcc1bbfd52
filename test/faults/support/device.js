import {createNameBasedId} from 'domain/createNameBasedId';
import {removeOldExports} from 'exports/removeOldExports';
import {getParentDirectory} from 'store/files/paths';
import {removeOldTemporaryFiles} from 'store/files/removeOldTemporaryFiles';
import {openStore} from 'store/openStore';
import {
  createTestServices,
  restartServices,
} from '../../support/createTestServices';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the device's database and files, for restoreSnapshot. */
export function takeSnapshot({database, fileSystem, clock}) {
  return {
    databaseBytes: database.exportBytes(),
    time: clock.getTime(),
    files: fileSystem
      .listFilePaths(fileSystem.documentsDirectory)
      .map(path => [path, fileSystem.readBytes(path)]),
  };
}

/** Resolves to the services of a new device that holds the snapshot's data. */
export async function restoreSnapshot({databaseBytes, time, files}, options) {
  const services = createTestServices({databaseBytes, ...options});
  services.clock.setTime(time);
  for (const [path, bytes] of files) {
    await services.fileSystem.makeDirectory(getParentDirectory(path));
    await services.fileSystem.writeBytes(path, bytes);
  }
  return services;
}

/** Makes `store` create the same ids again, so that two runs can be compared. */
export function resetIds(store) {
  let idCount = 0;
  store.createId = () => createNameBasedId(String(idCount++));
}

/** Restarts the app with the clean-up that it runs once temporary files are old. */
export async function restartDevice(previousServices) {
  const services = restartServices(previousServices);
  const store = await openStore(services);
  services.clock.advanceTime(DAY_MS);
  await removeOldExports(services);
  await removeOldTemporaryFiles(services);
  services.clock.advanceTime(-DAY_MS);
  return {store, services};
}
