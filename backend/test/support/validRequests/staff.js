import { randomUUID } from 'node:crypto';
import { AGENT, LEAD, mailedCode, signInStaff } from '../staff.js';
import { acceptedTrip, addPayoutAccount, TEST_BANK_ACCOUNTS } from '../trips.js';
import { activeTrip, disputedTrip } from '../tripStates.js';
import {
  createCompletedTrip,
  createIdCheck,
  createInspectedTrip,
  createListing,
  createReport,
  createTicket,
} from './fixtures.js';
import { defineNewTripRequest } from './trips.js';

const REASON = { reason: 'Agreed by phone with both people.' };

const buildEmptyRequest = ({ renter }) => ({ party: renter });
const buildIdCheckRequest = ({ applicant, idCheckId }) => ({
  party: applicant,
  params: { id: idCheckId },
});
const buildPersonRequest = ({ owner }) => ({ party: owner, params: { id: owner.id } });
const buildListingRequest = ({ owner, listing }) => ({ party: owner, params: { id: listing.id } });
const buildBookingRequest = ({ renter, booking }) => ({
  party: renter,
  params: { id: booking.id },
});
const buildReportRequest = ({ renter, report }) => ({ party: renter, params: { id: report.id } });
const buildTicketRequest = ({ renter, ticket }) => ({ party: renter, params: { id: ticket.id } });

const defineNewTicketRequest = (body) => async (fixtures) => {
  const renter = await fixtures.api.signUp();
  return { ...buildTicketRequest({ renter, ticket: await createTicket(renter) }), body };
};

const defineNewPersonRequest = (columns) => async (fixtures) => ({
  ...buildPersonRequest({ owner: await fixtures.api.signUp(columns) }),
  body: REASON,
});

async function createOverdueTrip(api) {
  const trip = await activeTrip(api);
  api.setClock(trip.booking.dueAt);
  return trip;
}

