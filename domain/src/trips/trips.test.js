import fc from 'fast-check';
import { addHours } from '../dates/index.js';
import { COVERAGE_TIER_IDS, priceTrip } from '../pricing/index.js';
import {
  actionsFor,
  ACTORS,
  BOOKING_STATUSES,
  getCancellationTerms,
  findLapse,
  findTransition,
  TRANSITIONS,
} from './index.js';

const DEADLINE = new Date('2027-01-15T15:00:00Z');
const JUST_BEFORE = new Date(DEADLINE - 1);
const bookingThatIs = (status) => ({
  status,
  respondBy: DEADLINE,
  dueAt: DEADLINE,
  claimBy: DEADLINE,
});

describe('the transition table', () => {
  const EVENTS = [...new Set(TRANSITIONS.map(({ event }) => event))];
  const ALWAYS = [
    'accepted owner cancel cancelled',
    'accepted staff cancel cancelled',
    'accepted system cancel cancelled',
    'accepted renter pickup active',
    'accepted owner pickup active',
    'accepted staff pickup active',
    'accepted system pickup active',
    'active renter return returned',
    'active owner return returned',
    'active staff return returned',
    'active system return returned',
    'active staff reportLoss disputed',
    'disputed staff resolve completed',
  ];

  const everyWayAt = (now) =>
    new Set(
      BOOKING_STATUSES.flatMap((status) =>
        ACTORS.flatMap((actor) =>
          EVENTS.map((event) => findTransition(bookingThatIs(status), event, actor, now))
            .filter(Boolean)
            .map(({ event, to }) => `${status} ${actor} ${event} ${to}`),
        ),
      ),
    );

  test('every state, actor and event, just before the deadline', () => {
    expect(everyWayAt(JUST_BEFORE)).toEqual(
      new Set([
        ...ALWAYS,
        'requested owner accept accepted',
        'requested system accept accepted',
        'requested owner decline declined',
        'requested system decline declined',
        'requested renter cancel cancelled',
        'requested staff cancel cancelled',
        'accepted renter cancel cancelled',
        'returned renter claim disputed',
        'returned owner claim disputed',
      ]),
    );
  });

  test('every state, actor and event, at the deadline', () => {
    expect(everyWayAt(DEADLINE)).toEqual(
      new Set([
        ...ALWAYS,
        'requested system expire expired',
        'active staff escalate disputed',
        'returned system complete completed',
      ]),
    );
  });

  test('time alone only expires and completes', () => {
    const lapsesAt = (now) =>
      BOOKING_STATUSES.flatMap((status) => findLapse(bookingThatIs(status), now)?.to ?? []);
    expect(lapsesAt(JUST_BEFORE)).toEqual([]);
    expect(lapsesAt(DEADLINE)).toEqual(['expired', 'completed']);
  });

  test('a completed trip offers each side its review, and the renter any balance', () => {
    const booking = {
      status: 'completed',
      reviewBy: DEADLINE,
      ownerReviewed: true,
      balanceDueCents: 1,
    };
    expect(actionsFor(booking, 'renter', JUST_BEFORE)).toEqual(['payBalance', 'review']);
    expect(actionsFor(booking, 'renter', DEADLINE)).toEqual(['payBalance']);
    expect(actionsFor(booking, 'owner', JUST_BEFORE)).toEqual([]);
    expect(actionsFor(booking, 'staff', JUST_BEFORE)).toEqual([]);
  });
});

describe('cancellation', () => {
  const acceptedBooking = fc
    .record({
      dayPriceCents: fc.integer({ min: 1_00, max: 2000_00 }),
      days: fc.integer({ min: 1, max: 90 }),
      coverageTier: fc.constantFrom(...COVERAGE_TIER_IDS),
    })
    .map((terms) => ({
      ...priceTrip(terms),
      status: 'accepted',
      acceptedAt: addHours(DEADLINE, -200),
      startsAt: DEADLINE,
      refundCents: 0,
    }));
  const party = fc.constantFrom('renter', 'owner');
  const hoursAhead = fc.oneof(
    fc.constantFrom(47.999, 48, 48.001),
    fc.integer({ min: -24, max: 150 }),
  );

  test('gives every cent to the renter or the owner, and an odd one to the renter', () => {
    fc.assert(
      fc.property(acceptedBooking, party, hoursAhead, (booking, who, hours) => {
        const { refundCents, keptCents, late } = getCancellationTerms(
          booking,
          who,
          addHours(DEADLINE, -hours),
        );
        expect(late).toBe(who === 'renter' && hours <= 48);
        expect(refundCents + keptCents).toBe(booking.totalCents);
        expect(keptCents).toBe(late ? booking.subtotalCents >> 1 : 0);
      }),
      { numRuns: 500 },
    );
  });

  test('refunds no more than an earlier refund left', () => {
    fc.assert(
      fc.property(acceptedBooking, party, hoursAhead, fc.nat(), (booking, who, hours, pick) => {
        const earlier = pick % (booking.totalCents + 1);
        const terms = getCancellationTerms(
          { ...booking, refundCents: earlier },
          who,
          addHours(DEADLINE, -hours),
        );
        expect(terms.refundCents).toBeGreaterThanOrEqual(0);
        expect(earlier + terms.refundCents).toBeLessThanOrEqual(booking.totalCents);
      }),
    );
  });
});
