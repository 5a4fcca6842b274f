import { sql } from 'drizzle-orm';
import { definePreparedQuery } from '../src/database/preparedQuery.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();

const selectValue = (db, value) => db.select({ value }).from(sql`(select) as single_row`);

test('a missing value selects another variant of the query', async () => {
  const querySum = definePreparedQuery(
    (db, { left, right = 0 }) => selectValue(db, sql`${left}::int + ${right}::int`),
    'sum',
  );
  expect(await querySum(api.db, { left: 1, right: null })).toEqual([{ value: 1 }]);
  expect(await querySum(api.db, { left: 2, right: 3 })).toEqual([{ value: 5 }]);
  expect(await querySum(api.db, { left: 4 })).toEqual([{ value: 4 }]);
});

test('each of several concurrent transactions runs the query on its own connection', async () => {
  const queryProcessId = definePreparedQuery((db) => selectValue(db, sql`pg_backend_pid()`));
  const assertOwnConnection = async (tx) =>
    expect(await queryProcessId(tx, {})).toEqual([{ value: tx.client.processID }]);
  await queryProcessId(api.db, {});
  await Promise.all(
    Array.from({ length: 20 }, () => api.database.transaction(assertOwnConnection)),
  );
});
