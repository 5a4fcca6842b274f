import {
  canMovePickup,
  findExpiryCause,
  isChangeable,
  listChangeActions,
} from '@towfolk/domain/changes';
import { getSlotTimes } from '@towfolk/domain/trips';
import { isInGoodStanding } from '../accounts/standing.js';

// prettier-ignore
const OPEN_COLUMNS = [
  'id', 'status', 'cause', 'reason', 'isInstant', 'startDate', 'endDate', 'days', 'startsAt', 'dueAt',
  'previous', 'differenceCents', 'payoutDifferenceCents', 'createdAt', 'respondBy', 'closedAt',
];

/** An expiry shows from its deadline, whether or not a sweep has stored it. */
function applyExpiry(change, booking, now) {
  const cause = change.status === 'requested' && findExpiryCause(change, booking, now);
  return cause ? { ...change, status: 'expired', cause, closedAt: change.respondBy } : change;
}

const presentChange = (change, { booking: { timeZone }, acceptObstacle }, viewer, now) => ({
  ...Object.fromEntries(OPEN_COLUMNS.map((column) => [column, change[column]])),
  ...getSlotTimes({ ...change, timeZone }),
  isCapturing: change.status === 'requested' && Boolean(change.captureId),
  actions: listChangeActions(change, viewer, now, acceptObstacle),
});

/** The fields of a Booking about changing it. `viewer` is renter, owner or staff. */
export function presentBookingChanges(record, viewer, now) {
  const { booking, renter, owner, changes: rows } = record;
  const changes = rows.map((row) =>
    presentChange(applyExpiry(row, booking, now), record, viewer, now),
  );
  const openChange = changes.find(({ status }) => status === 'requested') ?? null;
  // A renter who only has to verify their ID is told so by the proposal's refusal.
  const arePartiesEligible = !renter.suspendedAt && isInGoodStanding(owner);
  const canChange =
    viewer === 'renter' && arePartiesEligible && isChangeable(booking) && !openChange;
  return {
    changes,
    openChange,
    canChange,
    canMovePickup: canChange && canMovePickup(booking, now),
    changedLateAt: booking.changedLateAt,
  };
}
