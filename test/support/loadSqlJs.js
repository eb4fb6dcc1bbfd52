import initSqlJs from 'sql.js';

/**
 * Resolves sql.js with connections that write no journal file and keep their
 * lock, because each call to its emulated file system is slow.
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
