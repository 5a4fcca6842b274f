import { addHours } from '@towfolk/domain/dates';
import { isSelfService } from '../options.js';
import { isTaken, listTripsOn } from '../rules.js';
import { listParties, postAsParty } from './targets.js';

const isLost = (trip) => trip.status === 'disputed' && Boolean(trip.lossCause);

const hasTrailer = (trip) => isLost(trip) || (isTaken(trip) && !trip.inspections.return);

function canOpenCode({ trip, role }, world) {
  const awaitsPickup = trip.status === 'accepted' && !trip.isPickupDenied;
  const hasCode = isSelfService(trip) && (awaitsPickup || trip.status === 'active' || isLost(trip));
  if (role !== 'renter' || !hasCode) return false;
  const isPickedUp = !awaitsPickup || trip.pickupWitnesses.has('renter');
  if (trip.renter.isSuspended) return trip.isCodeOpened && isPickedUp;
  if (trip.isCodeOpened) return true;
  const isMissed = !isPickedUp && world.now >= trip.dueAt;
  const isOut = listTripsOn(world, trip.listing).some(
    (other) => other.startsAt < trip.startsAt && hasTrailer(other),
  );
  return world.now >= addHours(trip.startsAt, -1) && !isOut && !isMissed;
}

export const SELF_SERVICE_ACTIONS = [
  {
    name: 'open the access code',
    weight: 12,
    listTargets: listParties,
    isAllowed: canOpenCode,
    send: (target) => postAsParty(target, 'access-code'),
    update({ trip }) {
      trip.isCodeOpened = true;
    },
  },
];
