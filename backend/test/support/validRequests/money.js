import { requestedTrip, TEST_CARDS } from '../trips.js';
import { createTripWithBalance } from '../tripStates.js';
import { defineNewTripRequest } from './trips.js';

const defineLeadRequest =
  (request) =>
  ({ renter, lead }) => ({ party: renter, staff: lead, ...request });

const defineReceiptRequest =
  (body) =>
  ({ renter, booking }) => ({ party: renter, params: { id: booking.id }, body });

async function createRequestWithFailedCapture(api) {
  const trip = await requestedTrip(api, { card: TEST_CARDS.failsAtCapture });
  await trip.owner.post(`/bookings/${trip.booking.id}/accept`).expect(402);
  return trip;
}

export const MONEY_REQUESTS = {
  'GET /payment-methods': ({ renter }) => ({ party: renter }),
  'DELETE /payment-methods/{id}': async ({ api }) => {
    const { renter, booking } = await requestedTrip(api, { saveCard: true });
    return { party: renter, params: { id: booking.payment.paymentMethodId } };
  },
  'POST /bookings/{id}/card': defineNewTripRequest(createRequestWithFailedCapture, 'renter', {
    card: TEST_CARDS.good,
  }),

  'GET /bookings/{id}/calendar-event': defineReceiptRequest(),
  'GET /bookings/{id}/receipt': defineReceiptRequest(),
  'GET /bookings/{id}/receipt/details': defineReceiptRequest(),
  'PUT /bookings/{id}/receipt/details': defineReceiptRequest({
    companyName: 'Acme',
    jobReference: 'PO 7',
  }),
  'POST /bookings/{id}/receipt/mail': defineReceiptRequest(),

  'GET /balances': ({ renter }) => ({ party: renter }),
  'POST /bookings/{id}/balance/pay': defineNewTripRequest(createTripWithBalance, 'renter', {
    card: TEST_CARDS.good,
  }),
  'POST /balances/{id}/waive': async ({ api }) => {
    const { owner, balance } = await createTripWithBalance(api);
    return { party: owner, params: { id: balance.id }, body: { amountCents: 300_00 } };
  },
  'POST /staff/balances/{id}/lower': async ({ api, lead }) => {
    const { owner, balance } = await createTripWithBalance(api);
    const body = { amountCents: 30_00, reason: 'The amount was mistyped.' };
    return { party: owner, staff: lead, params: { id: balance.id }, body };
  },

  'GET /staff/city-alerts': defineLeadRequest(),
  'GET /staff/figures': defineLeadRequest({ query: { lastDay: '2027-01-05' } }),
  'GET /staff/figures/cities': defineLeadRequest({ query: { lastDay: '2027-01-05' } }),
  'GET /staff/figures/export': defineLeadRequest({ query: { lastDay: '2027-01-05' } }),
  'GET /staff/ledger/balances': defineLeadRequest(),
  'GET /staff/tax-export': defineLeadRequest({ query: { month: '2027-01' } }),
  'GET /staff/tax-rates': defineLeadRequest(),
  'PUT /staff/tax-rates/{state}': defineLeadRequest({
    params: { state: 'OK' },
    body: { name: 'Sales tax', ratePercent: 8.25 },
  }),
};
