import { addDays } from '@towfolk/domain/dates';
import { BOOKING_STATUSES, PARTIES } from '@towfolk/domain/trips';
import { publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  acceptTrip,
  movesOf,
  noticesOf,
  readTrip,
  requestBody,
  requestedTrip,
  requestTrip,
  setScene,
  TEST_CARDS,
} from './support/trips.js';
import {
  activeTrip,
  applyEvent,
  completedTrip,
  damageReport,
  disputedTrip,
  returnedTrip,
} from './support/tripStates.js';

const api = useTestApi();

const SEATTLE = { lat: 47.6062, lng: -122.3321 };
const act = (person, { id }, action, body) => person.post(`/bookings/${id}/${action}`, body);
const blockedDays = async ({ id }) =>
  Object.keys((await api.guest.get(`/listings/${id}/calendar`)).body.blocked);

describe('requesting', () => {
  test('holds the total, takes no dates and tells the owner', async () => {
    const { booking, listing, owner } = await requestedTrip(api, { note: 'Call (512) 555-0142' });
    expect(booking).toMatchObject({
      status: 'requested',
      role: 'renter',
      actions: ['cancel'],
      days: 3,
      subtotalCents: 120_00,
      coverageCents: 75_00,
      serviceFeeCents: 12_00,
      totalCents: 207_00,
      payment: { state: 'held', cardBrand: 'Visa', cardLast4: '4242' },
      respondBy: '2027-01-06T18:00:00.000Z',
      startsAt: '2027-01-15T15:00:00.000Z',
      dueAt: '2027-01-18T15:00:00.000Z',
    });
    expect(booking.note).not.toContain('0142');
    expect(await movesOf(api, booking)).toEqual(['authorize 20700']);
    expect(await blockedDays(listing)).toEqual([]);
    expect(await noticesOf(owner)).toContain('Sam R. wants to rent your trailer');
  });

  test('a decline stores no booking, and another card works under the same id', async () => {
    const { renter, listing } = await setScene(api);
    const request = requestBody(listing);
    const { body } = await renter
      .post('/bookings', { ...request, card: TEST_CARDS.noFunds })
      .expect(402);
    expect(body).toEqual({ code: 'card_declined', message: 'Your card has insufficient funds.' });
    await renter.get(`/bookings/${request.id}`).expect(404);
    await renter.post('/bookings', request).expect(201);
    expect(await movesOf(api, request)).toEqual(['authorize 20700']);
  });

  test('retries, together or later, give one booking and one hold', async () => {
    const { renter, listing } = await setScene(api);
    const request = requestBody(listing);
    await Promise.all(
      Array.from({ length: 8 }, () => renter.post('/bookings', request).expect(201)),
    );
    await renter.post('/bookings', request).expect(201);
    expect((await renter.get('/bookings')).body.items).toHaveLength(1);
    expect(await movesOf(api, request)).toEqual(['authorize 20700']);
  });

  test('two ids for the same trailer and dates at once leave one request and one live hold', async () => {
    const { renter, listing } = await setScene(api);
    const requests = [requestBody(listing), requestBody(listing)];
    const replies = await Promise.all(requests.map((request) => renter.post('/bookings', request)));
    const lost = replies.findIndex(({ status }) => status === 409);
    expect(replies[lost].body).toMatchObject({
      code: 'duplicate_request',
      bookingId: requests[1 - lost].id,
    });
    expect([[], ['authorize 20700', 'void 20700']]).toContainEqual(
      await movesOf(api, requests[lost]),
    );
  });

  test('is refused, with no hold, when the terms or the people rule it out', async () => {
    const { renter, owner, listing, booking } = await requestedTrip(api);
    const refusal = async (person, overrides) => {
      const request = requestBody(listing, { startDate: '2027-02-01', ...overrides });
      const { body } = await person.post('/bookings', request);
      if (request.id !== booking.id) expect(await movesOf(api, request)).toEqual([]);
      return body;
    };
    expect(await refusal(renter, { totalCents: 200_00 })).toMatchObject({
      code: 'price_changed',
      quote: { totalCents: 207_00 },
    });
    expect((await refusal(owner)).code).toBe('own_trailer');
    expect((await refusal(await api.signUp({ idStatus: 'pending' }))).code).toBe(
      'verification_required',
    );
    expect((await refusal(renter, { startDate: '2027-01-04' })).code).toBe('dates_past');
    expect((await refusal(await api.signUp(), { id: booking.id })).code).toBe('id_taken');
    expect((await refusal(renter, { id: booking.id })).code).toBe('duplicate_request');
    const mistyped = { ...TEST_CARDS.good, number: '4242424242424241' };
    expect((await refusal(renter, { card: mistyped })).fields).toEqual({
      'card.number': 'Check the card number.',
    });

    await owner.patch(`/listings/${listing.id}`, { minCoverageTier: 'standard' }).expect(200);
    expect((await refusal(renter, { coverageTier: 'none' })).code).toBe('coverage_too_low');
    await owner.patch('/me', { name: 'Olivia Newname' }).expect(200);
    expect((await refusal(renter)).code).toBe('host_unavailable');
  });

  test('a change of the clocks adds no day', async () => {
    const { booking } = await requestedTrip(api, {
      startDate: '2027-11-06',
      endDate: '2027-11-09',
    });
    expect(booking).toMatchObject({
      days: 3,
      totalCents: 207_00,
      startsAt: '2027-11-06T14:00:00.000Z',
      dueAt: '2027-11-09T15:00:00.000Z',
    });
  });

  test('"today" is the trailer’s: a same-day trip in Seattle, when it is tomorrow in UTC', async () => {
    api.setClock('2027-01-09T16:30:00-08:00');
    const owner = await api.signUp();
    const listing = await publishListing(owner, SEATTLE);
    const { booking } = await requestedTrip(api, {
      owner,
      listing,
      startDate: '2027-01-09',
      endDate: '2027-01-09',
    });
    const midnightThere = '2027-01-10T08:00:00.000Z';
    expect(booking).toMatchObject({ days: 1, respondBy: midnightThere, dueAt: midnightThere });
  });
});

