import {removeTemporaryPath} from 'store/files/removeTemporaryPath';
import {getExportDirectory, parseJobStartTime} from './exportDirectory';

// The receiving app may read a shared file late, for example from an outbox.
const RETENTION_MS = 60 * 60 * 1000;

/** Removes the exports of earlier launches that are older than RETENTION_MS. */
export async function removeOldExports({fileSystem, clock}) {
  const exportDirectory = getExportDirectory(fileSystem);
  if (!(await fileSystem.hasPath(exportDirectory))) {
    return;
  }
  const entries = await fileSystem.listDirectory(exportDirectory);
  for (const {name, path} of entries) {
    // The age is negative after the clock has been set back.
    const ageMs = clock.getTime() - parseJobStartTime(name);
    const isRecent = Math.abs(ageMs) < RETENTION_MS;
    if (!isRecent) {
      await removeTemporaryPath(fileSystem, path);
    }
  }
}
