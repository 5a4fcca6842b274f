import { requestBody } from '../../backend/test/support/trips.js';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from '../../dev/standIns/testMoney.js';
import { publishListing } from './listings.js';

export { TEST_BANK_ACCOUNTS, TEST_CARDS };

export const requestTrip = (renter, listing, overrides) =>
  renter.post('/bookings', requestBody(listing, overrides));

export const addPayoutAccount = (owner, account = TEST_BANK_ACCOUNTS.good) =>
  owner.put('/payout-account', account);

/** `{ renter, owner, listing, booking }`: any not given are new. Other options go into the request. */
export async function requestedTrip(signUp, { renter, owner, listing, ...overrides } = {}) {
  renter ??= await signUp({ name: 'Sam Rivera' });
  if (!owner) {
    owner = await signUp({ name: 'Olivia Hart' });
    await addPayoutAccount(owner);
  }
  listing ??= await publishListing(owner);
  return { renter, owner, listing, booking: await requestTrip(renter, listing, overrides) };
}

export async function acceptedTrip(signUp, options) {
  const trip = await requestedTrip(signUp, options);
  return { ...trip, booking: await trip.owner.post(`/bookings/${trip.booking.id}/accept`) };
}

/** What the gateway did for a booking, once the queue is idle: `['authorize 20700', …]`. */
export async function movesOf(devConsole, { id }) {
  await devConsole.advanceHours(0);
  const { items } = await devConsole.get(`/payments?bookingId=${id}`);
  return items.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}
