import { addDays } from '@towfolk/domain/dates';
import { findTripsAgainstBlocks } from '@towfolk/domain/listings';
import { handOver } from './support/inspections.js';
import { draftListing, publishListing } from './support/listings.js';
import { pathOf, useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  acceptTrip,
  movesOf,
  readTrip,
  requestBody,
  requestedTrip,
  requestTrip,
  setScene,
} from './support/trips.js';

const api = useTestApi();
const SEATTLE = { lat: 47.6097, lng: -122.3331 };

let owner;
beforeAll(async () => {
  owner = await api.signUp({ name: 'Hank Morales' });
});

const quote = ({ id }, startDate, endDate, coverageTier) =>
  api.guest.get(`/listings/${id}/quote`, { startDate, endDate, coverageTier });
const changeDays = ({ id }, changes) => owner.post(`/listings/${id}/blocked-dates`, changes);

describe('quotes and the calendar', () => {
  test('a quote follows the listing’s minimum days and coverage', async () => {
    const terms = { dayPriceCents: 19_99, minDays: 2, minCoverageTier: 'standard' };
    const listing = await publishListing(owner, terms);
    expect((await quote(listing, '2027-01-09', '2027-01-12')).body).toMatchObject({
      days: 3,
      coverageTier: 'standard',
      serviceFeeCents: 600,
      totalCents: 101_97,
    });
    const codeOf = async (...stay) => (await quote(listing, ...stay).expect(400)).body.code;
    expect(await codeOf('2027-01-09', '2027-01-12', 'none')).toBe('coverage_too_low');
    expect(await codeOf('2027-01-09', '2027-01-10')).toBe('trip_too_short');
    expect(await codeOf('2027-01-12', '2027-01-09')).toBe('dates_reversed');
    expect(await codeOf('2027-02-30', '2027-03-04')).toBe('invalid_input');
  });

  test('“today” is the trailer’s, though it is tomorrow in UTC', async () => {
    api.setClock('2027-01-10T00:30:00Z');
    const listing = await publishListing(owner, SEATTLE);
    expect(listing.today).toBe('2027-01-09');
    expect((await quote(listing, '2027-01-09', '2027-01-09').expect(200)).body.days).toBe(1);
  });

  test('a blocked day can’t be in a trip or end one, until it is freed', async () => {
    const listing = await publishListing(owner);
    await changeDays(listing, { block: ['2027-01-10', '2027-01-10'] }).expect(200);
    const { body } = await api.guest.get(`/listings/${listing.id}/calendar`);
    expect(body).toEqual({
      today: '2027-01-05',
      closedDays: { pickup: [], return: [], weekdays: [] },
      minDays: 1,
      blocked: { '2027-01-10': 'owner' },
      isOut: false,
    });
    await quote(listing, '2027-01-09', '2027-01-12').expect(409);
    await quote(listing, '2027-01-09', '2027-01-10').expect(409);
    await changeDays(listing, { free: ['2027-01-10'] }).expect(200);
    await quote(listing, '2027-01-09', '2027-01-12').expect(200);
  });

  test('days out of reach, or both blocked and freed, are refused', async () => {
    const listing = await draftListing(owner);
    for (const changes of [
      { block: ['2027-01-04'] },
      { block: ['2030-01-01'] },
      { block: 'Sunday' },
      { block: ['2027-01-09'], free: ['2027-01-09'] },
      undefined,
    ]) {
      expect((await changeDays(listing, changes)).status).toBe(400);
    }
  });
});