describe('answering', () => {
  test('acceptance captures, takes the dates, and only then shares address and phone', async () => {
    const { renter, owner, listing, booking } = await requestedTrip(api);
    expect(booking).toMatchObject({
      pickup: null,
      otherPerson: { name: 'Olivia H.', phone: null },
    });
    expect(JSON.stringify(booking)).not.toMatch(/Congress|30\.2729|5550142/);
    await owner
      .patch(`/listings/${listing.id}`, { dayPriceCents: 90_00, address: '1 Elsewhere Rd' })
      .expect(200);

    const accepted = await acceptTrip(owner, booking);
    expect(accepted.payment).toEqual({ state: 'charged', captureFailed: false });
    expect(await readTrip(renter, booking)).toMatchObject({
      status: 'accepted',
      actions: ['cancel', 'pickup'],
      pickup: { address: '1100 Congress Ave', lat: 30.2729 },
      otherPerson: { phone: '+15125550142' },
      history: [
        { status: 'requested', actor: 'renter' },
        { status: 'accepted', actor: 'owner' },
      ],
      payouts: [],
    });
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'capture 20700']);
    expect(await blockedDays(listing)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17']);
  });

  test('declines the rivals that it named, and leaves a turnover alone', async () => {
    const { renter, owner, listing, booking } = await requestedTrip(api, {
      startDate: '2027-01-10',
      endDate: '2027-01-11',
    });
    const rival = await requestTrip(renter, listing, {
      startDate: '2027-01-09',
      endDate: '2027-01-12',
    });
    const after = await requestTrip(renter, listing, { startDate: '2027-01-11' });
    expect((await readTrip(owner, booking)).rivals).toMatchObject([
      { id: rival.id, renterName: 'Sam R.' },
    ]);
    expect((await readTrip(renter, booking)).rivals).toEqual([]);

    await acceptTrip(owner, booking);
    expect(await readTrip(renter, rival)).toMatchObject({
      status: 'declined',
      declineReason: 'These dates went to another request.',
    });
    expect(await movesOf(api, rival)).toEqual(['authorize 20700', 'void 20700']);
    await acceptTrip(owner, after);
    await acceptTrip(
      owner,
      await requestTrip(renter, listing, { startDate: '2027-01-09', endDate: '2027-01-10' }),
    );
  });

  test('50 acceptances at once, on two servers, give one winner and one capture', async () => {
    const { renter, owner, listing } = await setScene(api);
    const requests = await Promise.all(
      Array.from({ length: 50 }, (_, n) =>
        requestTrip(renter, listing, {
          startDate: addDays('2027-02-10', -(n % 10)),
          endDate: addDays('2027-02-11', Math.floor(n / 10)),
        }),
      ),
    );
    const phones = [owner, api.clientFor(owner.token, (await api.addServer()).url)];
    const replies = await Promise.all(
      requests.map((request, n) => act(phones[n % 2], request, 'accept')),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);

    const winner = replies.find(({ ok }) => ok).body;
    for (const request of requests) {
      const outcome = request.id === winner.id ? 'capture' : 'void';
      expect(await movesOf(api, request)).toEqual([
        `authorize ${request.totalCents}`,
        `${outcome} ${request.totalCents}`,
      ]);
    }
    expect(await blockedDays(listing)).toHaveLength(winner.days);
  });

  test('a failed capture leaves the request open and the dates free, and tells both', async () => {
    const { renter, owner, listing, booking } = await requestedTrip(api, {
      card: TEST_CARDS.failsAtCapture,
    });
    expect((await act(owner, booking, 'accept').expect(402)).body.code).toBe('capture_failed');
    expect(await readTrip(owner, booking)).toMatchObject({
      status: 'requested',
      payment: { state: 'held', captureFailed: true },
      payouts: [],
    });
    expect(await blockedDays(listing)).toEqual([]);
    expect(await noticesOf(renter)).toContain('We couldn’t charge your card');
    expect(await noticesOf(owner)).toContain('Sam R.’s card couldn’t be charged');
    await act(renter, booking, 'cancel').expect(200);
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('a decline voids the hold, and its reason is masked everywhere', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    await act(owner, booking, 'decline', { reason: 'Flat tire. Text 512.555.0142' }).expect(200);
    const seen = JSON.stringify([await readTrip(renter, booking), await api.mailTo(renter.email)]);
    expect(seen).toContain('Flat tire.');
    expect(seen).not.toContain('555.0142');
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('a request expires at its deadline, however late the sweep is', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    api.setClock(booking.respondBy);
    expect((await act(owner, booking, 'accept').expect(409)).body.message).toBe(
      'This request has expired.',
    );
    await api.advanceHours(5);
    expect((await readTrip(renter, booking)).history[1]).toMatchObject({
      status: 'expired',
      at: booking.respondBy,
    });
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'void 20700']);
  });
});

