import {createSettingsChangeSet} from '../settings/commands';

// The tables of this directory that no screen shows are written with single
// statements. writeChanges would make every open screen rerun its query.

export async function getSyncState(store) {
  const [state] = await store.query('SELECT * FROM syncState');
  return state;
}

/** `format` is the record format that the app could read up to `cursor`. */
export function saveCursor(store, cursor, format) {
  return store.query('UPDATE syncState SET cursor = ?, cursorFormat = ?', [
    cursor,
    format,
  ]);
}

export function saveSyncTime(store, time) {
  return store.query('UPDATE syncState SET lastSyncedAt = ?', [time]);
}

const MARK_ALL_PENDING = {
  sql: 'UPDATE recordVersions SET isPending = 1 WHERE NOT isPending',
};

/** Makes `accountId` the account to sync with, starting from nothing. */
export function adoptAccount(store, accountId) {
  return store.writeChanges(() => ({
    statements: [
      MARK_ALL_PENDING,
      {sql: 'DELETE FROM incomingRecords'},
      {sql: 'DELETE FROM skippedRecords'},
      {
        sql: 'UPDATE syncState SET accountId = ?, cursor = NULL, lastSyncedAt = NULL',
        params: [accountId],
      },
    ],
  }));
}

/** Turning sync on uploads whatever iCloud lacks, as after its data was erased. */
export function setSyncEnabled(store, isEnabled) {
  return store.writeChanges(async () => {
    const {statements} = await createSettingsChangeSet(store, {
      icloud: isEnabled,
    });
    return {
      statements: isEnabled ? [...statements, MARK_ALL_PENDING] : statements,
    };
  });
}
