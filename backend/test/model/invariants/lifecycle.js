import { addHours } from '@towfolk/domain/dates';
import { canBill } from '../actions/bills.js';
import { canChange } from '../actions/changes.js';
import { hasBegunPickup, isOpen, isOverdue, listOutTrips } from '../rules.js';

const FORWARD_OFFERS = ['cancel', 'pickup', 'return', 'resolve'];

function checkOffers(trip, role, view, moves) {
  const allowedMoves = moves.filter(
    ({ isAllowed, target }) => isAllowed && target.trip === trip && target.role === role,
  );
  expect({ role, changeActions: view.openChange?.actions ?? [] }).toEqual({
    role,
    changeActions: allowedMoves.flatMap(({ action }) => action.changeOffer ?? []),
  });
  const expected = allowedMoves
    .map(({ action, target }) => action.offer ?? action.getOffer?.(target))
    .filter(Boolean);
  expect({ role, actions: new Set(view.actions) }).toEqual({ role, actions: new Set(expected) });
}

/** An agent can move the trip on alone, or a deadline ahead will. */
function checkWayForward({ now }, { status, actions, claimBy, claim }) {
  const deadline = { returned: claimBy, disputed: claim?.answerBy }[status];
  const hasWayForward =
    actions.some((action) => FORWARD_OFFERS.includes(action)) || new Date(deadline) > now;
  expect({ status, hasWayForward }).toEqual({ status, hasWayForward: true });
}

/**
 * A trailer in doubt waives the late fee, and nothing else does. Once the doubt ends, the waiver
 * stays only if the renter was notified, so the model takes that from the reply.
 */
function checkWaiver(world, trip, view) {
  const isWaiting = !hasBegunPickup(trip) && world.now >= addHours(trip.startsAt, -24);
  const isOut = listOutTrips(world, trip.listing).some(({ startsAt }) => startsAt < trip.startsAt);
  const isInDoubt = Boolean(trip.listing.isTakenDown) || (isWaiting && isOut);
  expect({ hasAlert: Boolean(view.trailerAlert) }).toEqual({ hasAlert: isInDoubt });
  if (isInDoubt || !trip.isFeeWaived) expect(view).toMatchObject({ lateFeeWaived: isInDoubt });
  trip.isFeeWaived = view.lateFeeWaived;
}

export function checkLifecycle(world, trip, views, moves) {
  for (const [role, view] of Object.entries(views)) {
    expect(view).toMatchObject({ status: trip.status, overdue: isOverdue(trip, world) });
    expect(view.history.at(-1)).toMatchObject({ status: trip.status });
    expect(view).toMatchObject({
      dueAt: trip.dueAt.toISOString(),
      openChange: trip.change && { id: trip.change.id },
      canChange: canChange({ trip, role }),
      canBill: canBill({ trip, role }, world),
      bill: trip.bill ? { status: trip.bill.status } : null,
    });
    checkOffers(trip, role, view, moves);
  }
  if (isOpen(trip)) checkWayForward(world, views.staff);
  if (trip.status === 'accepted') checkWaiver(world, trip, views.renter);
}