describe('cancelling the $207 trip', () => {
  test.each([
    ['renter', '2027-01-13T08:59:59.999-06:00', 207_00, 0],
    ['renter', '2027-01-13T09:00:00-06:00', 147_00, 60_00],
    ['renter', '2027-01-13T10:00:00-06:00', 147_00, 60_00],
    ['owner', '2027-01-15T08:00:00-06:00', 207_00, 0],
  ])(
    'as the %s at %s refunds %i and pays the owner %i',
    async (party, now, refundCents, keptCents) => {
      const trip = await acceptedTrip(api);
      api.setClock(now);
      expect((await readTrip(trip[party], trip.booking)).cancellation).toMatchObject({
        refundCents,
        keptCents,
      });
      const { body } = await act(trip[party], trip.booking, 'cancel', { refundCents }).expect(200);
      expect(body).toMatchObject({ status: 'cancelled', refundCents, pickup: null, actions: [] });
      expect(await blockedDays(trip.listing)).toEqual([]);

      const moves = ['authorize 20700', 'capture 20700', `refund ${refundCents}`];
      await api.advanceHours(1);
      expect(await movesOf(api, body)).toEqual(moves);
      await api.advanceHours(72);
      expect(await movesOf(api, body)).toEqual(
        keptCents ? [...moves, `payout ${keptCents}`] : moves,
      );
    },
  );

  test('is refused if the refund has changed since it was shown', async () => {
    const { renter, booking } = await acceptedTrip(api);
    api.setClock(booking.freeCancelUntil);
    const { body } = await act(renter, booking, 'cancel', { refundCents: 207_00 }).expect(409);
    expect(body).toMatchObject({
      code: 'refund_changed',
      cancellation: { refundCents: 147_00, late: true },
    });
    expect((await readTrip(renter, booking)).status).toBe('accepted');
  });

  test('from both sides at once refunds once', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const replies = await Promise.all(
      [renter, owner, renter].map((person) => act(person, booking, 'cancel')),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await movesOf(api, booking)).toEqual([
      'authorize 20700',
      'capture 20700',
      'refund 20700',
    ]);
  });
});

