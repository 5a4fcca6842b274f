import { buildExtension, createTripWithChange } from '../changes.js';
import { acceptedTrip } from '../trips.js';
import { defineNewTripRequest } from './trips.js';

const defineAnswerRequest =
  (role, body) =>
  async ({ api }) => {
    const trip = await createTripWithChange(api);
    return { party: trip[role], params: { id: trip.booking.id, changeId: trip.change.id }, body };
  };

export const CHANGE_REQUESTS = {
  'GET /bookings/{id}/change-options': defineNewTripRequest(acceptedTrip, 'renter'),
  'GET /bookings/{id}/change-quote': async ({ api }) => {
    const { renter, booking } = await acceptedTrip(api);
    return { party: renter, params: { id: booking.id }, query: { endDate: booking.endDate } };
  },
  'POST /bookings/{id}/changes': async ({ api }) => {
    const trip = await acceptedTrip(api);
    return {
      party: trip.renter,
      params: { id: trip.booking.id },
      body: await buildExtension(trip),
    };
  },
  'POST /bookings/{id}/changes/{changeId}/accept': defineAnswerRequest('owner'),
  'POST /bookings/{id}/changes/{changeId}/decline': defineAnswerRequest('owner', {
    reason: 'I need it that day.',
  }),
  'POST /bookings/{id}/changes/{changeId}/withdraw': defineAnswerRequest('renter'),
};
