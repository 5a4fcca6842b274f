import { randomUUID } from 'node:crypto';
import { addDays } from '@towfolk/domain/dates';
import { countTripDays, priceTrip } from '@towfolk/domain/pricing';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from '../../../dev/standIns/testMoney.js';
import { publishListing } from './listings.js';

export { TEST_BANK_ACCOUNTS, TEST_CARDS };

/** By default: three days from ten days ahead, with Premium. On a $40 trailer that is $207. */
export function requestBody(listing, overrides = {}) {
  const { startDate = addDays(listing.today, 10), coverageTier = 'premium' } = overrides;
  const { endDate = addDays(startDate, 3) } = overrides;
  const days = countTripDays({ startDate, endDate });
  const { totalCents } = priceTrip({ dayPriceCents: listing.dayPriceCents, days, coverageTier });
  const terms = { listingId: listing.id, startDate, endDate, coverageTier, totalCents };
  return { id: randomUUID(), ...terms, card: TEST_CARDS.good, ...overrides };
}

export const requestTrip = async (renter, listing, overrides) =>
  (await renter.post('/bookings', requestBody(listing, overrides)).expect(201)).body;

export const acceptTrip = async (owner, { id }) =>
  (await owner.post(`/bookings/${id}/accept`).expect(200)).body;

export const readTrip = async (person, { id }) =>
  (await person.get(`/bookings/${id}`).expect(200)).body;

export const addPayoutAccount = (owner, account = TEST_BANK_ACCOUNTS.good) =>
  owner.put('/payout-account', account).expect(200);

/** `{ renter, owner, listing }`: any that aren't given are new, the owner with a payout account. */
export async function setScene(api, given = {}) {
  const renter = given.renter ?? (await api.signUp({ name: 'Sam Rivera' }));
  const owner = given.owner ?? (await api.signUp({ name: 'Olivia Hart' }));
  if (!given.owner) await addPayoutAccount(owner);
  return { renter, owner, listing: given.listing ?? (await publishListing(owner)) };
}

/** The scene and its `booking`. Options other than the scene's go into the request. */
export async function requestedTrip(api, { renter, owner, listing, ...overrides } = {}) {
  const scene = await setScene(api, { renter, owner, listing });
  return { ...scene, booking: await requestTrip(scene.renter, scene.listing, overrides) };
}

export async function acceptedTrip(api, options) {
  const trip = await requestedTrip(api, options);
  return { ...trip, booking: await acceptTrip(trip.owner, trip.booking) };
}

/** What the gateway did for a booking, once the queue is idle: `['authorize 20700', …]`. */
export async function movesOf(api, { id }) {
  await api.waitForJobs();
  return (await api.gateway.ledger(id)).map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}

/** The titles of a person's notifications, newest first. */
export const noticesOf = async (person) =>
  (await person.get('/notifications').expect(200)).body.items.map(({ title }) => title);
