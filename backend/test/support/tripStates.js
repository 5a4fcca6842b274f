import { BookingTransitions } from '../../src/bookings/bookingTransitions.js';
import { ClaimDecisions } from '../../src/claims/claimDecisions.js';
import { acceptedTrip, readTrip } from './trips.js';

/** Runs one event through the transition table, without the route or inspection that leads to it. */
export function applyEvent(api, { id }, event, actor = 'owner') {
  const transitions = api.app.get(BookingTransitions);
  return api.database.transaction(async (tx) =>
    transitions.applyEvent(tx, await transitions.lockBooking(tx, id), event, { actor }),
  );
}

const reread = async (trip) => ({ ...trip, booking: await readTrip(trip.owner, trip.booking) });

// Each of these moves the clock to the moment when its state begins.

export async function activeTrip(api, options) {
  const trip = await acceptedTrip(api, options);
  api.setClock(trip.booking.startsAt);
  await applyEvent(api, trip.booking, 'pickup');
  return reread(trip);
}

export async function returnedTrip(api, options) {
  const trip = await activeTrip(api, options);
  api.setClock(trip.booking.dueAt);
  await applyEvent(api, trip.booking, 'return');
  return reread(trip);
}

export async function completedTrip(api, options) {
  const trip = await returnedTrip(api, options);
  await api.advanceHours(48);
  return reread(trip);
}

export const damageReport = async (reporter, amountCents = 450_00) => ({
  photoIds: await reporter.uploadPhotos('claim'),
  text: 'The left fender is bent.',
  amountCents,
});

/** The owner has reported damage, and the renter has answered. */
export async function disputedTrip(api, options) {
  const trip = await returnedTrip(api, options);
  const path = `/bookings/${trip.booking.id}/claim`;
  await trip.owner.post(path, await damageReport(trip.owner)).expect(201);
  await trip.renter.post(`${path}/answer`, { text: 'I clipped a post.' }).expect(200);
  return reread(trip);
}

export const decideClaim = (api, { id }, decision) =>
  api.database.transaction((tx) =>
    api.app
      .get(ClaimDecisions)
      .decide(tx, id, { reason: 'The photos show new damage.', ...decision }),
  );

/** A completed trip without coverage, whose renter owes `damageCents`. Adds its `balance`. */
export async function createTripWithBalance(api, { damageCents = 300_00, ...options } = {}) {
  const disputed = await disputedTrip(api, { coverageTier: 'none', ...options });
  await decideClaim(api, disputed.booking, { damageCents });
  const trip = await reread(disputed);
  return { ...trip, balance: trip.booking.balances[0] };
}
