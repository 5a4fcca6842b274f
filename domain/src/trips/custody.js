// Who has the trailer, as far as a booking's records tell.
import { addHours, listDays } from '../dates/index.js';

export const OVERDUE_HOURS = 1;
/** A renter is warned this long before their pickup if the trailer is still out. */
export const OUT_WARNING_HOURS = 24;
/** A self-service trip's access code opens this long before its pickup. */
export const ACCESS_CODE_HOURS = 1;

/** Why a trip is disputed before its return. */
export const LOSS_CAUSES = ['never_returned', 'wreck', 'theft'];

/** Deciding the dispute cancels the trailer's later trips. A wrecked one may be repaired in time. */
export const WRITE_OFF_CAUSES = ['never_returned', 'theft'];

export const isWriteOff = ({ lossCause }) => WRITE_OFF_CAUSES.includes(lossCause);

/** The renter has submitted or confirmed the pickup inspection, or opened the access code. */
export const isPickupUnderWay = ({ renterRecordedPickup, accessCodeOpenedAt }) =>
  Boolean(renterRecordedPickup || accessCodeOpenedAt);

/** The renter of an accepted trip may have left with the trailer, so they can't cancel alone. */
export const mayHaveTakenTrailer = (booking, now) =>
  isPickupUnderWay(booking) ||
  (Boolean(booking.ownerRecordedPickup) && now >= new Date(booking.startsAt)) ||
  now >= new Date(booking.dueAt);

export const canDenyPickup = (booking, now) =>
  booking.status === 'accepted' && !booking.pickupDeniedAt && mayHaveTakenTrailer(booking, now);

const isWithRenter = (booking) =>
  booking.status === 'active' ||
  (booking.status === 'accepted' && booking.renterRecordedPickup && !booking.pickupDeniedAt);

/** The backend's availability/trailerOut.js mirrors this in SQL. */
export const isOverdue = (booking, now) =>
  isWithRenter(booking) &&
  !booking.returnRecordedAt &&
  new Date(now) >= addHours(booking.dueAt, OVERDUE_HOURS);

/** The days for which a trailer that is still out can't be requested. */
export const listOutDays = (today) => listDays(today, 2);

/** Whether this trip's renter must hear that an earlier trip still has the trailer. */
export const awaitsTrailer = (booking, now) =>
  booking.status === 'accepted' &&
  !isPickupUnderWay(booking) &&
  now >= addHours(booking.startsAt, -OUT_WARNING_HOURS);

/** Pickup notes may hold a gate code, so they leave the trip at the return. */
export const sharesPickupNotes = ({ status, lossCause }) =>
  status === 'accepted' || status === 'active' || (status === 'disputed' && Boolean(lossCause));
