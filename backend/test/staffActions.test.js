import { randomUUID } from 'node:crypto';
import { MAX_MATCHES, MAX_QUEUE_COUNT } from '@towfolk/domain/staff';
import { allPages } from './support/chat.js';
import { recordInspection } from './support/inspections.js';
import { AUSTIN, publishListing } from './support/listings.js';
import { statusesOf, useAgents } from './support/staff.js';
import { pathOf, useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  addPayoutAccount,
  movesOf,
  readTrip,
  requestBody,
  requestedTrip,
  TEST_BANK_ACCOUNTS,
} from './support/trips.js';
import { activeTrip, disputedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const reason = 'We spoke to both of them.';
const pathTo = ({ id }) => `/staff/bookings/${id}`;
const mailText = async ({ email }) => (await api.mailTo(email)).map(({ text }) => text).join();

/** Two agents send the same action at once, and exactly one of them carries it out. */
async function bothTry(path, body) {
  expect(await statusesOf([agent, lead].map((one) => one.post(path, body)))).toEqual([204, 409]);
}

describe('trips', () => {
  test('an agent confirms a pickup for the silent party', async () => {
    const { booking, renter } = await acceptedTrip(api);
    await recordInspection(renter, booking, 'pickup', { confirm: true });
    await agent.post(`${pathTo(booking)}/confirm`, { kind: 'pickup' }).expect(400);
    await bothTry(`${pathTo(booking)}/confirm`, { kind: 'pickup', reason });
    expect((await agent.get(pathTo(booking))).body).toMatchObject({
      status: 'active',
      inspections: { pickup: { staffConfirmedFor: ['owner'] } },
    });
    expect(await agent.audited({ bookingId: booking.id })).toEqual(['handover_confirmed']);
  });

  test.each([
    ['renter', 147_00],
    ['owner', 207_00],
  ])(
    'a trip that never began, cancelled as the %s, refunds what the agent was shown',
    async (party, refundCents) => {
      const { booking } = await acceptedTrip(api);
      api.setClock(booking.startsAt);
      await agent.post(`${pathTo(booking)}/cancel`, { party, reason, refundCents: 1 }).expect(409);
      await bothTry(`${pathTo(booking)}/cancel`, { party, reason, refundCents });
      expect((await movesOf(api, booking)).slice(2)).toEqual([`refund ${refundCents}`]);
      expect(await agent.audited({ bookingId: booking.id })).toEqual(['trip_cancelled']);
    },
  );

  test('a refund goes out once, and never exceeds the charge', async () => {
    const { booking } = await acceptedTrip(api);
    const path = `${pathTo(booking)}/refund`;
    await bothTry(path, { amountCents: 50_00, refundedCents: 0, reason });
    await agent.post(path, { amountCents: 157_01, refundedCents: 50_00, reason }).expect(400);
    await agent.post(path, { amountCents: 157_00, refundedCents: 50_00, reason }).expect(204);
    expect((await movesOf(api, booking)).slice(2).sort()).toEqual(['refund 15700', 'refund 5000']);
  });

  test('a trailer that never came back becomes a dispute, which waits for the renter', async () => {
    const { booking } = await activeTrip(api);
    await agent.post(`${pathTo(booking)}/dispute`, { reason }).expect(409);
    api.setClock(booking.dueAt);
    await bothTry(`${pathTo(booking)}/dispute`, { reason });
    await agent.post(`${pathTo(booking)}/decide`, { damageCents: 3000_00, reason }).expect(409);
    expect(await agent.audited({ bookingId: booking.id })).toEqual(['trip_disputed']);
  });

  test('a dispute shows its evidence, is decided once, and leaves the queue', async () => {
    const { booking, renter } = await disputedTrip(api);
    const queued = async () =>
      (await allPages(agent, '/staff/disputes', { limit: 1 })).map(({ id }) => id);
    expect(await queued()).toContain(booking.id);
    const { claim } = (await agent.get(pathTo(booking)).expect(200)).body;
    await api.guest.get(pathOf(claim.photos[0].url)).expect(200);
    expect((await allPages(agent, `${pathTo(booking)}/messages`)).at(-1).text).toContain(
      'requested',
    );

    await bothTry(`${pathTo(booking)}/decide`, { damageCents: 400_00, refundCents: 10_00, reason });
    expect(await readTrip(renter, booking)).toMatchObject({
      status: 'completed',
      refundCents: 10_00,
    });
    expect(await queued()).not.toContain(booking.id);
    expect(await agent.audited({ bookingId: booking.id })).toEqual([
      'conversation_read',
      'dispute_decided',
    ]);
  });

  test('failed payouts are listed, and each Retry makes one new attempt', async () => {
    const owner = await api.signUp();
    await addPayoutAccount(owner, TEST_BANK_ACCOUNTS.failsAtPayout);
    const { booking } = await activeTrip(api, { owner });
    await activeTrip(api, { owner });
    await api.advanceHours(24);
    const failures = await allPages(agent, '/staff/payments', { limit: 1 });
    const failure = { kind: 'payout', amountCents: 120_00, person: { id: owner.id } };
    expect(failures).toMatchObject([failure, failure]);

    await bothTry(
      `/staff/payments/${failures.find(({ trip }) => trip.id === booking.id).id}/retry`,
    );
    await api.waitForJobs();
    const { operations } = (await agent.get(pathTo(booking))).body;
    expect(operations.slice(2)).toMatchObject([
      { needsAttention: false },
      { needsAttention: true },
    ]);
    expect(await agent.audited({ bookingId: booking.id })).toEqual(['payment_retried']);
  });
});

describe('sanctions', () => {
  const isInSearch = async ({ id }) =>
    (await allPages(api.guest, '/listings', AUSTIN)).some((row) => row.id === id);

  test('a suspension ends requests on both sides, spares paid trips, and can be undone', async () => {
    const paid = await acceptedTrip(api);
    const { owner, listing } = paid;
    const received = await requestedTrip(api, { owner, listing, startDate: '2027-03-01' });
    const made = await requestedTrip(api, { renter: owner });
    const path = `/staff/people/${owner.id}`;
    expect((await agent.get(path)).body).toMatchObject({ openRequests: 2, tripsUnderWay: 1 });

    await bothTry(`${path}/suspend`, { reason: 'Asked for cash.' });
    for (const { booking } of [received, made]) {
      expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'void 20700']);
    }
    expect((await readTrip(owner, paid.booking)).status).toBe('accepted');
    expect(await mailText(owner)).toContain('Asked for cash.');
    expect(await mailText(received.renter)).not.toMatch(/cash|suspend/);
    expect(await isInSearch(listing)).toBe(false);
    await owner.post('/bookings', requestBody(made.listing)).expect(403);

    await bothTry(`${path}/reinstate`, { reason: 'Our mistake.' });
    expect(await isInSearch(listing)).toBe(true);
    await owner.post('/bookings', requestBody(made.listing)).expect(201);
    expect(await agent.audited({ userId: owner.id })).toEqual([
      'account_suspended',
      'account_reinstated',
    ]);
  });

  test('a takedown ends requests and holds until it is undone', async () => {
    const { owner, listing, booking } = await requestedTrip(api);
    const path = `/staff/listings/${listing.id}`;
    await bothTry(`${path}/take-down`, { reason: 'The axle is cracked.' });
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'void 20700']);
    expect(await mailText(owner)).toContain('The axle is cracked.');
    expect((await owner.post(`/listings/${listing.id}/publish`)).ok).toBe(false);
    expect(await isInSearch(listing)).toBe(false);

    await bothTry(`${path}/restore`, { reason: 'Thanks for the repair photos.' });
    await owner.post(`/listings/${listing.id}/publish`).expect(200);
    expect(await isInSearch(listing)).toBe(true);
    expect(await agent.audited({ listingId: listing.id })).toEqual([
      'listing_taken_down',
      'listing_restored',
    ]);
  });

  test.each([
    'people/suspend',
    'listings/take-down',
    'bookings/dispute',
    'reports/close',
    'tickets/close',
    'ids/reject',
    'payments/retry',
  ])('%s of something unknown is a 404', async (route) => {
    await agent.post(`/staff/${route.replace('/', `/${randomUUID()}/`)}`, { reason }).expect(404);
  });
});

