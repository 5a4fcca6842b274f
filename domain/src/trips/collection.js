// The host collects a delivered trailer, so only a failed collection shows that its renter is late.
import { isDelivered } from '../delivery/index.js';

/** Null if there was no failed collection, or if the trip has since been extended past it. */
export const getCollectionFailureTime = ({ collectionFailedAt, dueAt }) =>
  collectionFailedAt && collectionFailedAt >= dueAt ? collectionFailedAt : null;

/** Whether a delay may be the host's own. The backend's attention.js mirrors this in SQL. */
const awaitsCollection = (booking) => isDelivered(booking) && !getCollectionFailureTime(booking);

/** The changes to a booking whose trailer is found missing or not ready `at` an instant. */
export const buildCollectionFailure = (booking, at) =>
  awaitsCollection(booking) ? { collectionFailedAt: at } : {};

const wasDroppedOff = ({ status, renterRecordedPickup, ownerRecordedPickup, pickupDeniedAt }) =>
  status === 'active' ||
  (status === 'accepted' && (renterRecordedPickup || ownerRecordedPickup) && !pickupDeniedAt);

export const canReportFailedCollection = (booking, now) =>
  awaitsCollection(booking) &&
  wasDroppedOff(booking) &&
  !booking.returnRecordedAt &&
  now >= booking.dueAt;
