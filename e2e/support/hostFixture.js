import { addDays } from '@towfolk/domain/dates';
import { say } from './chat.js';
import { signUp } from './people.js';
import { acceptedTrip, requestedTrip } from './trips.js';

/** An owner with one listing, an accepted trip, two overlapping requests and two unread threads. */
export async function createHostFixture(servers) {
  const createUser = (options) => signUp(servers, options);
  const { owner, renter, listing, booking } = await acceptedTrip(createUser);
  const startDate = addDays(listing.today, 2);
  const rival = await createUser({ name: 'Dana Novak' });
  await requestedTrip(createUser, { owner, listing, renter, startDate });
  await requestedTrip(createUser, {
    owner,
    listing,
    renter: rival,
    startDate,
    note: 'For a mower.',
  });
  await say(servers, renter, booking.conversationId, ['Can I pay cash?']);
  return { owner, renter, listing, booking };
}
