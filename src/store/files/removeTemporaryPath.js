import {removeIfPresent} from './removeIfPresent';

/** Never rejects: `removeOldTemporaryFiles` retries at a later start-up. */
export function removeTemporaryPath(fileSystem, path) {
  return removeIfPresent(fileSystem, path).catch(() => {});
}
