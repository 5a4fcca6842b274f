import { sql } from 'drizzle-orm';
import { allPages, startConversation } from './support/chat.js';
import { recordInspection } from './support/inspections.js';
import { draftListing, publishListing } from './support/listings.js';
import { readStatement } from './support/statements.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  addPayoutAccount,
  requestedTrip,
  setScene,
  TEST_BANK_ACCOUNTS,
} from './support/trips.js';
import { activeTrip, completedTrip, damageReport, returnedTrip } from './support/tripStates.js';

const api = useTestApi();

const read = async (owner, path, query) => (await owner.get(path, query).expect(200)).body;
// One to a page, so that every cursor is used.
const listed = (owner, path, query) => allPages(owner, path, { ...query, limit: 1 });
const tasksOf = async (owner) => (await listed(owner, '/host/attention')).map(({ kind }) => kind);
const stay = (startDate, endDate) => ({
  startDate: `2027-${startDate}`,
  endDate: `2027-${endDate}`,
});

test('someone is a host from their first draft, and is asked for a payout account once live', async () => {
  const owner = await api.signUp();
  expect(await read(owner, '/host/summary')).toMatchObject({
    isHost: false,
    earnedCents: 0,
    payoutMonths: null,
  });
  await draftListing(owner);
  expect([(await read(owner, '/host/summary')).isHost, await tasksOf(owner)]).toEqual([true, []]);
  await publishListing(owner);
  expect(await tasksOf(owner)).toEqual(['payout_account']);
  await addPayoutAccount(owner);
  expect(await tasksOf(owner)).toEqual([]);
});

test('what needs the host comes most urgent first', async () => {
  const { booking: _reviewable, ...scene } = await completedTrip(api, stay('01-06', '01-07'));
  await activeTrip(api, { ...scene, ...stay('01-10', '01-11') });
  const another = async () => ({ ...scene, listing: await publishListing(scene.owner) });
  const claimed = await returnedTrip(api, { ...(await another()), ...stay('01-10', '01-11') });
  await scene.renter
    .post(`/bookings/${claimed.booking.id}/claim`, await damageReport(scene.renter))
    .expect(201);
  await returnedTrip(api, { ...(await another()), ...stay('01-11', '01-12') });
  await api.advanceHours(1);
  await requestedTrip(api, { ...scene, ...stay('01-20', '01-21') });
  const available = await another();
  await acceptedTrip(api, { ...available, ...stay('01-13', '01-14') });
  await acceptedTrip(api, { ...available, ...stay('01-12', '01-13') });
  const inspected = await acceptedTrip(api, { ...(await another()), ...stay('01-12', '01-13') });
  await recordInspection(scene.renter, inspected.booking, 'pickup', { confirm: true });
  await (await startConversation(api, scene)).renter.say('Running late!');

  expect(await tasksOf(scene.owner)).toEqual([
    'overdue',
    'confirm_pickup',
    'pickup',
    'claim',
    'request',
    'message',
    'damage_window',
    'review',
  ]);
});

test('an unread thread previews the renter’s last message, not a later event line', async () => {
  const scene = await setScene(api);
  await (await startConversation(api, scene)).renter.say('Is there a spare?');
  await acceptedTrip(api, scene);
  expect(await listed(scene.owner, '/host/attention')).toMatchObject([
    { kind: 'message', preview: 'Is there a spare?' },
  ]);
});

test('the summary reports failed payouts until the account is corrected', async () => {
  const owner = await api.signUp();
  await addPayoutAccount(owner, TEST_BANK_ACCOUNTS.failsAtPayout);
  await activeTrip(api, { owner });
  await api.advanceHours(24);
  expect((await read(owner, '/host/summary')).payoutFailure).toEqual({
    amountCents: 120_00,
    reason: 'The bank says that this account is closed.',
  });
  await addPayoutAccount(owner);
  await api.waitForJobs();
  expect((await read(owner, '/host/summary')).payoutFailure).toBeNull();
});

test('requests come closest to expiry first, and go when their time is up', async () => {
  const scene = await setScene(api);
  const later = await requestedTrip(api, scene);
  const today = await requestedTrip(api, { ...scene, ...stay('01-05', '01-06') });
  expect((await listed(scene.owner, '/host/requests')).map(({ id }) => id)).toEqual([
    today.booking.id,
    later.booking.id,
  ]);
  expect(await read(scene.renter, '/host/requests/count')).toEqual({ count: 0 });
  api.setClock(today.booking.respondBy);
  expect(await read(scene.owner, '/host/requests/count')).toEqual({ count: 1 });
});

test('the agenda, the calendar and the listing show the same trips', async () => {
  const { booking, ...scene } = await activeTrip(api, stay('01-06', '01-09'));
  await api.advanceHours(24);
  await acceptedTrip(api, { ...scene, ...stay('01-10', '01-10') });
  await requestedTrip(api, { ...scene, ...stay('01-11', '01-12') });
  await scene.owner.post(`/listings/${scene.listing.id}/blocked-dates`, {
    block: ['2027-01-13', '2027-01-14'],
  });

  const agenda = await listed(scene.owner, '/host/agenda');
  expect(agenda.map(({ kind, day }) => `${kind} ${day}`)).toEqual([
    'return 2027-01-09',
    'pickup 2027-01-10',
    'return 2027-01-10',
  ]);
  expect(await listed(scene.owner, '/host/calendar', { firstDay: '2027-01-07' })).toMatchObject([
    {
      blockedDays: ['2027-01-13'],
      trips: [
        { status: 'active', renterName: 'Sam R.' },
        { status: 'accepted' },
        { status: 'requested' },
      ],
    },
  ]);
  expect(await listed(scene.owner, '/host/listings')).toMatchObject([
    { earnedCents: 120_00, bookedDays: 2, nextTrip: { id: booking.id } },
  ]);
});

