import { addHours } from '@towfolk/domain/dates';
import { confirmInspection, handOver, recordInspection } from './inspections.js';
import { publishListing } from './listings.js';
import { acceptedTrip, addPayoutAccount, readTrip } from './trips.js';

export const CLEANING_FEE = { id: 'cleaning', name: 'Cleaning', priceCents: 50_00 };
export const DUMPING_FEE = { id: 'dumping', name: 'Dumping', priceCents: 200_01 };
export const SELF_SERVICE = { selfService: true, accessCode: 'Lockbox 48213' };

/** An accepted trip on a new listing that has `listingFields`. Other options go into the request. */
export async function createTripOnListing(api, listingFields, options) {
  const owner = await api.signUp({ name: 'Olivia Hart' });
  await addPayoutAccount(owner);
  return acceptedTrip(api, {
    owner,
    listing: await publishListing(owner, listingFields),
    ...options,
  });
}

/** An accepted self-service trip, with the clock at its pickup time. */
export async function createSelfServiceTrip(api) {
  const trip = await createTripOnListing(api, SELF_SERVICE);
  api.setClock(trip.booking.startsAt);
  return trip;
}

/** The $207 trip with two listed fees, returned `lateHours` late. A late day costs $69. */
export async function createLateTrip(
  api,
  { lateHours = 25, recordedLateHours = lateHours, ...options } = {},
) {
  const trip = await createTripOnListing(api, { fees: [CLEANING_FEE, DUMPING_FEE] }, options);
  const { renter, owner, booking } = trip;
  await handOver(trip, 'pickup');
  api.setClock(addHours(booking.dueAt, lateHours));
  const recordedAt = addHours(booking.dueAt, recordedLateHours);
  const inspection = await recordInspection(renter, booking, 'return', {
    confirm: true,
    recordedAt,
  });
  await confirmInspection(owner, inspection).expect(200);
  return { ...trip, booking: await readTrip(owner, booking) };
}

export const getBillPath = ({ booking }) => `/bookings/${booking.id}/bill`;

export const buildBilledFee = async ({ owner }, { id }) => ({
  id,
  photoIds: await owner.uploadPhotos('claim'),
});

/** A late trip whose owner has billed its late days and `fees`: $138 by default. */
export async function createBilledTrip(api, { fees = [], ...options } = {}) {
  const trip = await createLateTrip(api, options);
  const body = { fees: await Promise.all(fees.map((fee) => buildBilledFee(trip, fee))) };
  await trip.owner.post(getBillPath(trip), body).expect(201);
  return trip;
}

export async function createDisputedBillTrip(api, options) {
  const trip = await createBilledTrip(api, options);
  await trip.renter.post(`${getBillPath(trip)}/dispute`, { reason: 'I was on time.' }).expect(200);
  return trip;
}

/** A self-service return, 3 hours late and confirmed by silence, billed $119 with the cleaning fee. */
export async function createDeniableBilledTrip(api, options) {
  const listingFields = { ...SELF_SERVICE, fees: [CLEANING_FEE, DUMPING_FEE] };
  const trip = await createTripOnListing(api, listingFields, options);
  await handOver(trip, 'pickup');
  api.setClock(addHours(trip.booking.dueAt, 3));
  const inspection = await recordInspection(trip.renter, trip.booking, 'return', { confirm: true });
  await api.advanceHours(12);
  const fees = [await buildBilledFee(trip, CLEANING_FEE)];
  await trip.owner.post(getBillPath(trip), { fees }).expect(201);
  return { ...trip, inspection };
}
