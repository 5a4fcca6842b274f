import { addDays, addHours } from '@towfolk/domain/dates';
import { eq } from 'drizzle-orm';
import { tickets } from '../src/database/schema/support.js';
import {
  answerChange,
  applyChange,
  buildChange,
  buildExtension,
  buildMove,
  createTripWithChange,
  proposeChange,
  requestChangeQuote,
  sendChange,
} from './support/changes.js';
import { dropNextCall } from './support/gatewayFaults.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  movesOf,
  noticesOf,
  readTrip,
  requestTrip,
  TEST_CARDS,
} from './support/trips.js';
import { activeTrip } from './support/tripStates.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());
afterEach(() => expectConsistentLedger(api));

/** What the gateway did after the trip's own authorization and capture. */
const listLaterMoves = async ({ booking }) => (await movesOf(api, booking)).slice(2);

const editListing = ({ owner, listing }, fields) =>
  owner.patch(`/listings/${listing.id}`, fields).expect(200);

const listTakenDays = async ({ listing }) =>
  Object.keys((await api.guest.get(`/listings/${listing.id}/calendar`).expect(200)).body.blocked);

const readOptions = async ({ renter, booking }) =>
  (await renter.get(`/bookings/${booking.id}/change-options`).expect(200)).body;

async function createWeekPricedTrip(coverageTier, totalCents) {
  const owner = await api.signUp();
  const listing = await publishListing(owner, { dayPriceCents: 125_00, weekPriceCents: 500_00 });
  const endDate = addDays(listing.today, 14);
  return acceptedTrip(api, { owner, listing, endDate, coverageTier, totalCents });
}

describe('the price', () => {
  test('of one more day is at the frozen rates', async () => {
    const trip = await acceptedTrip(api);
    await editListing(trip, { dayPriceCents: 90_00 });
    const { booking } = await applyChange(trip, await buildExtension(trip));
    expect(booking).toMatchObject({ days: 4, totalCents: 276_00, payoutCents: 160_00 });
    expect(await listLaterMoves(trip)).toEqual(['authorize 6900', 'capture 6900']);
  });

  test('is quoted as the added lines', async () => {
    const trip = await acceptedTrip(api);
    const { body } = await requestChangeQuote(trip, { endDate: addDays(trip.booking.endDate, 1) });
    expect(body.lineItems.map(({ label, amountCents }) => [label, amountCents])).toEqual([
      ['1 more day', 40_00],
      ['Premium coverage', 25_00],
      ['Service fee', 4_00],
    ]);
  });

  test('inside a week’s price is only the coverage', async () => {
    const trip = await createWeekPricedTrip('standard', 598_00);
    await applyChange(trip, await buildExtension(trip, 2));
    expect(await listLaterMoves(trip)).toEqual(['authorize 2400', 'capture 2400']);
  });

  test('of nothing moves no money', async () => {
    const trip = await createWeekPricedTrip('none', 550_00);
    const { booking } = await applyChange(trip, await buildExtension(trip, 2));
    expect(booking).toMatchObject({ days: 6, totalCents: 550_00 });
    expect(await listLaterMoves(trip)).toEqual([]);
  });

  test('of a day less is refunded on acceptance', async () => {
    const trip = await acceptedTrip(api);
    const { booking } = await applyChange(trip, await buildExtension(trip, -1));
    expect(booking).toMatchObject({
      totalCents: 138_00,
      refundCents: 0,
      payouts: [{ amountCents: 80_00 }],
    });
    expect(await listLaterMoves(trip)).toEqual(['refund 6900']);
  });

  test('of a late cancellation is refunded over both charges', async () => {
    const trip = await acceptedTrip(api);
    await applyChange(trip, await buildExtension(trip));
    api.setClock(addHours(trip.booking.startsAt, -47));
    await trip.renter.post(`/bookings/${trip.booking.id}/cancel`).expect(200);
    const { receipt } = await readTrip(trip.renter, trip.booking);
    expect(receipt.refunds.map(({ amountCents }) => amountCents)).toEqual([69_00, 127_00]);
    expect((await readTrip(trip.owner, trip.booking)).payouts).toMatchObject([
      { amountCents: 80_00 },
    ]);
  });
});

