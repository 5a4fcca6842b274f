import {
  CHANGE_ACTIONS,
  findChangeObstacle,
  formatDifference,
  isChangeable,
  isRetryable,
  MAX_UNACCEPTED_CHANGES,
} from '@towfolk/domain/changes';
import { getSlotTimes } from '@towfolk/domain/trips';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { assertIdCoversTrip, assertVerified, isInGoodStanding } from '../accounts/standing.js';
import { getEligibility } from '../bookings/acceptObstacles.js';
import { users } from '../database/schema/accounts.js';
import { tripChanges } from '../database/schema/tripChanges.js';
import { conflict, forbidden, invalid } from '../http/refusal.js';

const STAY_TERMS = ['startDate', 'endDate', 'pickupTime', 'returnTime'];

const CLOSED_MESSAGES = {
  accepted: 'This change is already accepted.',
  declined: 'This change was declined.',
  withdrawn: 'This change was withdrawn.',
  expired: 'This change has expired.',
  unpaid: 'This change ended when the card couldn’t be charged.',
};

function explainUnchangeable({ status, earlierLateDays, takedownReason }) {
  if (status === 'active' && earlierLateDays)
    return 'This trip was billed as late, so it can’t be extended.';
  if (status === 'requested') return 'To change a request, withdraw it and send a new one.';
  return takedownReason
    ? 'This trailer is no longer listed, so its trips can’t be changed.'
    : 'This trip has ended, so it can’t be changed.';
}

export function assertChangeableBy(booking, role) {
  if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can ask for a change.');
  if (!isChangeable(booking)) throw conflict('wrong_state', explainUnchangeable(booking));
}

export function assertRoleMay(role, action) {
  if (CHANGE_ACTIONS[role].includes(action)) return;
  throw forbidden('wrong_party', `Only the ${role === 'owner' ? 'renter' : 'host'} can do that.`);
}

export function assertOpen({ status }) {
  if (status !== 'requested') throw conflict('wrong_state', CLOSED_MESSAGES[status]);
}

/** Whether `request` repeats `stored`, the change that has its id. Refuses any other reuse of an id. */
export function isRepeatOf(stored, booking, request) {
  if (stored.bookingId !== booking.id) {
    throw conflict('id_taken', 'This change’s id is already in use. Start the change again.');
  }
  if (isRetryable(stored)) return false;
  const terms = { ...stored, ...getSlotTimes({ ...stored, timeZone: booking.timeZone }) };
  if (STAY_TERMS.some((term) => request[term] && request[term] !== terms[term])) {
    const message = 'Your earlier change went through, with other dates or times. Check your trip.';
    throw conflict('duplicate_change', message);
  }
  return true;
}

export async function assertRoomForChange(db, { id, openChangeId }) {
  if (openChangeId) {
    throw conflict(
      'change_open',
      'This trip has a change waiting. Withdraw it to ask for another.',
    );
  }
  const isUnaccepted = and(eq(tripChanges.bookingId, id), ne(tripChanges.status, 'accepted'));
  if ((await db.$count(tripChanges, isUnaccepted)) >= MAX_UNACCEPTED_CHANGES) {
    const message = `That is ${MAX_UNACCEPTED_CHANGES} changes that didn’t go through on this trip. Contact support from Help.`;
    throw conflict('too_many_changes', message);
  }
}

export function assertShownQuote(request, quote) {
  if (quote.isUnchanged) {
    throw invalid({ endDate: 'Choose a date or time that differs from your trip’s.' }, 'no_change');
  }
  if (quote.differenceCents !== request.differenceCents) {
    const message = `With this change, your trip now costs ${formatDifference(quote.differenceCents)}. Check it, then try again.`;
    throw conflict('price_changed', message, { quote });
  }
}

async function loadParties(db, { renterId, ownerId }) {
  const ids = [renterId, ownerId];
  const people = await db.select().from(users).where(inArray(users.id, ids));
  return ids.map((userId) => people.find(({ id }) => id === userId));
}

export async function assertPartiesMayPropose(db, booking, stay) {
  const [renter, owner] = await loadParties(db, booking);
  assertVerified(renter);
  if (stay.endDate > booking.endDate) assertIdCoversTrip(renter, stay);
  if (!isInGoodStanding(owner)) {
    throw conflict('host_unavailable', 'This host can’t take changes right now.');
  }
}

export async function assertAcceptable(db, booking, change, calendar) {
  const [renter, owner] = await loadParties(db, booking);
  const facts = { ...getEligibility({ renter, owner }), calendar };
  const obstacle = findChangeObstacle(change, booking, facts);
  if (obstacle) throw conflict(obstacle.code, obstacle.message);
}
