import {open as openConnection} from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'mullion.sqlite';

// The library throws on `undefined`, and silently skips a batch command whose
// `params` is an empty array.
function convertParams(params = []) {
  return params.length > 0 ? params.map(value => value ?? null) : undefined;
}

export function createDatabase() {
  let connection = null;

  return {
    async open() {
      // Opening the same name twice throws, so a retry reuses the connection.
      connection ??= openConnection({name: DATABASE_NAME});
      await connection.executeAsync('PRAGMA foreign_keys = ON');
      // Before Android 13, SQLite finds no directory for temporary files, so a
      // large sort or cascading delete fails with "disk I/O error".
      await connection.executeAsync('PRAGMA temp_store = MEMORY');
    },

    async query(sql, params) {
      const result = await connection.executeAsync(sql, convertParams(params));
      return result.rows._array;
    },

    // The library's transaction() is avoided: it hides a disk-full error and
    // does not roll back a failed COMMIT.
    async executeBatch(statements) {
      // The library rejects an empty batch.
      if (statements.length === 0) {
        return;
      }
      await connection.executeBatchAsync(
        statements.map(({sql, params}) => ({
          query: sql,
          params: convertParams(params),
        })),
      );
    },
  };
}