describe('a listing with trips', () => {
  test('edits reach neither an open request nor the trip that it becomes', async () => {
    const { renter, listing, booking } = await requestedTrip(api, { owner });
    const edits = {
      dayPriceCents: 90_00,
      title: 'Renamed',
      rules: '',
      handoverTime: '14:30',
      address: '9 Elm St',
    };
    await owner.patch(`/listings/${listing.id}`, edits).expect(200);
    await acceptTrip(owner, booking);

    const { title, rules, address } = listing;
    expect(await readTrip(renter, booking)).toMatchObject({
      totalCents: 207_00,
      title,
      rules,
      pickup: { address },
    });
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'capture 20700']);
    const { trips } = (await owner.get(`/listings/${listing.id}/schedule`)).body;
    expect(trips).toMatchObject([
      { id: booking.id, handoverTime: '09:00', renter: { name: 'Sam R.' } },
    ]);
  });

  test('a booked day can be neither freed nor blocked, and the other days stay as they were', async () => {
    const { listing } = await acceptedTrip(api, { owner });
    for (const action of ['free', 'block']) {
      const { body } = await changeDays(listing, { [action]: ['2027-01-12', '2027-01-16'] }).expect(
        409,
      );
      expect(body.message).toContain('Sat, Jan 16 is booked');
    }
    const { blocked } = (await api.guest.get(`/listings/${listing.id}/calendar`)).body;
    expect(Object.keys(blocked)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17']);
  });

  test('blocking a return day shows the trip that keeps it', async () => {
    const { listing, booking } = await acceptedTrip(api, { owner });
    const { body } = await changeDays(listing, { block: [booking.endDate] }).expect(200);
    expect(findTripsAgainstBlocks(body).returns).toMatchObject([
      { id: booking.id, status: 'accepted' },
    ]);
  });

  test('of a block and an acceptance for the same day, exactly one succeeds', async () => {
    const { renter, listing } = await setScene(api, { owner });
    for (let round = 0; round < 12; round++) {
      const startDate = addDays('2027-02-01', round * 5);
      const { id } = await requestTrip(renter, listing, { startDate });
      const calls = [
        ['booking', owner.post(`/bookings/${id}/accept`)],
        ['owner', changeDays(listing, { block: [startDate] })],
      ];
      if (round % 2) calls.reverse();
      const statuses = await Promise.all(calls.map(async ([, call]) => (await call).status));

      expect(statuses.toSorted()).toEqual([200, 409]);
      const [winner] = calls[statuses.indexOf(200)];
      const { blocked } = (await api.guest.get(`/listings/${listing.id}/calendar`)).body;
      expect(blocked[startDate]).toBe(winner);
      expect((await api.gateway.ledger(id)).some(({ kind }) => kind === 'capture')).toBe(
        winner === 'booking',
      );
    }
  });

  test('pausing hides it and keeps its trips, and resuming brings it back', async () => {
    const { renter, listing, booking } = await acceptedTrip(api, { owner });
    await owner.post(`/listings/${listing.id}/pause`).expect(200);
    await api.guest.get(`/listings/${listing.id}`).expect(404);
    await renter.post('/bookings', requestBody(listing, { startDate: '2027-03-01' })).expect(404);
    expect((await readTrip(renter, booking)).status).toBe('accepted');
    await owner.post(`/listings/${listing.id}/publish`).expect(200);
    await api.guest.get(`/listings/${listing.id}`).expect(200);
  });

  test('deleting waits for its trip, then voids open requests and leaves the trip readable', async () => {
    const trip = await acceptedTrip(api, { owner, startDate: '2027-01-05' });
    const { renter, listing, booking } = trip;
    const remove = () => owner.delete(`/listings/${listing.id}`);
    const expectBlockedBy = async (status) =>
      expect((await remove().expect(409)).body.trips).toMatchObject([{ id: booking.id, status }]);

    await renter.delete(`/listings/${listing.id}`).expect(404);
    await expectBlockedBy('accepted');
    await handOver(trip, 'pickup');
    await expectBlockedBy('active');
    await handOver(trip, 'return');
    await expectBlockedBy('returned');
    await api.advanceHours(49);
    const request = await requestTrip(renter, listing);
    await remove().expect(204);

    await owner.get(`/listings/${listing.id}`).expect(404);
    expect((await readTrip(renter, request)).status).toBe('declined');
    expect(await movesOf(api, request)).toEqual(['authorize 20700', 'void 20700']);
    await api.advanceHours(15 * 24);
    const past = await readTrip(renter, booking);
    expect(past).toMatchObject({ status: 'completed', title: listing.title });
    await api.guest.get(pathOf(past.photo.url)).expect(200);
  });
});