describe('every state and actor', () => {
  const ALLOWED = {
    requested: ['owner accept', 'owner decline', 'renter cancel'],
    accepted: ['owner cancel', 'renter cancel'],
    returned: ['owner claim', 'renter claim'],
  };

  async function endedRequest(end) {
    const trip = await requestedTrip(api);
    await end(trip);
    return trip;
  }

  const TRIP_THAT_IS = {
    requested: requestedTrip,
    accepted: acceptedTrip,
    declined: () => endedRequest(({ owner, booking }) => act(owner, booking, 'decline')),
    expired: () => endedRequest(() => api.advanceHours(24)),
    cancelled: () => endedRequest(({ renter, booking }) => act(renter, booking, 'cancel')),
    active: activeTrip,
    returned: returnedTrip,
    completed: completedTrip,
    disputed: disputedTrip,
  };

  test.each(BOOKING_STATUSES)(
    '%s: what isn’t offered is refused, and changes nothing',
    async (status) => {
      const trip = await TRIP_THAT_IS[status](api);
      const { booking } = trip;
      const stranger = await api.signUp();
      const bodies = { claim: await damageReport(stranger) };
      await api.advanceHours(0);
      const moves = await movesOf(api, booking);
      await stranger.get(`/bookings/${booking.id}`).expect(404);

      for (const action of ['accept', 'decline', 'cancel', 'claim']) {
        await act(api.guest, booking, action, bodies[action]).expect(401);
        await act(stranger, booking, action, bodies[action]).expect(404);
        for (const party of PARTIES) {
          const isAllowed = ALLOWED[status]?.includes(`${party} ${action}`) ?? false;
          expect((await readTrip(trip[party], booking)).actions.includes(action)).toBe(isAllowed);
          if (!isAllowed)
            expect((await act(trip[party], booking, action, bodies[action])).body.code).toMatch(
              /^wrong_(state|party)$/,
            );
        }
      }
      expect((await readTrip(trip.renter, booking)).status).toBe(status);
      expect(await movesOf(api, booking)).toEqual(moves);
    },
  );
});

describe('timers', () => {
  test('remind both of pickup and return once, and show a trip overdue an hour past due', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const sweepAt = (instant, hours) => {
      api.setClock(instant);
      return Promise.all([api.advanceHours(hours), api.advanceHours(0)]);
    };
    await sweepAt(booking.startsAt, -24);
    await applyEvent(api, booking, 'pickup');
    await sweepAt(booking.dueAt, -15);
    await sweepAt(booking.dueAt, 0.99);
    expect((await readTrip(renter, booking)).overdue).toBe(false);
    await sweepAt(booking.dueAt, 1);
    expect((await readTrip(owner, booking)).overdue).toBe(true);
    expect((await noticesOf(renter)).sort()).toEqual([
      'Olivia H. accepted your request',
      'Pickup confirmed',
      'Your pickup is coming up',
      'Your return is coming up',
      'Your return is overdue',
    ]);
    expect(await noticesOf(owner)).toEqual(
      expect.arrayContaining(['Sam R. picks up soon', 'Your trailer is overdue']),
    );
  });

  test('complete a trip 48 hours after its return, however late the sweep is', async () => {
    const { renter, booking } = await returnedTrip(api);
    await api.advanceHours(47.99);
    expect((await readTrip(renter, booking)).status).toBe('returned');
    await api.advanceHours(30);
    expect(await readTrip(renter, booking)).toMatchObject({
      status: 'completed',
      completedAt: '2027-01-20T15:00:00.000Z',
      reviewBy: '2027-02-03T15:00:00.000Z',
    });
  });
});

describe('the list of trips', () => {
  async function startsIn(person, filter) {
    const days = [];
    let cursor;
    do {
      const { body } = await person.get('/bookings', { ...filter, limit: 2, cursor }).expect(200);
      days.push(...body.items.map(({ startDate }) => Number(startDate.slice(8))));
      cursor = body.nextCursor;
    } while (cursor);
    return days;
  }

  test('merges both roles across pages, filters, and takes as many queries for one as for many', async () => {
    const renting = await setScene(api);
    const me = renting.renter;
    const hosting = await setScene(api, { renter: renting.owner, owner: me });
    for (const day of [11, 12, 13, 14, 15, 16, 17]) {
      const { renter, listing } = day % 3 ? renting : hosting;
      const booking = await requestTrip(renter, listing, { startDate: `2027-03-${day}` });
      if (day >= 15) await act(renter, booking, 'cancel').expect(200);
    }
    expect(await startsIn(me, {})).toEqual([17, 16, 15, 14, 13, 12, 11]);
    expect(await startsIn(me, { when: 'upcoming' })).toEqual([11, 12, 13, 14]);
    expect(await startsIn(me, { when: 'past', role: 'renter' })).toEqual([17, 16]);
    expect(await startsIn(me, { role: 'owner' })).toEqual([15, 12]);
    expect(await startsIn(await api.signUp(), {})).toEqual([]);

    const queriesFor = async (limit) => {
      const select = jest.spyOn(api.db, 'select');
      await me.get('/bookings', { limit }).expect(200);
      const { length } = select.mock.calls;
      select.mockRestore();
      return length;
    };
    await api.waitForJobs();
    expect(await queriesFor(50)).toBe(await queriesFor(1));
  });
});
