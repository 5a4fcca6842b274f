import {
  buildBilledFee,
  CLEANING_FEE,
  createBilledTrip,
  createDisputedBillTrip,
  createLateTrip,
  createSelfServiceTrip,
} from '../bills.js';
import { TEST_CARDS } from '../trips.js';
import { defineNewTripRequest } from './trips.js';

export const BILL_REQUESTS = {
  'POST /bookings/{id}/access-code': defineNewTripRequest(createSelfServiceTrip, 'renter'),
  'GET /bookings/{id}/bill': ({ owner, booking }) => ({ party: owner, params: { id: booking.id } }),
  'POST /bookings/{id}/bill': async ({ api }) => {
    const trip = await createLateTrip(api);
    const body = { lateDays: 1, fees: [await buildBilledFee(trip, CLEANING_FEE)] };
    return { party: trip.owner, params: { id: trip.booking.id }, body };
  },
  'POST /bookings/{id}/bill/pay': defineNewTripRequest(createBilledTrip, 'renter', {
    card: TEST_CARDS.good,
  }),
  'POST /bookings/{id}/bill/dispute': defineNewTripRequest(createBilledTrip, 'renter', {
    reason: 'I was on time.',
  }),
  'POST /bookings/{id}/bill/withdraw': defineNewTripRequest(createBilledTrip, 'owner'),
  'GET /staff/bills': ({ renter }) => ({ party: renter }),
  'POST /staff/bills/{id}/decide': defineNewTripRequest(createDisputedBillTrip, 'renter', {
    lateDays: 1,
    feeIds: [],
    reason: 'The photos show one late day.',
  }),
};
