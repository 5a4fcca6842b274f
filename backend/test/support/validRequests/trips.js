import { recordInspection } from '../inspections.js';
import { createTripToCollect } from '../tripOptions.js';
import { acceptedTrip, requestBody, requestedTrip, TEST_CARDS } from '../trips.js';
import { createTripWithBalance, damageReport, returnedTrip } from '../tripStates.js';
import { createClaimedTrip, createCompletedTrip, createInspectedTrip } from './fixtures.js';

const defineTripRequest = (role) => (trip) => ({
  party: trip[role],
  params: { id: trip.booking.id },
});

/** A request with `body` about a trip from `createTrip(api)`, with its `role` as the party. */
export const defineNewTripRequest = (createTrip, role, body) => async (fixtures) => ({
  ...defineTripRequest(role)(await createTrip(fixtures.api)),
  body,
});

async function createUncollectedTrip(api) {
  const trip = await acceptedTrip(api);
  api.setClock(trip.booking.dueAt);
  return trip;
}

export const TRIP_REQUESTS = {
  'POST /bookings': async ({ api, listing }) => ({
    party: await api.signUp(),
    body: requestBody(listing, {
      startDate: '2027-04-01',
      note: 'I’m moving a mower.',
      towVehicle: { name: 'Ford F-150', towRatingLb: 9000, hitches: ['ball_2in'] },
    }),
  }),
  'GET /bookings': ({ renter }) => ({ party: renter }),
  'GET /bookings/{id}': defineTripRequest('renter'),
  'POST /bookings/{id}/accept': defineNewTripRequest(requestedTrip, 'owner'),
  'POST /bookings/{id}/decline': defineNewTripRequest(requestedTrip, 'owner', {
    reason: 'I’m away.',
  }),
  'POST /bookings/{id}/cancel': defineNewTripRequest(acceptedTrip, 'renter', {
    refundCents: 207_00,
  }),
  'POST /bookings/{id}/deny-pickup': defineNewTripRequest(createUncollectedTrip, 'renter', {
    reason: 'The host never came.',
  }),
  'POST /bookings/{id}/failed-collection': defineNewTripRequest(createTripToCollect, 'owner'),

  'GET /inspections': ({ renter, booking }) => ({
    party: renter,
    query: { bookingId: booking.id },
  }),
  'POST /inspections': async ({ api }) => {
    const { renter, booking } = await acceptedTrip(api);
    const photoIds = await renter.uploadPhotos('inspection', 4);
    return { party: renter, body: { bookingId: booking.id, kind: 'pickup', photoIds } };
  },
  'POST /inspections/{id}/confirm': async ({ api }) => {
    const { owner, inspection } = await createInspectedTrip(api);
    return { party: owner, params: { id: inspection.id }, body: { revision: inspection.revision } };
  },
  'POST /inspections/{id}/not-returned': async ({ api }) => {
    const { owner, renter, booking } = await createInspectedTrip(api);
    const { id } = await recordInspection(renter, booking, 'return');
    return { party: owner, params: { id }, body: { text: 'My driveway is empty.' } };
  },

  'GET /bookings/{id}/claim': defineTripRequest('renter'),
  'POST /bookings/{id}/claim': async ({ api }) => {
    const trip = await returnedTrip(api);
    return { ...defineTripRequest('owner')(trip), body: await damageReport(trip.owner) };
  },
  'POST /bookings/{id}/claim/answer': defineNewTripRequest(createClaimedTrip, 'renter', {
    text: 'It was bent at pickup.',
  }),
  'POST /bookings/{id}/claim/pay': defineNewTripRequest(createTripWithBalance, 'renter', {
    card: TEST_CARDS.good,
  }),

  'POST /reviews': async ({ api }) => {
    const { renter, booking } = await createCompletedTrip(api);
    return { party: renter, body: { bookingId: booking.id, stars: 5, text: 'Towed well.' } };
  },
  'GET /bookings/{id}/reviews': defineTripRequest('renter'),
  'GET /people/{id}/reviews': ({ owner }) => ({ party: owner, params: { id: owner.id } }),
};
