import pLimit from 'p-limit';
import {createIdGenerator} from './createIdGenerator';
import {
  createScheduleStatement,
  createUnscheduleStatement,
  listScheduledFiles,
  removeScheduledFiles,
  removeUncommittedFiles,
} from './files/pendingRemovals';
import {runMigrations} from './migrations/runMigrations';
import {createChangeStatements} from './records/createChangeStatements';

/** Opens and migrates the database, and resolves to the store. */
export async function openStore(services) {
  const {database, fileSystem, clock} = services;
  await database.open();
  await runMigrations(database);
  await removeScheduledFiles(services, await listScheduledFiles(database));
  const [device] = await database.query('SELECT id FROM device');

  const runExclusively = pLimit(1);
  const subscribers = new Set();

  async function commitChangeSet({
    changes = [],
    statements = [],
    addedFiles = [],
    removedFiles = [],
  }) {
    const batch = [
      ...(await createChangeStatements(store, changes)),
      ...statements,
    ];
    if (addedFiles.length > 0) {
      batch.push(createUnscheduleStatement(addedFiles));
    }
    if (removedFiles.length > 0) {
      batch.push(createScheduleStatement(removedFiles));
    }
    if (batch.length === 0) {
      return;
    }
    await database.executeBatch(batch);
    const hasStatements = statements.length > 0;
    subscribers.forEach(subscriber => subscriber(changes, {hasStatements}));
    await removeScheduledFiles(services, removedFiles);
  }

  const store = {
    fileSystem,
    clock,
    deviceId: device.id,
    createId: await createIdGenerator(database),
    query: (sql, params) => database.query(sql, params),

    /**
     * The only write path. `getChangeSet` may read, with no other write in
     * between, and returns `{changes, statements, addedFiles, removedFiles,
     * result}`, each optional. The set is committed in one transaction, the
     * subscribers are notified, and the promise resolves to `result`.
     */
    writeChanges: getChangeSet =>
      runExclusively(async () => {
        const changeSet = await getChangeSet();
        await commitChangeSet(changeSet);
        return changeSet.result;
      }),

    /** Runs `read` with no write in between its queries. */
    readConsistently: read => runExclusively(read),

    /** Removes those of `paths` whose rows were never committed. Never rejects. */
    discardFiles: paths =>
      runExclusively(() => removeUncommittedFiles(services, paths)),

    /**
     * Calls `subscriber(changes, {hasStatements})` after each write, and returns
     * the function that unsubscribes.
     */
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };
  return store;
}
