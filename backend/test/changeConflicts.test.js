import { addDays, addHours } from '@towfolk/domain/dates';
import {
  answerChange,
  buildExtension,
  buildMove,
  createTripWithChange,
  proposeChange,
  sendChange,
} from './support/changes.js';
import { interceptNextCall } from './support/gatewayFaults.js';
import { handOver } from './support/inspections.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, acceptTrip, movesOf, readTrip, requestedTrip } from './support/trips.js';
import { applyEvent } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);
afterEach(() => jest.restoreAllMocks());
afterEach(() => expectConsistentLedger(api));

const readChange = async ({ owner, booking }) => (await readTrip(owner, booking)).changes.at(-1);

/** Another renter's request that starts on the trip's return day. */
const requestNextTrip = ({ owner, listing, booking }) =>
  requestedTrip(api, { owner, listing, startDate: booking.endDate });

const cancelTrip = ({ renter, booking }) =>
  renter.post(`/bookings/${booking.id}/cancel`).expect(200);

/** Accepts the change, and runs `action` between the gateway's capture and its reply. */
async function acceptAround(trip, action) {
  let actionResult;
  interceptNextCall(api, 'capture', async (execute) => {
    const outcome = await execute();
    actionResult = await action();
    return outcome;
  });
  const acceptance = await answerChange(trip, 'accept');
  return { acceptance, actionResult };
}

describe('an open extension', () => {
  test.each([
    ['a cancellation', 'trip_ended', cancelTrip],
    [
      'the return',
      'trip_ended',
      (trip) => handOver(trip, 'pickup').then(() => handOver(trip, 'return')),
    ],
    [
      'a reported loss',
      'listing_unavailable',
      (trip) =>
        handOver(trip, 'pickup').then(() => applyEvent(api, trip.booking, 'reportLoss', 'staff')),
    ],
    [
      'a suspension',
      'account_unavailable',
      ({ renter }) =>
        agent.post(`/staff/people/${renter.id}/suspend`, { reason: 'A stolen card.' }),
    ],
    [
      'an overlapping request’s acceptance',
      'dates_taken',
      async (trip) => acceptTrip(trip.owner, (await requestNextTrip(trip)).booking),
    ],
    [
      'an overlapping instant booking',
      'dates_taken',
      (trip) =>
        trip.owner
          .patch(`/listings/${trip.listing.id}`, { instantBook: true })
          .then(() => requestNextTrip(trip)),
    ],
  ])('is ended and voided by %s', async (_name, cause, action) => {
    const trip = await createTripWithChange(api);
    await action(trip);
    expect(await readChange(trip)).toMatchObject({ cause });
    expect(await movesOf(api, trip.booking)).toContain('void 6900');
  });

  test('outlives the pickup', async () => {
    const trip = await createTripWithChange(api);
    await handOver(trip, 'pickup');
    const { body } = await answerChange(trip, 'accept').expect(200);
    expect(body).toMatchObject({ status: 'active', days: 4 });
  });

  test('shows the host the requests that it overlaps', async () => {
    const trip = await createTripWithChange(api);
    const overlapping = await requestNextTrip(trip);
    expect((await readTrip(trip.owner, trip.booking)).rivals).toMatchObject([
      { id: overlapping.booking.id },
    ]);
  });

  test('declines the requests that it overlaps when accepted', async () => {
    const trip = await createTripWithChange(api);
    const overlapping = await requestNextTrip(trip);
    await answerChange(trip, 'accept').expect(200);
    expect((await readTrip(overlapping.renter, overlapping.booking)).status).toBe('declined');
    expect(await movesOf(api, overlapping.booking)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('declines the changes that it overlaps when accepted', async () => {
    const trip = await createTripWithChange(api);
    const { owner, listing } = trip;
    const earlierTrip = await acceptedTrip(api, {
      owner,
      listing,
      startDate: addDays(listing.today, 3),
    });
    await proposeChange(earlierTrip, await buildMove(earlierTrip, 10));
    await answerChange(trip, 'accept').expect(200);
    expect(await readChange(earlierTrip)).toMatchObject({
      status: 'declined',
      cause: 'dates_taken',
    });
  });

  test('can’t be accepted past its deadline, even before a sweep', async () => {
    const trip = await createTripWithChange(api);
    api.setClock(addHours(api.clock.now(), 24));
    const { body } = await answerChange(trip, 'accept').expect(409);
    expect(body.message).toBe('This change has expired.');
  });
});

test.each([
  ['a move', (trip) => buildMove(trip, 1)],
  ['a shortening', (trip) => buildExtension(trip, -1)],
])('the pickup ends %s', async (_name, buildBody) => {
  const trip = await acceptedTrip(api);
  await proposeChange(trip, await buildBody(trip));
  await handOver(trip, 'pickup');
  expect(await readChange(trip)).toMatchObject({ status: 'expired', cause: 'picked_up' });
});

test('a move lapses at the earlier of its two pickup times', async () => {
  const trip = await acceptedTrip(api);
  api.setClock(addHours(trip.booking.startsAt, -3));
  await proposeChange(trip, await buildMove(trip, 1));
  expect((await readChange(trip)).respondBy).toBe(trip.booking.startsAt);
});

test('a day that goes during the hold refuses the change and voids the hold', async () => {
  const trip = await acceptedTrip(api);
  const overlapping = await requestNextTrip(trip);
  const change = await buildExtension(trip);
  interceptNextCall(api, 'authorize', (execute) =>
    acceptTrip(trip.owner, overlapping.booking).then(execute),
  );
  expect((await sendChange(trip, change).expect(409)).body.code).toBe('dates_unavailable');
  expect(await movesOf(api, trip.booking)).toContain('void 6900');
});

describe('a change for a day that the host has since blocked', () => {
  let trip;
  beforeEach(async () => {
    trip = await createTripWithChange(api);
    const block = [trip.change.endDate];
    await trip.owner.post(`/listings/${trip.listing.id}/blocked-dates`, { block }).expect(200);
  });

  test('offers only a decline, and says why', async () => {
    expect(await readTrip(trip.owner, trip.booking)).toMatchObject({
      openChange: { actions: ['decline'] },
      acceptObstacle: { code: 'dates_unavailable' },
    });
  });

  test('can’t be accepted', () => answerChange(trip, 'accept').expect(409));
});

describe('during a change’s capture', () => {
  test('an overlapping request can’t be accepted', async () => {
    const trip = await createTripWithChange(api);
    const overlapping = await requestNextTrip(trip);
    const { actionResult } = await acceptAround(trip, () =>
      trip.owner.post(`/bookings/${overlapping.booking.id}/accept`),
    );
    expect(actionResult.body.code).toBe('dates_unavailable');
  });

  test.each(['withdraw', 'decline'])('a party can’t %s it', async (action) => {
    const trip = await createTripWithChange(api);
    const { actionResult } = await acceptAround(trip, () => answerChange(trip, action));
    expect(actionResult.body.code).toBe('acceptance_in_progress');
  });

  test('a cancellation refunds both charges', async () => {
    const trip = await createTripWithChange(api);
    const { acceptance } = await acceptAround(trip, () => cancelTrip(trip));
    expect(acceptance.status).toBe(409);
    expect(await movesOf(api, trip.booking)).toEqual(
      expect.arrayContaining(['refund 20700', 'refund 6900']),
    );
  });
});
