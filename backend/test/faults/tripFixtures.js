import {
  buildBilledFee,
  CLEANING_FEE,
  createTripOnListing,
  getBillPath,
} from '../support/bills.js';
import { handOver } from '../support/inspections.js';
import { acceptedTrip, requestedTrip } from '../support/trips.js';

// Unlike support/tripStates.js, these use only HTTP routes, since the servers are other processes.

async function createActiveTrip(cluster, options) {
  const trip = await acceptedTrip(cluster, options);
  await handOver(trip, 'pickup');
  return trip;
}

async function createReturnedTrip(cluster, options) {
  const trip = await createActiveTrip(cluster, options);
  await handOver(trip, 'return');
  return trip;
}

/** The owner reports damage and the renter answers, so that an agent can decide at once. */
export async function fileClaim({ owner, renter, booking }) {
  const path = `/bookings/${booking.id}/claim`;
  const photoIds = await owner.uploadPhotos('claim');
  await owner.post(path, { photoIds, text: 'A fender is bent.', amountCents: 300_00 }).expect(201);
  await renter.post(`${path}/answer`, { text: 'I clipped a post.' }).expect(200);
}

export async function createDisputedTrip(cluster, options) {
  const trip = await createReturnedTrip(cluster, options);
  await fileClaim(trip);
  return trip;
}

/** A returned trip whose owner has billed a $50 fee. */
export async function createTripWithFeeBill(cluster) {
  const trip = await createTripOnListing(cluster, { fees: [CLEANING_FEE] });
  await handOver(trip, 'pickup');
  await handOver(trip, 'return');
  await trip.owner
    .post(getBillPath(trip), { fees: [await buildBilledFee(trip, CLEANING_FEE)] })
    .expect(201);
  return trip;
}

export const sendClaimDecision = (agent, booking) =>
  agent.post(`/staff/bookings/${booking.id}/decide`, {
    damageCents: 300_00,
    reason: 'The photos show new damage.',
  });

export async function createTripsInEveryStatus(cluster) {
  // These two become expired and completed.
  const { renter, owner } = await requestedTrip(cluster);
  const parties = { renter, owner };
  await createReturnedTrip(cluster, parties);
  await cluster.advanceHours(48);

  const declined = await requestedTrip(cluster, parties);
  await owner.post(`/bookings/${declined.booking.id}/decline`).expect(200);
  const cancelled = await acceptedTrip(cluster, parties);
  await renter.post(`/bookings/${cancelled.booking.id}/cancel`).expect(200);
  await requestedTrip(cluster, parties);
  await acceptedTrip(cluster, parties);
  await createActiveTrip(cluster, parties);
  await createReturnedTrip(cluster, parties);
  await createDisputedTrip(cluster, parties);
}
