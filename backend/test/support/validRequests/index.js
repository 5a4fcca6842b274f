import { randomUUID } from 'node:crypto';
import { ACCOUNT_REQUESTS } from './accounts.js';
import { BILL_REQUESTS } from './bills.js';
import { FLEET_REQUESTS } from './fleet.js';
import { CHANGE_REQUESTS } from './changes.js';
import { LISTING_REQUESTS } from './listings.js';
import { MONEY_REQUESTS } from './money.js';
import { STAFF_REQUESTS } from './staff.js';
import { TRIP_REQUESTS } from './trips.js';

export { useSharedFixtures } from './fixtures.js';

/**
 * For each route, a function from the shared fixtures to a request that succeeds:
 * `{ party, params?, query?, body?, form? }`. `party` is the client of the user whose record it is.
 * An entry may also replace the `stranger` or `staff` client.
 */
export const VALID_REQUESTS = {
  ...ACCOUNT_REQUESTS,
  ...LISTING_REQUESTS,
  ...FLEET_REQUESTS,
  ...TRIP_REQUESTS,
  ...MONEY_REQUESTS,
  ...BILL_REQUESTS,
  ...CHANGE_REQUESTS,
  ...STAFF_REQUESTS,
};

/** For each socket event, a function from the shared fixtures to a payload that the renter may send. */
export const VALID_EVENTS = {
  'message:send': ({ booking }) => ({
    id: randomUUID(),
    conversationId: booking.conversationId,
    text: 'See you at nine.',
  }),
  'conversation:read': ({ booking }) => ({ conversationId: booking.conversationId, seq: 1 }),
};

/** Creates the records that `route` needs. The result also holds a client for each caller. */
export async function createValidRequest(route, fixtures) {
  const { api, stranger, staff } = fixtures;
  return { route, guest: api.guest, stranger, staff, ...(await VALID_REQUESTS[route](fixtures)) };
}
