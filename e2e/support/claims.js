import { handOver } from './inspections.js';
import { acceptedTrip } from './trips.js';

/** `options` are those of acceptedTrip, whose result this also returns. */
export async function createReturnedTrip(signUp, options) {
  const trip = await acceptedTrip(signUp, options);
  await handOver(trip, 'pickup');
  await handOver(trip, 'return');
  return trip;
}

export async function reportDamage({ owner, booking }) {
  await owner.post(`/bookings/${booking.id}/claim`, {
    photoIds: await owner.uploadPhotos('claim', 2),
    text: 'The left fender is bent, and the marker light on it is broken.',
    amountCents: 1_400_00,
  });
}

export async function answerClaim({ renter, booking }) {
  await renter.post(`/bookings/${booking.id}/claim/answer`, {
    text: 'I clipped a post, but the fender was rusty before.',
  });
}

/** Completes the trip, which opens its reviews. */
export async function decideClaim(agent, { booking }, { damageCents = 1_250_00 } = {}) {
  await agent.post(`/staff/bookings/${booking.id}/decide`, {
    damageCents,
    reason: 'The dent is new, but the quote includes older rust.',
  });
}

/** Submits both parties' reviews, which publishes them. */
export async function publishReviews({ renter, owner, booking: { id: bookingId } }) {
  await renter.post('/reviews', { bookingId, stars: 4, text: 'Tracked straight at 65.' });
  await owner.post('/reviews', { bookingId, stars: 5, text: 'Honest about the dent.' });
}
