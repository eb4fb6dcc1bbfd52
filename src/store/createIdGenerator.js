import {createNameBasedId} from 'domain/createNameBasedId';

/**
 * Resolves to a synchronous UUID generator. Hermes has no `crypto`, so the
 * randomness is one 128-bit seed from SQLite, hashed with a counter.
 */
export async function createIdGenerator(database) {
  const [{seed}] = await database.query('SELECT hex(randomblob(16)) AS seed');
  let idCount = 0;
  return function createId() {
    idCount += 1;
    return createNameBasedId(`${seed}/${idCount}`);
  };
}
