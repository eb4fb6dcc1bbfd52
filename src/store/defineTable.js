import {queryAsJson} from './queryAsJson';

/**
 * Returns the statements and the row conversion that all tables share.
 * `columns` are copied unchanged, `booleanColumns` are stored as 0 or 1, and
 * `jsonColumns` as JSON text.
 */
export function defineTable({
  name,
  keyColumns = ['id'],
  columns,
  booleanColumns = [],
  jsonColumns = [],
}) {
  const valueColumns = [...columns, ...booleanColumns, ...jsonColumns];
  const allColumns = [...keyColumns, ...valueColumns];
  // INSERT OR REPLACE would delete the row's children through the cascade.
  const upsertSql = `
    INSERT INTO ${name} (${allColumns.join(', ')})
    VALUES (${allColumns.map(() => '?').join(', ')})
    ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET
    ${valueColumns.map(column => `${column} = excluded.${column}`).join(', ')}`;

  function createUpsert(record) {
    const params = [
      ...[...keyColumns, ...columns].map(column => record[column] ?? null),
      ...booleanColumns.map(column => (record[column] ? 1 : 0)),
      ...jsonColumns.map(column => JSON.stringify(record[column])),
    ];
    return {sql: upsertSql, params};
  }

  function createDelete(id) {
    return {
      sql: `DELETE FROM ${name} WHERE ${keyColumns[0]} = ?`,
      params: [id],
    };
  }

  function parseRow(row) {
    const record = {...row};
    for (const column of booleanColumns) {
      record[column] = row[column] === 1;
    }
    for (const column of jsonColumns) {
      record[column] = JSON.parse(row[column]);
    }
    return record;
  }

  /** `clause` follows the table name, and takes its values from `params`. */
  async function selectRecords(store, clause, params) {
    const rows = await queryAsJson(store, {
      sql: `SELECT * FROM ${name} ${clause}`,
      columns: allColumns,
      params,
    });
    return rows.map(parseRow);
  }

  /** Returns the record with the key `id`, or null. */
  async function selectRecord(store, id) {
    const [row] = await store.query(
      `SELECT * FROM ${name} WHERE ${keyColumns[0]} = ?`,
      [id],
    );
    return row ? parseRow(row) : null;
  }

  /** Returns the records whose `column` is one of `values`, in one query. */
  function selectByColumn(store, column, values) {
    return selectRecords(
      store,
      `WHERE ${column} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(values)],
    );
  }

  return {
    createUpsert,
    createDelete,
    parseRow,
    selectRecord,
    selectRecords,
    selectByColumn,
  };
}
