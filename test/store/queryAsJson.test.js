import {queryAsJson} from 'store/queryAsJson';
import {createTestStore} from '../support/createTestStore';

async function selectValues(values, clause = '') {
  const {store} = await createTestStore();
  const rows = await queryAsJson(store, {
    sql: `SELECT column1 AS cell FROM (VALUES ${values.map(() => '(?)')}) ${clause}`,
    columns: ['cell'],
    params: values,
  });
  return rows.map(row => row.cell);
}

test('returns each value unchanged', async () => {
  const values = [null, 0, 1799633422000, '', '12', '[1]', 'A "B" \\ \n\v 🪟'];

  expect(await selectValues(values)).toEqual(values);
});

test('keeps the order of the query', async () => {
  expect(await selectValues([2, 3, 1], 'ORDER BY cell DESC')).toEqual([
    3, 2, 1,
  ]);
});

test('returns an empty array for no rows', async () => {
  expect(await selectValues([1], 'WHERE cell = 2')).toEqual([]);
});
