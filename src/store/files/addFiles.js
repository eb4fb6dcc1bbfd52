import {getParentDirectory, resolvePath} from './paths';
import {createScheduleStatement} from './pendingRemovals';

/**
 * Adds files and the rows that refer to them, all or nothing. `writeFiles`
 * creates the files at the relative `paths`; `getChangeSet` then receives its
 * result and returns the change set, as for `store.writeChanges`.
 */
export async function addFiles(store, {paths, writeFiles, getChangeSet}) {
  const {fileSystem} = store;
  // Scheduled for removal first, so that a crash leaves no orphaned file.
  await store.writeChanges(() => ({
    statements: [createScheduleStatement(paths)],
  }));
  try {
    for (const directory of new Set(paths.map(getParentDirectory))) {
      await fileSystem.makeDirectory(resolvePath(fileSystem, directory));
    }
    const writeResult = await writeFiles();
    return await store.writeChanges(async () => ({
      ...(await getChangeSet(writeResult)),
      addedFiles: paths,
    }));
  } catch (error) {
    await store.discardFiles(paths);
    throw error;
  }
}
