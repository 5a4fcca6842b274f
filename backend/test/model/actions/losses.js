import { addHours } from '@towfolk/domain/dates';
import { cancelTrip, declineRequests, isOverdue, listTripsOn } from '../rules.js';
import { recordFailedCollection } from './collections.js';
import { listStaffTargets, postAsStaff } from './targets.js';

function pauseListing(world, listing) {
  listing.status = 'paused';
  declineRequests(listTripsOn(world, listing));
}

/** What the decision on a dispute does to a trailer that is gone for good. */
export function writeOffTrailer({ listing, lossCause }, world) {
  if (lossCause !== 'never_returned' && lossCause !== 'theft') return;
  pauseListing(world, listing);
  for (const trip of listTripsOn(world, listing)) {
    if (trip.status === 'accepted' && !trip.pickupWitnesses.has('renter')) {
      cancelTrip(trip, 'system', world);
    }
  }
}

export const LOSS_ACTIONS = [
  {
    name: 'agent disputes',
    getOffer: ({ cause }) => (cause === 'never_returned' ? 'escalate' : 'reportLoss'),
    getWeight: (world) => (world.trips.some((trip) => isOverdue(trip, world)) ? 30 : 6),
    listTargets: (world) =>
      listStaffTargets(world).flatMap((target) =>
        ['never_returned', 'wreck', 'theft'].map((cause) => ({ ...target, cause })),
      ),
    isAllowed: ({ trip, cause }, { now }) =>
      trip.status === 'active' && (cause !== 'never_returned' || now >= trip.dueAt),
    send: ({ trip, cause }, world) => postAsStaff({ trip }, world, 'dispute', { cause }),
    update({ trip, cause }, world) {
      trip.status = 'disputed';
      trip.lossCause = cause;
      recordFailedCollection({ trip }, world);
      trip.claim = { respondent: 'renter', answerBy: addHours(world.now, 48) };
      pauseListing(world, trip.listing);
    },
  },
  {
    name: 'agent withdraws the dispute',
    offer: 'withdrawDispute',
    weight: 10,
    listTargets: listStaffTargets,
    isAllowed: ({ trip }) => trip.status === 'disputed' && trip.lossCause,
    send: (target, world) => postAsStaff(target, world, 'withdraw-dispute'),
    update({ trip }) {
      Object.assign(trip, { status: 'active', lossCause: null, claim: null });
    },
  },
];
