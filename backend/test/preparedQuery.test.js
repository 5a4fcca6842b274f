import { eq, sql } from 'drizzle-orm';
import { selectJsonRow } from '../src/database/jsonRows.js';
import { definePreparedQuery, SINGLE_ROW } from '../src/database/preparedQuery.js';
import { users } from '../src/database/schema/accounts.js';
import { listings } from '../src/database/schema/listings.js';
import { useTestApi } from './support/testApi.js';
import { setScene } from './support/trips.js';

const api = useTestApi();

const selectValue = (db, value) => db.select({ value }).from(SINGLE_ROW);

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

describe('a row selected as JSON', () => {
  beforeAll(() => setScene(api));

  const selectListings = (selectRow, joinCondition) =>
    api.db
      .select({ listing: selectRow(listings), owner: selectRow(users) })
      .from(listings)
      .leftJoin(users, joinCondition);

  test('equals the row of a plain select', async () => {
    const isOwner = eq(users.id, listings.ownerId);
    const [expected] = await selectListings((table) => table, isOwner);
    expect(await selectListings(selectJsonRow, isOwner)).toEqual([expected]);
  });

  test('is null where a left join matches none', async () => {
    const [{ owner }] = await selectListings(selectJsonRow, sql`false`);
    expect(owner).toBeNull();
  });
});
