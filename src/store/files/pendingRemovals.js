import {resolvePath} from './paths';
import {removeIfPresent} from './removeIfPresent';

// A file that no row refers to is listed in pendingFileRemovals until it is
// gone, so that the next start-up finishes what a crash interrupted.

export function createScheduleStatement(paths) {
  return {
    sql: 'INSERT OR IGNORE INTO pendingFileRemovals SELECT value FROM json_each(?)',
    params: [JSON.stringify(paths)],
  };
}

export function createUnscheduleStatement(paths) {
  return {
    sql: 'DELETE FROM pendingFileRemovals WHERE path IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(paths)],
  };
}

/** Removes the scheduled files `paths`. Never rejects. */
export async function removeScheduledFiles({database, fileSystem}, paths) {
  const removedPaths = [];
  for (const path of paths) {
    try {
      await removeIfPresent(fileSystem, resolvePath(fileSystem, path));
      removedPaths.push(path);
    } catch {
      // The path stays scheduled, and the next start-up retries it.
    }
  }
  if (removedPaths.length > 0) {
    await database
      .executeBatch([createUnscheduleStatement(removedPaths)])
      .catch(() => {});
  }
}

export async function listScheduledFiles(database) {
  const rows = await database.query('SELECT path FROM pendingFileRemovals');
  return rows.map(row => row.path);
}

/**
 * Removes those of `paths` that are still scheduled. A write can reject after
 * its commit, as when a subscriber throws, and its files must then stay.
 */
export async function removeUncommittedFiles(services, paths) {
  const scheduledPaths = new Set(
    await listScheduledFiles(services.database).catch(() => []),
  );
  await removeScheduledFiles(
    services,
    paths.filter(path => scheduledPaths.has(path)),
  );
}