export const STAFF_REQUESTS = {
  'POST /staff/auth/code': ({ renter }) => ({
    party: renter,
    body: { email: `${randomUUID()}@towfolk.test` },
  }),
  'POST /staff/auth/sign-in': async ({ api, renter }) => ({
    party: renter,
    body: { email: LEAD, code: await mailedCode(api, LEAD) },
  }),
  'POST /staff/auth/sign-out': async ({ api, renter }) => ({
    party: renter,
    staff: await signInStaff(api, LEAD),
  }),
  'GET /staff/agents': buildEmptyRequest,
  'GET /staff/audit': buildEmptyRequest,
  'GET /staff/queues': buildEmptyRequest,

  'GET /staff/ids': buildEmptyRequest,
  'GET /staff/ids/{id}': buildIdCheckRequest,
  'GET /staff/ids/{id}/photos': buildIdCheckRequest,
  'POST /staff/ids/{id}/approve': async ({ api }) => {
    const idCheck = await createIdCheck(api);
    return { ...buildIdCheckRequest(idCheck), body: { name: idCheck.applicant.name } };
  },
  'POST /staff/ids/{id}/reject': async ({ api }) => ({
    ...buildIdCheckRequest(await createIdCheck(api)),
    body: REASON,
  }),

  'GET /staff/payments': buildEmptyRequest,
  'POST /staff/payments/{id}/retry': async ({ api, staff }) => {
    const owner = await api.signUp();
    await addPayoutAccount(owner, TEST_BANK_ACCOUNTS.failsAtPayout);
    const { booking } = await activeTrip(api, { owner });
    await api.advanceHours(24);
    const { operations } = (await staff.get(`/staff/bookings/${booking.id}`).expect(200)).body;
    return { party: owner, params: { id: operations.find(({ kind }) => kind === 'payout').id } };
  },

  'GET /staff/people': buildEmptyRequest,
  'GET /staff/people/{id}': buildPersonRequest,
  'POST /staff/people/{id}/suspend': defineNewPersonRequest(),
  'POST /staff/people/{id}/reinstate': defineNewPersonRequest({ suspendedAt: new Date() }),

  'GET /staff/listings': buildEmptyRequest,
  'GET /staff/listings/{id}': buildListingRequest,
  'POST /staff/listings/{id}/take-down': async ({ api }) => ({
    ...buildListingRequest(await createListing(api)),
    body: REASON,
  }),
  'POST /staff/listings/{id}/restore': async ({ api, staff }) => {
    const { owner, listing } = await createListing(api);
    await staff.post(`/staff/listings/${listing.id}/take-down`, REASON).expect(204);
    return { ...buildListingRequest({ owner, listing }), body: REASON };
  },

  'GET /staff/reports': buildEmptyRequest,
  'GET /staff/reports/{id}': buildReportRequest,
  'GET /staff/reports/{id}/messages': buildReportRequest,
  'POST /staff/reports/{id}/close': async ({ api, renter }) => ({
    ...buildReportRequest({ renter, report: await createReport(renter, await api.signUp()) }),
    body: REASON,
  }),
  'POST /staff/reviews/{id}/remove-text': async ({ api }) => {
    const { renter, booking } = await createCompletedTrip(api);
    const { body: review } = await renter
      .post('/reviews', { bookingId: booking.id, stars: 1, text: 'She lives on Elm.' })
      .expect(201);
    return { party: renter, params: { id: review.id }, body: REASON };
  },

  'GET /staff/tickets': buildEmptyRequest,
  'POST /staff/tickets': ({ renter, booking }) => ({
    party: renter,
    body: { userId: renter.id, bookingId: booking.id, subject: 'Your claim', text: 'Hello.' },
  }),
  'GET /staff/tickets/{id}': buildTicketRequest,
  'GET /staff/tickets/{id}/messages': buildTicketRequest,
  'POST /staff/tickets/{id}/answer': defineNewTicketRequest({ text: 'It was sent today.' }),
  'POST /staff/tickets/{id}/assign': defineNewTicketRequest({ from: null, to: AGENT }),
  'POST /staff/tickets/{id}/close': defineNewTicketRequest({}),
  'POST /staff/tickets/{id}/reopen': async (fixtures) => {
    const request = await defineNewTicketRequest()(fixtures);
    await fixtures.staff.post(`/staff/tickets/${request.params.id}/close`).expect(204);
    return request;
  },

  'GET /staff/disputes': buildEmptyRequest,
  'GET /staff/bookings': buildEmptyRequest,
  'GET /staff/bookings/{id}': buildBookingRequest,
  'GET /staff/bookings/{id}/messages': buildBookingRequest,
  'POST /staff/bookings/{id}/confirm': defineNewTripRequest(createInspectedTrip, 'owner', {
    ...REASON,
    kind: 'pickup',
  }),
  'POST /staff/bookings/{id}/record': defineNewTripRequest(acceptedTrip, 'owner', {
    ...REASON,
    kind: 'pickup',
  }),
  'POST /staff/bookings/{id}/cancel': defineNewTripRequest(acceptedTrip, 'owner', {
    ...REASON,
    party: 'owner',
    refundCents: 207_00,
  }),
  'POST /staff/bookings/{id}/refund': defineNewTripRequest(acceptedTrip, 'renter', {
    ...REASON,
    amountCents: 20_00,
    refundedCents: 0,
  }),
  'POST /staff/bookings/{id}/dispute': defineNewTripRequest(createOverdueTrip, 'owner', REASON),
  'POST /staff/bookings/{id}/withdraw-dispute': async ({ api, staff }) => {
    const { owner, booking } = await createOverdueTrip(api);
    await staff.post(`/staff/bookings/${booking.id}/dispute`, REASON).expect(204);
    return { party: owner, params: { id: booking.id }, body: REASON };
  },
  'POST /staff/bookings/{id}/decide': defineNewTripRequest(disputedTrip, 'owner', {
    ...REASON,
    damageCents: 300_00,
  }),
};