describe('a moved trip', () => {
  test('holds only its new days', async () => {
    const trip = await acceptedTrip(api);
    const { booking } = await applyChange(trip, await buildMove(trip, 2));
    expect(await listTakenDays(trip)).toEqual(
      [0, 1, 2].map((offset) => addDays(booking.startDate, offset)),
    );
  });

  test('pays out 24 hours after its new start', async () => {
    const trip = await acceptedTrip(api);
    const { booking } = await applyChange(trip, await buildMove(trip, 5));
    expect(booking.payouts[0].releaseAt).toBe(
      addHours(trip.booking.startsAt, 6 * 24).toISOString(),
    );
  });

  test.each([
    [49, 0],
    [48, 60_00],
  ])('proposed %i hours ahead keeps %i cents of a cancellation', async (hoursAhead, keptCents) => {
    const trip = await acceptedTrip(api);
    api.setClock(addHours(trip.booking.startsAt, -hoursAhead));
    await applyChange(trip, await buildMove(trip, 20));
    expect((await readTrip(trip.renter, trip.booking)).cancellation).toMatchObject({ keptCents });
  });

  test('can change only its times', async () => {
    const trip = await acceptedTrip(api);
    const handoverHours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      from: '08:00',
      to: '18:00',
    }));
    await editListing(trip, { handoverHours });
    const times = { pickupTime: '13:00', returnTime: '12:30' };
    const { booking } = await applyChange(trip, await buildChange(trip, times));
    expect(booking).toMatchObject({ ...times, totalCents: 207_00 });
  });
});

describe('an active trip', () => {
  test('is offered priced extensions up to the next trip', async () => {
    const trip = await activeTrip(api);
    const { owner, listing, booking } = trip;
    const startDate = addDays(booking.endDate, 2);
    await acceptedTrip(api, { owner, listing, startDate });
    expect(await readOptions(trip)).toMatchObject({
      availableUntil: startDate,
      extensions: [{ differenceCents: 69_00 }, { differenceCents: 138_00 }],
    });
  });

  test.each([
    ['startDate', 1, 'pickup_fixed'],
    ['endDate', -1, 'return_too_early'],
  ])('refuses to move its %s by %i', async (field, dayCount, code) => {
    const trip = await activeTrip(api);
    const stay = { [field]: addDays(trip.booking[field], dayCount) };
    expect((await requestChangeQuote(trip, stay).expect(400)).body.code).toBe(code);
  });

  test('is no longer overdue once extended', async () => {
    const trip = await activeTrip(api);
    api.setClock(addHours(trip.booking.dueAt, 3));
    const { booking } = await applyChange(trip, await buildExtension(trip));
    expect(booking.overdue).toBe(false);
  });

  describe('with a ticket for its unconfirmed return', () => {
    async function extendStuckTrip() {
      const trip = await activeTrip(api);
      await api.advanceHours(4 * 24);
      return applyChange(trip, await buildExtension(trip, 2));
    }
    const listTickets = ({ booking }) =>
      api.db.select().from(tickets).where(eq(tickets.bookingId, booking.id));

    test('tells that ticket of its extension', async () => {
      const trip = await extendStuckTrip();
      const [{ conversationId }] = await listTickets(trip);
      const { body } = await trip.owner
        .get(`/conversations/${conversationId}/messages`)
        .expect(200);
      expect(body.items.map(({ text }) => text)).toContainEqual(
        expect.stringMatching(/^Trip changed · Return/),
      );
    });

    test('gets another only 24 hours after its new return', async () => {
      const trip = await extendStuckTrip();
      await api.advanceHours(47);
      expect(await listTickets(trip)).toHaveLength(1);
      await api.advanceHours(1);
      expect(await listTickets(trip)).toHaveLength(2);
    });
  });

  test('is reminded only of its new return', async () => {
    const trip = await activeTrip(api);
    await applyChange(trip, await buildExtension(trip, 2));
    await api.advanceHours(4 * 24 + 1);
    expect((await noticesOf(trip.renter))[0]).toBe('Your trip is changed');
    await api.advanceHours(12);
    expect((await noticesOf(trip.renter))[0]).toBe('Your return is coming up');
  });
});

