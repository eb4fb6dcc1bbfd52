import {open} from 'react-native-nitro-sqlite';

import {createDatabase} from 'services/database';

jest.mock('react-native-nitro-sqlite', () => ({open: jest.fn()}));

const connection = {executeAsync: jest.fn(), executeBatchAsync: jest.fn()};

async function openDatabase() {
  const database = createDatabase();
  await database.open();
  return database;
}

beforeEach(() => {
  open.mockReset().mockReturnValue(connection);
  connection.executeAsync.mockReset().mockResolvedValue({rows: {_array: []}});
  connection.executeBatchAsync.mockReset().mockResolvedValue({rowsAffected: 1});
});

test('enables foreign keys before any other statement', async () => {
  await openDatabase();

  expect(connection.executeAsync).toHaveBeenNthCalledWith(
    1,
    'PRAGMA foreign_keys = ON',
  );
});

test('keeps temporary data in memory', async () => {
  await openDatabase();

  expect(connection.executeAsync).toHaveBeenCalledWith(
    'PRAGMA temp_store = MEMORY',
  );
});

test('opens one connection when open is called twice', async () => {
  const database = await openDatabase();
  await database.open();

  expect(open).toHaveBeenCalledTimes(1);
});

test('opens on a retry after a failure', async () => {
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const database = createDatabase();

  await expect(database.open()).rejects.toThrow('unable to open');
  await expect(database.open()).resolves.toBeUndefined();
});

test('resolves a query with its rows', async () => {
  const database = await openDatabase();
  connection.executeAsync.mockResolvedValue({
    rows: {_array: [{id: 'a'}], length: 1},
    rowsAffected: 7,
  });

  expect(await database.query('SELECT id FROM project')).toEqual([{id: 'a'}]);
});

test('binds undefined as null and keeps other falsy parameters', async () => {
  const database = await openDatabase();
  await database.query('SELECT ?, ?, ?, ?', [undefined, 0, '', false]);

  const [, params] = connection.executeAsync.mock.lastCall;
  expect(params).toStrictEqual([null, 0, '', false]);
});

test('passes the statements of a batch in one call', async () => {
  const database = await openDatabase();
  await database.executeBatch([
    {sql: 'DELETE FROM photo WHERE id = ?', params: ['a']},
    {sql: 'UPDATE opening SET room = ?', params: [undefined]},
  ]);

  expect(connection.executeBatchAsync).toHaveBeenCalledWith([
    {query: 'DELETE FROM photo WHERE id = ?', params: ['a']},
    {query: 'UPDATE opening SET room = ?', params: [null]},
  ]);
});

test('omits an empty parameter list, which would skip the statement', async () => {
  const database = await openDatabase();
  await database.executeBatch([{sql: 'DELETE FROM photo', params: []}]);

  expect(connection.executeBatchAsync).toHaveBeenCalledWith([
    {query: 'DELETE FROM photo'},
  ]);
});

test('does not pass an empty batch to the library', async () => {
  const database = await openDatabase();
  await database.executeBatch([]);

  expect(connection.executeBatchAsync).not.toHaveBeenCalled();
});

test('rejects a batch with the disk-full message of SQLite', async () => {
  const database = await openDatabase();
  connection.executeBatchAsync.mockRejectedValue(
    new Error(
      '[NativeNitroSQLiteException][SqlExecutionError] database or disk is full',
    ),
  );

  await expect(
    database.executeBatch([{sql: 'DELETE FROM photo'}]),
  ).rejects.toThrow('database or disk is full');
});