describe('look-up', () => {
  const found = async (kind, q) =>
    (await allPages(agent, `/staff/${kind}`, { q })).map(({ id }) => id);
  let jose;

  beforeAll(async () => {
    jose = await api.signUp({
      name: 'José O’Neil',
      email: 'J_Neil@example.com',
      phone: '+17375550188',
    });
  });

  test.each([
    'jose',
    " o'neil,  JOSÉ ",
    'José O.',
    '<j_neil@EXAMPLE.com>',
    '(737) 555-0188',
    '555.0188',
  ])('%p finds the person', async (q) => {
    expect(await found('people', q)).toEqual([jose.id]);
  });

  test.each(['jos%neil', 'jos_', 'jos\\'])('%p is only text', async (q) => {
    expect(await found('people', q)).toEqual([]);
  });

  test.each(['jo', '%%%', 'jos\0', 'x'.repeat(301)])('unusable input %# is refused', async (q) => {
    expect((await agent.get('/staff/people', { q }).expect(400)).body.fields).toHaveProperty('q');
  });

  test('listings are found by title and city, trips by their people, and both by a link', async () => {
    const listing = await publishListing(jose, { title: 'Aluminum tilt deck' });
    const { booking } = await requestedTrip(api, { owner: jose, listing });
    expect(await found('listings', 'austin aluminum')).toEqual([listing.id]);
    expect(await found('listings', `towfolk://trailers/${listing.id}?x=1`)).toEqual([listing.id]);
    expect(await found('bookings', 'neil')).toEqual([booking.id]);
    expect(await found('bookings', 'nobody')).toEqual([]);
    expect(await found('bookings', booking.id.toUpperCase())).toEqual([booking.id]);

    const { id: blankId } = (await jose.post('/listings', {}).expect(201)).body;
    expect((await agent.get(`/staff/listings/${blankId}`).expect(200)).body.title).toBe(
      'Untitled listing',
    );
  });

  test('a search and a queue’s count stop at their limits', async () => {
    await api.database.pool.query(`
      with people as (
        insert into users (name, created_at) select 'Pat Common', now() from generate_series(0, ${MAX_QUEUE_COUNT}) returning id
      )
      insert into id_checks (user_id, front_photo_id, selfie_photo_id, submitted_at) select id, id, id, now() from people`);
    expect(new Set(await found('people', 'common')).size).toBe(MAX_MATCHES);
    expect((await agent.get('/staff/queues')).body.ids.count).toBe(MAX_QUEUE_COUNT);
  });
});
