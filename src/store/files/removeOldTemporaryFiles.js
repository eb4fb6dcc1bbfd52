import {removeTemporaryPath} from './removeTemporaryPath';

// A newer entry may belong to an operation that is still running.
const MIN_AGE_MS = 60 * 60 * 1000;
const TEMPORARY_FILE_NAMES = [
  // The image picker and the resizer.
  /\.(jpe?g|png|gif|webp|hei[cf])$/i,
  // The PDF renderer. Android appends a random number to the name.
  /report-[\d-]+\.pdf$/,
  /^sync-(download|recovery)/,
];

// The system and other libraries keep their own caches in these directories.
async function isTemporaryEntry(fileSystem, {name, path, isDirectory}) {
  if (!isDirectory) {
    return TEMPORARY_FILE_NAMES.some(pattern => pattern.test(name));
  }
  // iOS puts each picked document in "<bundle id>-Inbox" until it is copied.
  return name.endsWith('-Inbox') || fileSystem.hasPath(`${path}/document`);
}

async function cleanDirectory({fileSystem, clock}, directory) {
  for (const entry of await fileSystem.listDirectory(directory)) {
    const isOld = clock.getTime() - entry.modifiedAt >= MIN_AGE_MS;
    if (isOld && (await isTemporaryEntry(fileSystem, entry))) {
      await removeTemporaryPath(fileSystem, entry.path);
    }
  }
}

/** Removes what a crash left of the app's temporary files. Never rejects. */
export async function removeOldTemporaryFiles(services) {
  const {cacheDirectory, temporaryDirectory} = services.fileSystem;
  const directories = [...new Set([cacheDirectory, temporaryDirectory])];
  await Promise.allSettled(
    directories.map(directory => cleanDirectory(services, directory)),
  );
}
