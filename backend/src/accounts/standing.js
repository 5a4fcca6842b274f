import { formatFullDay } from '@towfolk/domain/format';
import { isIdValidOn } from '@towfolk/domain/verification';
import { forbidden } from '../http/refusal.js';

export const isInGoodStanding = (user) => user.idStatus === 'verified' && !user.suspendedAt;

export function assertNotSuspended(user) {
  if (user.suspendedAt) {
    throw forbidden('account_suspended', 'Your account is suspended. Contact support from Help.');
  }
}

export function assertVerified(user) {
  assertNotSuspended(user);
  if (!isInGoodStanding(user)) {
    throw forbidden('verification_required', 'Verify your ID before you book or list a trailer.');
  }
}

export function assertIdCoversTrip(renter, { endDate }) {
  if (!isIdValidOn(renter, endDate)) {
    const message = `This trip ends after your ID’s expiry date, ${formatFullDay(renter.idExpiresOn)}. Add a new ID in Profile, under ID verification.`;
    throw forbidden('id_expires', message);
  }
}
