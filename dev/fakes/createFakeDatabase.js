const BINDABLE_TYPES = ['string', 'number', 'boolean'];
const READ_STATEMENT = /^\s*(SELECT\b|WITH\b|PRAGMA \w+$)/i;
// A journal file and a lock for each statement would go through sql.js's
// emulated file system, which triples a query's time.
const CONNECTION_PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE';

function assertBindable(params, sql) {
  params.forEach((value, index) => {
    if (value !== null && !BINDABLE_TYPES.includes(typeof value)) {
      throw new Error(
        `params[${index}] has the unsupported type ${typeof value} in: ${sql}`,
      );
    }
  });
}

// The native library silently drops everything after the first statement.
function assertSingleStatement(statement, sql) {
  const firstSql = statement.getSQL();
  const remainder = sql.slice(sql.indexOf(firstSql) + firstSql.length);
  if (remainder.trim() !== '') {
    throw new Error(`sql holds more than one statement: ${sql}`);
  }
}

function runStatement(connection, sql, params = []) {
  assertBindable(params, sql);
  const statement = connection.prepare(sql);
  try {
    assertSingleStatement(statement, sql);
    statement.bind(params);
    // getAsObject would decode the column names again for each row.
    const columns = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const values = statement.get();
      rows.push(
        Object.fromEntries(
          columns.map((column, index) => [column, values[index]]),
        ),
      );
    }
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(connection, commands) {
  connection.run('BEGIN');
  try {
    commands.forEach(({sql, params}) => runStatement(connection, sql, params));
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}

/**
 * The `database` service on sql.js, which is SQLite compiled to WebAssembly.
 * `loadSqlJs` resolves the sql.js module and `initialBytes` is a database file.
 */
export function createFakeDatabase({loadSqlJs, disk, initialBytes, onWrite}) {
  let connection = null;
  let openPromise = null;

  async function openConnection() {
    const {Database} = await loadSqlJs();
    // sql.js takes ownership of the array that it is given.
    connection = new Database(initialBytes && new Uint8Array(initialBytes));
    connection.run(CONNECTION_PRAGMAS);
  }

  // On a full disk SQLite itself decides which statements are writes.
  function runOnDisk(operation) {
    if (!connection) {
      throw new Error('The database is not open; await open() first');
    }
    if (!disk.isFull()) {
      return operation();
    }
    connection.run('PRAGMA query_only = ON');
    try {
      return operation();
    } catch (error) {
      const isWrite = error.message.includes('readonly database');
      throw isWrite ? new Error('database or disk is full') : error;
    } finally {
      connection.run('PRAGMA query_only = OFF');
    }
  }

  return {
    open() {
      openPromise ??= openConnection();
      return openPromise;
    },

    async query(sql, params) {
      const rows = runOnDisk(() => runStatement(connection, sql, params));
      if (!READ_STATEMENT.test(sql)) {
        onWrite?.();
      }
      return rows;
    },

    async executeBatch(commands) {
      runOnDisk(() => runTransaction(connection, commands));
      onWrite?.();
    },

    /** Returns the database file, to pass as `initialBytes` after a restart. */
    exportBytes() {
      if (!connection) {
        return initialBytes;
      }
      const bytes = connection.export();
      // export() reopens the connection, which resets its pragmas.
      connection.run(CONNECTION_PRAGMAS);
      return bytes;
    },
  };
}
