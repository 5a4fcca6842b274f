import { listParties, postAsParty } from './targets.js';

const hasFailedCollection = (trip) => trip.collectionFailedAt >= trip.dueAt;

/** The instant from which the renter is known to be late, or null while the owner may be. */
export function getLateStart(trip) {
  if (!trip.isDelivered) return trip.dueAt;
  return hasFailedCollection(trip) ? trip.collectionFailedAt : null;
}

export function recordFailedCollection({ trip }, { now }) {
  if (!getLateStart(trip)) trip.collectionFailedAt = now;
}

const isDroppedOff = ({ status, pickupWitnesses, isPickupDenied }) =>
  status === 'active' || (status === 'accepted' && pickupWitnesses.size > 0 && !isPickupDenied);

export const COLLECTION_ACTIONS = [
  {
    name: 'report a failed collection',
    offer: 'reportFailedCollection',
    weight: 30,
    listTargets: (world) => listParties(world).filter(({ trip }) => !hasFailedCollection(trip)),
    isAllowed: ({ trip, role }, { now }) =>
      role === 'owner' &&
      trip.isDelivered &&
      isDroppedOff(trip) &&
      !trip.inspections.return &&
      now >= trip.dueAt,
    send: (target) => postAsParty(target, 'failed-collection'),
    update: recordFailedCollection,
  },
];
