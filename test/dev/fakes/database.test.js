import {
  createTestServices,
  restartServices,
} from '../../support/createTestServices';

const INSERT_PARENT = 'INSERT INTO parent (id) VALUES (?)';
const INSERT_ORPHAN = {sql: 'INSERT INTO child (parentId) VALUES (99)'};

let services;
let database;

beforeEach(async () => {
  services = createTestServices();
  database = services.database;
  await database.open();
  await database.executeBatch([
    {sql: 'CREATE TABLE parent (id INTEGER PRIMARY KEY)'},
    {sql: 'CREATE TABLE child (parentId INTEGER REFERENCES parent (id))'},
    {sql: INSERT_PARENT, params: [1]},
  ]);
});

test('rejects a query before open()', async () => {
  await expect(createTestServices().database.query('SELECT 1')).rejects.toThrow(
    'not open',
  );
});

test.each([[undefined], [new Date(0)], [{}]])(
  'rejects the parameter %p',
  async value => {
    await expect(database.query('SELECT ?', [value])).rejects.toThrow(
      'params[0]',
    );
  },
);

test('reads a boolean back as a number', async () => {
  expect(await database.query('SELECT ? AS flag', [true])).toEqual([{flag: 1}]);
});

test('rejects a string with two statements', async () => {
  await expect(database.query('SELECT 1; SELECT 2')).rejects.toThrow(
    'more than one statement',
  );
});

test('accepts a trigger, whose body holds semicolons', async () => {
  const sql = `
    CREATE TRIGGER removal AFTER DELETE ON parent
    BEGIN DELETE FROM child; END;
  `;
  await expect(database.executeBatch([{sql}])).resolves.toBeUndefined();
});

test('rolls back a batch when one command fails', async () => {
  await expect(
    database.executeBatch([{sql: INSERT_PARENT, params: [2]}, INSERT_ORPHAN]),
  ).rejects.toThrow('FOREIGN KEY');

  expect(await database.query('SELECT id FROM parent')).toEqual([{id: 1}]);
});

test('rejects a write on a full disk with the message of SQLite', async () => {
  services.disk.setFull(true);

  await expect(
    database.executeBatch([{sql: INSERT_PARENT, params: [2]}]),
  ).rejects.toThrow('database or disk is full');
});

test('reads on a full disk', async () => {
  services.disk.setFull(true);

  expect(await database.query('SELECT id FROM parent')).toEqual([{id: 1}]);
});

test('enforces foreign keys after an export', async () => {
  database.exportBytes();

  await expect(database.executeBatch([INSERT_ORPHAN])).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('keeps its rows over a restart', async () => {
  const restarted = restartServices(services).database;
  await restarted.open();

  expect(await restarted.query('SELECT id FROM parent')).toEqual([{id: 1}]);
});
