import { cancelTrip, hasBegunPickup, priceCancellation, ROLES } from '../rules.js';
import { listParties, listStaffTargets, postAsParty, postAsStaff } from './targets.js';

const GOODWILL_CENTS = 15_00;

function canCancel({ trip, role }, { now }) {
  if (trip.status === 'requested') return role === 'renter';
  if (trip.status !== 'accepted' || hasBegunPickup(trip)) return false;
  const mayHaveLeft = now >= (trip.pickupWitnesses.has('owner') ? trip.startsAt : trip.dueAt);
  return role === 'owner' || !mayHaveLeft;
}

export const CANCELLATION_ACTIONS = [
  {
    name: 'cancel',
    offer: 'cancel',
    weight: 9,
    listTargets: listParties,
    isAllowed: canCancel,
    send({ trip, role }, world) {
      const { refundCents } = priceCancellation(trip, role, world);
      return postAsParty({ trip, role }, 'cancel', { refundCents });
    },
    update: ({ trip, role }, world) => cancelTrip(trip, role, world),
  },
  {
    name: 'deny the pickup',
    offer: 'denyPickup',
    weight: 5,
    listTargets: (world) => listParties(world).filter(({ trip }) => !trip.isPickupDenied),
    isAllowed: ({ trip, role }, world) =>
      role === 'renter' && trip.status === 'accepted' && !canCancel({ trip, role }, world),
    send: (target) => postAsParty(target, 'deny-pickup'),
    update({ trip }) {
      trip.isPickupDenied = true;
    },
  },
  {
    name: 'agent cancels',
    offer: 'cancel',
    weight: 2,
    listTargets: (world) =>
      listStaffTargets(world).flatMap((target) => ROLES.map((party) => ({ ...target, party }))),
    isAllowed: ({ trip, party }) =>
      trip.status === 'accepted' || (trip.status === 'requested' && party === 'renter'),
    send({ trip, party }, world) {
      const { refundCents } = priceCancellation(trip, party, world);
      return postAsStaff({ trip }, world, 'cancel', { party, refundCents });
    },
    update: ({ trip, party }, world) => cancelTrip(trip, party, world),
  },
  {
    name: 'agent refunds',
    weight: 3,
    listTargets: listStaffTargets,
    isAllowed: ({ trip }) =>
      trip.chargedCents > 0 && trip.refundedCents + GOODWILL_CENTS <= trip.totalCents,
    send: ({ trip }, world) =>
      postAsStaff({ trip }, world, 'refund', {
        amountCents: GOODWILL_CENTS,
        refundedCents: trip.refundedCents,
      }),
    update({ trip }) {
      trip.refundedCents += GOODWILL_CENTS;
    },
  },
];
