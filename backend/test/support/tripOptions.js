import { handOver } from './inspections.js';
import { publishListing } from './listings.js';
import { acceptTrip, requestBody, requestTrip, setScene } from './trips.js';

export const STRAPS = { id: 'straps', name: 'Ratchet straps', priceCents: 10_00, per: 'trip' };
export const DOLLY = { id: 'dolly', name: 'Dolly', priceCents: 5_00, per: 'day' };
export const DELIVERY = { radiusMi: 30, baseCents: 25_00, perMileCents: 3_00 };

/** 12.2 miles from the default listing's ZIP center, which makes the delivery $64. */
export const DESTINATION = { deliveryZip: '78726', deliveryAddress: '4718 Quillwort Dr' };

/** A scene whose listing offers both extras and delivery, besides `listingFields`. */
export async function createOptionsScene(api, listingFields) {
  const { renter, owner } = await setScene(api, { listing: {} });
  const fields = { extras: [STRAPS, DOLLY], delivery: DELIVERY, ...listingFields };
  return { renter, owner, listing: await publishListing(owner, fields) };
}

/** The quote for the default request with `options`. */
export function getQuote({ renter, listing }, { extraIds = [], deliveryZip } = {}) {
  const { startDate, endDate, coverageTier } = requestBody(listing);
  const query = { startDate, endDate, coverageTier, deliveryZip, extraIds: extraIds.join(',') };
  return renter.get(`/listings/${listing.id}/quote`, query);
}

/** The scene and its `booking`, requested with `options` at the quoted total. */
export async function requestWithOptions(scene, options) {
  const { totalCents } = (await getQuote(scene, options).expect(200)).body;
  const booking = await requestTrip(scene.renter, scene.listing, { ...options, totalCents });
  return { ...scene, booking };
}

export async function bookWithOptions(scene, options) {
  const { booking } = await requestWithOptions(scene, options);
  return { ...scene, booking: await acceptTrip(scene.owner, booking) };
}

/** An active, delivered trip, with the clock at its collection time. */
export async function createTripToCollect(api) {
  const trip = await bookWithOptions(await createOptionsScene(api), DESTINATION);
  await handOver(trip, 'pickup');
  api.setClock(trip.booking.dueAt);
  return trip;
}
