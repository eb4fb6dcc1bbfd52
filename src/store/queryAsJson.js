/**
 * Returns the rows of the SELECT `sql`, whose result has `columns`. SQLite packs
 * them into one JSON text, which is several times faster to hand to JavaScript
 * than a value per cell. json_group_array keeps the subquery's order.
 */
export async function queryAsJson(store, {sql, columns, params}) {
  const [{rowsJson}] = await store.query(
    `SELECT json_group_array(json_array(${columns.join(', ')})) AS rowsJson FROM (${sql})`,
    params,
  );
  // A copy has its final shape at once. Adding 25 keys to {} makes a hash table.
  const emptyRow = Object.fromEntries(columns.map(column => [column, null]));
  return JSON.parse(rowsJson).map(values => {
    const row = {...emptyRow};
    columns.forEach((column, index) => {
      row[column] = values[index];
    });
    return row;
  });
}