test('the summary counts today’s handovers and the trailers that are out', async () => {
  const { booking, ...scene } = await activeTrip(api, stay('01-07', '01-09'));
  await acceptedTrip(api, { ...scene, ...stay('01-09', '01-10') });
  api.setClock(booking.dueAt);
  const { todayCounts } = await read(scene.owner, '/host/summary');
  expect(todayCounts).toEqual({ pickupCount: 1, returnCount: 1, outCount: 1 });
});

test('a payout at 11:30 PM on Jan 31 in the listing’s zone counts in January', async () => {
  const { owner } = await setScene(api);
  const listing = await publishListing(owner, { handoverTime: '23:30' });
  await activeTrip(api, { owner, listing, ...stay('01-30', '02-02') });
  await api.advanceHours(24);
  expect(api.clock.now().toISOString()).toBe('2027-02-01T05:30:00.000Z');
  await acceptedTrip(api, { owner, listing, ...stay('04-10', '04-11') });

  expect(await read(owner, '/host/summary')).toMatchObject({
    today: '2027-01-31',
    earnedCents: 120_00,
    onTheWayCents: 40_00,
  });
  expect(await listed(owner, '/payouts/months')).toMatchObject([
    { month: '2027-04', paidCents: 0, unpaidCents: 40_00, payoutCount: 1 },
    { month: '2027-01', paidCents: 120_00, unpaidCents: 0, payoutCount: 1 },
  ]);
  expect(await listed(owner, '/payouts', { from: '2027-01', to: '2027-01' })).toMatchObject([
    { status: 'paid', trip: { title: listing.title } },
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['<b>x</b>, "big" 2″', '<b>x</b>, "big" 2″'],
])('the title %s stays text in the statement', async (title, cell) => {
  const { owner } = await setScene(api);
  await acceptedTrip(api, { owner, listing: await publishListing(owner, { title }) });
  expect(await readStatement(owner, 2027)).toMatchObject([
    { Trailer: cell, Status: 'Pending', 'Unpaid (USD)': '120.00' },
  ]);
  expect(await readStatement(owner, 2026)).toEqual([]);
});

/** Copies rows `count` times, with `changes` (SQL by column, seeing the copy's number as n). */
async function copyRows(table, where, count, changes) {
  const { rows } = await api.db.execute(sql`select column_name from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`);
  const names = rows.map((row) => row.column_name);
  await api.db.execute(sql`insert into ${sql.raw(`${table} (${names})`)}
    select ${sql.raw(String(names.map((name) => changes[name] ?? name)))}
    from ${sql.raw(table)}, generate_series(1, ${count}::int) n where ${where}`);
}

test('each tab makes no more queries for 200 trailers and 20,000 trips than for one', async () => {
  const { booking: done, ...scene } = await completedTrip(api, stay('01-06', '01-07'));
  const { booking: accepted } = await acceptedTrip(api, { ...scene, ...stay('01-12', '01-13') });
  const { booking: requested } = await requestedTrip(api, { ...scene, ...stay('01-14', '01-15') });
  const paths = [
    ...[
      'summary',
      'attention',
      'listings',
      'requests',
      'agenda',
      'calendar?firstDay=2027-01-09',
    ].map((path) => `/host/${path}`),
    ...['', '/months', '/trailers'].map((path) => `/payouts${path}`),
  ];
  async function countQueries() {
    await api.waitForJobs();
    const queries = jest.spyOn(api.database.pool, 'query');
    const counts = {};
    for (const path of paths) {
      queries.mockClear();
      await read(scene.owner, path);
      counts[path] = queries.mock.calls.filter(([query]) => query.text).length;
    }
    queries.mockRestore();
    return counts;
  }
  const forOne = await countQueries();

  const nth = (name, n = 'n') =>
    `overlay(overlay(md5('${name}' || ${n}) placing '4' from 13) placing '8' from 17)::uuid`;
  const listing_id = nth('listing', 'n % 200 + 1');
  await copyRows('listings', sql`id = ${scene.listing.id}`, 200, { id: nth('listing') });
  for (const [{ id }, count] of [
    [done, 19_600],
    [accepted, 200],
    [requested, 200],
  ]) {
    await copyRows('charges', sql`booking_id = ${id}`, count, {
      id: nth(id),
      booking_id: nth(id),
      subject_id: nth(id),
    });
    await copyRows('bookings', sql`id = ${id}`, count, {
      id: nth(id),
      listing_id,
      charge_id: nth(id),
      review_by: 'null',
      remind_at: 'null',
    });
    await copyRows('payouts', sql`booking_id = ${id}`, count, {
      id: 'gen_random_uuid()',
      booking_id: nth(id),
      listing_id,
      counts_on: 'counts_on - n / 50',
    });
  }

  expect((await read(scene.owner, '/payouts/total')).payoutCount).toBe(19_802);
  expect(Math.min(...Object.values(forOne))).toBeGreaterThan(1);
  const queryCounts = await countQueries();
  expect(paths.filter((path) => queryCounts[path] > forOne[path])).toEqual([]);
});