describe('with instant book', () => {
  async function createInstantTrip(createTrip = activeTrip) {
    const trip = await createTrip(api);
    await editListing(trip, { instantBook: true });
    return trip;
  }
  const sendForStatus = async (trip, change) =>
    (await sendChange(trip, change).expect(201)).body.changes.at(-1).status;

  test('an extension is accepted at once', async () => {
    const trip = await createInstantTrip();
    expect(await sendForStatus(trip, await buildExtension(trip))).toBe('accepted');
  });

  test('a move waits for the host', async () => {
    const trip = await createInstantTrip(acceptedTrip);
    expect(await sendForStatus(trip, await buildMove(trip, 1))).toBe('requested');
  });

  test('an extension of a trip that is past due waits for the host', async () => {
    const trip = await createInstantTrip();
    api.setClock(addHours(trip.booking.dueAt, 0.5));
    expect(await sendForStatus(trip, await buildExtension(trip))).toBe('requested');
  });

  test('a blocked renter’s extension waits for the host', async () => {
    const trip = await createInstantTrip();
    await trip.owner.put(`/blocks/${trip.renter.id}`).expect(204);
    expect(await sendForStatus(trip, await buildExtension(trip))).toBe('requested');
  });

  test('a failed capture can be tried again under its id, with another card', async () => {
    const trip = await createInstantTrip();
    const change = await buildExtension(trip);
    await sendChange(trip, { ...change, card: TEST_CARDS.failsAtCapture }).expect(402);
    expect(await sendForStatus(trip, change)).toBe('accepted');
  });
});

describe('a proposal', () => {
  test('is a task for the host', async () => {
    const { owner, booking } = await createTripWithChange(api);
    const { items } = (await owner.get('/host/attention').expect(200)).body;
    expect(items).toMatchObject([{ kind: 'change', id: booking.id }]);
  });

  test('follows a request that expires sooner', async () => {
    const trip = await acceptedTrip(api);
    const { owner, renter, listing, booking } = trip;
    const stay = { startDate: addDays(booking.endDate, 10), endDate: addDays(booking.endDate, 13) };
    await requestTrip(renter, listing, stay);
    api.setClock(addHours(booking.createdAt, 1));
    await sendChange(trip, await buildExtension(trip)).expect(201);
    const { items } = (await owner.get('/host/attention').expect(200)).body;
    expect(items.slice(0, 2)).toMatchObject([{ kind: 'request' }, { kind: 'change' }]);
  });

  test('at another price is refused with the quote', async () => {
    const trip = await acceptedTrip(api);
    const change = { ...(await buildExtension(trip)), differenceCents: 0 };
    const { body } = await sendChange(trip, change).expect(409);
    expect(body).toMatchObject({ code: 'price_changed', quote: { differenceCents: 69_00 } });
  });

  test('that changes nothing is refused', async () => {
    const trip = await acceptedTrip(api);
    const { body } = await sendChange(trip, await buildExtension(trip, 0)).expect(400);
    expect(body.code).toBe('no_change');
  });

  test('is refused while another is open', async () => {
    const trip = await createTripWithChange(api);
    const { body } = await sendChange(trip, await buildExtension(trip, 2)).expect(409);
    expect(body.code).toBe('change_open');
  });

  test('on a declined card is not stored', async () => {
    const trip = await acceptedTrip(api);
    await sendChange(trip, { ...(await buildExtension(trip)), card: TEST_CARDS.declined }).expect(
      402,
    );
    expect((await readTrip(trip.renter, trip.booking)).changes).toEqual([]);
  });

  test('that is repeated after a lost reply has one hold', async () => {
    const trip = await acceptedTrip(api);
    const change = await buildExtension(trip);
    dropNextCall(api, 'authorize', 'after');
    await sendChange(trip, change);
    await proposeChange(trip, change);
    await proposeChange(trip, change);
    expect(await listLaterMoves(trip)).toEqual(['authorize 6900']);
  });

  test('can’t be accepted by its renter', async () => {
    const trip = await createTripWithChange(api);
    const { body } = await answerChange({ ...trip, owner: trip.renter }, 'accept').expect(403);
    expect(body.code).toBe('wrong_party');
  });

  test.each([
    ['declined', (trip) => answerChange(trip, 'decline').expect(200)],
    ['withdrawn', (trip) => answerChange(trip, 'withdraw').expect(200)],
    ['expired', () => api.advanceHours(24)],
    ['unpaid', (trip) => answerChange(trip, 'accept').expect(402)],
  ])('that is %s leaves the trip as it was', async (status, endChange) => {
    const trip = await createTripWithChange(api, { card: TEST_CARDS.failsAtCapture });
    await endChange(trip);
    const booking = await readTrip(trip.owner, trip.booking);
    expect(booking).toEqual({ ...trip.booking, changes: [expect.objectContaining({ status })] });
    expect(await listTakenDays(trip)).toHaveLength(3);
    expect(await listLaterMoves(trip)).toEqual(['authorize 6900', 'void 6900']);
  });
});
