import {removeIfPresent} from './removeIfPresent';

/** Never rejects: the clean-up of a later start-up retries. */
export function removeTemporaryPath(fileSystem, path) {
  return removeIfPresent(fileSystem, path).catch(() => {});
}
