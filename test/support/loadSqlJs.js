import initSqlJs from 'sql.js';

/**
 * Resolves sql.js with connections that write no journal file and keep their
 * lock. Both go through an emulated file system, which triples a query's time.
 */
export async function loadSqlJs() {
  const {Database} = await initSqlJs();

  class ExclusiveDatabase extends Database {
    constructor(bytes) {
      super(bytes);
      this.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
    }
  }

  return {Database: ExclusiveDatabase};
}
