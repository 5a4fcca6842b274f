import { addDays, addHours } from '@towfolk/domain/dates';
import { handOver } from './support/inspections.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useTestApi } from './support/testApi.js';
import {
  bookWithOptions,
  createOptionsScene,
  DESTINATION,
  DOLLY,
  getQuote,
  requestWithOptions,
  STRAPS,
} from './support/tripOptions.js';
import { acceptTrip, requestBody } from './support/trips.js';

const api = useTestApi();

// The $207 trip, with $10 of straps, $15 of dolly and $64 of delivery.
const ALL_OPTIONS = { extraIds: ['straps', 'dolly'], ...DESTINATION };

let scene;
beforeEach(async () => {
  scene = await createOptionsScene(api);
});
afterEach(() => expectConsistentLedger(api));

const editListing = (fields) => scene.owner.patch(`/listings/${scene.listing.id}`, fields);

test('a quote has a line for each chosen extra, in the listing’s order', async () => {
  const { body } = await getQuote(scene, { extraIds: ['dolly', 'straps'] }).expect(200);
  expect(body.lineItems.filter(({ code }) => code === 'extra')).toMatchObject([
    { label: 'Ratchet straps', amountCents: 10_00 },
    { label: 'Dolly × 3 days', amountCents: 15_00 },
  ]);
  expect(body).toMatchObject({ totalCents: 232_00, payoutCents: 145_00, serviceFeeCents: 12_00 });
});

test('an extra that is named twice is charged once', async () => {
  const { body } = await getQuote(scene, { extraIds: ['straps', ' straps'] }).expect(200);
  expect(body.totalCents).toBe(217_00);
});

test('an extra that the listing doesn’t offer is refused', async () => {
  const { body } = await getQuote(scene, { extraIds: ['tarp'] }).expect(400);
  expect(body.code).toBe('extra_unavailable');
});

test.each([
  ['a phone number', [{ ...STRAPS, name: 'Call 512-555-4142' }], 'extras.0.name'],
  ['a repeated name', [STRAPS, { ...DOLLY, name: 'ratchet  straps' }], 'extras.1.name'],
  ['a price under $1', [{ ...STRAPS, priceCents: 99 }], 'extras.0.priceCents'],
  ['a weekly price', [{ ...STRAPS, per: 'week' }], 'extras.0.per'],
  ['a comma in an id', [{ ...STRAPS, id: 'a,b' }], 'extras.0.id'],
  ['11 items', [...'abcdefghijk'].map((id) => ({ ...STRAPS, id, name: id })), 'extras'],
])('extras with %s are refused at the field', async (_description, extras, field) => {
  const { body } = await editListing({ extras }).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('a request keeps its extras and delivery after the host removes them', async () => {
  const { owner, booking } = await requestWithOptions(scene, ALL_OPTIONS);
  await editListing({ extras: [], delivery: null }).expect(200);
  expect(await acceptTrip(owner, booking)).toMatchObject({
    totalCents: 296_00,
    payoutCents: 209_00,
    priceTerms: { selectedExtras: [STRAPS, DOLLY] },
  });
});

describe('a request that is sent again under its id', () => {
  async function resendRequest(changes) {
    const { renter, listing, booking } = await requestWithOptions(scene, ALL_OPTIONS);
    const { id, totalCents } = booking;
    return renter.post(
      '/bookings',
      requestBody(listing, { ...ALL_OPTIONS, id, totalCents, ...changes }),
    );
  }

  test('returns the booking', async () => {
    expect((await resendRequest({ extraIds: 'dolly,straps' })).body.status).toBe('requested');
  });

  test.each([{ extraIds: ['straps'] }, { deliveryAddress: '9 Elm St' }])(
    'is refused with %j',
    async (changes) => {
      expect((await resendRequest(changes)).body.code).toBe('duplicate_request');
    },
  );
});

test('a late cancellation refunds extras and delivery in full', async () => {
  const { renter, booking } = await bookWithOptions(scene, ALL_OPTIONS);
  api.setClock(addHours(booking.startsAt, -47));
  const { body } = await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(body.refundCents).toBe(236_00);
});

test('an extension adds only the daily extras', async () => {
  const { renter, booking } = await bookWithOptions(scene, ALL_OPTIONS);
  const query = { endDate: addDays(booking.endDate, 1) };
  const { body } = await renter.get(`/bookings/${booking.id}/change-quote`, query).expect(200);
  expect(body.differenceCents).toBe(74_00);
});

test('a late day adds only the daily extras', async () => {
  const trip = await bookWithOptions(scene, ALL_OPTIONS);
  await handOver(trip, 'pickup');
  api.setClock(addHours(trip.booking.dueAt, 3));
  await handOver(trip, 'return');
  const { body } = await trip.owner.post(`/bookings/${trip.booking.id}/bill`, {}).expect(201);
  expect(body.totalCents).toBe(74_00);
});
