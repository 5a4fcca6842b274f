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
import { aboutNewTrip } from './trips.js';

const REASON = { reason: 'Agreed by phone with both people.' };

const withoutInput = ({ renter }) => ({ party: renter });
const aboutIdCheck = ({ applicant, idCheckId }) => ({
  party: applicant,
  params: { id: idCheckId },
});
const aboutPerson = ({ owner }) => ({ party: owner, params: { id: owner.id } });
const aboutListing = ({ owner, listing }) => ({ party: owner, params: { id: listing.id } });
const aboutBooking = ({ renter, booking }) => ({ party: renter, params: { id: booking.id } });
const aboutReport = ({ renter, report }) => ({ party: renter, params: { id: report.id } });
const aboutTicket = ({ renter, ticket }) => ({ party: renter, params: { id: ticket.id } });

const aboutNewTicket = (body) => async (fixtures) => {
  const renter = await fixtures.api.signUp();
  return { ...aboutTicket({ renter, ticket: await createTicket(renter) }), body };
};

const aboutNewPerson = (columns) => async (fixtures) => ({
  ...aboutPerson({ owner: await fixtures.api.signUp(columns) }),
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
  'GET /staff/agents': withoutInput,
  'GET /staff/audit': withoutInput,
  'GET /staff/queues': withoutInput,

  'GET /staff/ids': withoutInput,
  'GET /staff/ids/{id}': aboutIdCheck,
  'GET /staff/ids/{id}/photos': aboutIdCheck,
  'POST /staff/ids/{id}/approve': async ({ api }) => {
    const idCheck = await createIdCheck(api);
    return { ...aboutIdCheck(idCheck), body: { name: idCheck.applicant.name } };
  },
  'POST /staff/ids/{id}/reject': async ({ api }) => ({
    ...aboutIdCheck(await createIdCheck(api)),
    body: REASON,
  }),

  'GET /staff/payments': withoutInput,
  'POST /staff/payments/{id}/retry': async ({ api, staff }) => {
    const owner = await api.signUp();
    await addPayoutAccount(owner, TEST_BANK_ACCOUNTS.failsAtPayout);
    const { booking } = await activeTrip(api, { owner });
    await api.advanceHours(24);
    const { operations } = (await staff.get(`/staff/bookings/${booking.id}`).expect(200)).body;
    return { party: owner, params: { id: operations.find(({ kind }) => kind === 'payout').id } };
  },

  'GET /staff/people': withoutInput,
  'GET /staff/people/{id}': aboutPerson,
  'POST /staff/people/{id}/suspend': aboutNewPerson(),
  'POST /staff/people/{id}/reinstate': aboutNewPerson({ suspendedAt: new Date() }),

  'GET /staff/listings': withoutInput,
  'GET /staff/listings/{id}': aboutListing,
  'POST /staff/listings/{id}/take-down': async ({ api }) => ({
    ...aboutListing(await createListing(api)),
    body: REASON,
  }),
  'POST /staff/listings/{id}/restore': async ({ api, staff }) => {
    const { owner, listing } = await createListing(api);
    await staff.post(`/staff/listings/${listing.id}/take-down`, REASON).expect(204);
    return { ...aboutListing({ owner, listing }), body: REASON };
  },

  'GET /staff/reports': withoutInput,
  'GET /staff/reports/{id}': aboutReport,
  'GET /staff/reports/{id}/messages': aboutReport,
  'POST /staff/reports/{id}/close': async ({ api, renter }) => ({
    ...aboutReport({ renter, report: await createReport(renter, await api.signUp()) }),
    body: REASON,
  }),
  'POST /staff/reviews/{id}/remove-text': async ({ api }) => {
    const { renter, booking } = await createCompletedTrip(api);
    const { body: review } = await renter
      .post('/reviews', { bookingId: booking.id, stars: 1, text: 'She lives on Elm.' })
      .expect(201);
    return { party: renter, params: { id: review.id }, body: REASON };
  },

  'GET /staff/tickets': withoutInput,
  'POST /staff/tickets': ({ renter, booking }) => ({
    party: renter,
    body: { userId: renter.id, bookingId: booking.id, subject: 'Your claim', text: 'Hello.' },
  }),
  'GET /staff/tickets/{id}': aboutTicket,
  'GET /staff/tickets/{id}/messages': aboutTicket,
  'POST /staff/tickets/{id}/answer': aboutNewTicket({ text: 'It was sent today.' }),
  'POST /staff/tickets/{id}/assign': aboutNewTicket({ from: null, to: AGENT }),
  'POST /staff/tickets/{id}/close': aboutNewTicket({}),
  'POST /staff/tickets/{id}/reopen': async (fixtures) => {
    const request = await aboutNewTicket()(fixtures);
    await fixtures.staff.post(`/staff/tickets/${request.params.id}/close`).expect(204);
    return request;
  },

  'GET /staff/disputes': withoutInput,
  'GET /staff/bookings': withoutInput,
  'GET /staff/bookings/{id}': aboutBooking,
  'GET /staff/bookings/{id}/messages': aboutBooking,
  'POST /staff/bookings/{id}/confirm': aboutNewTrip(createInspectedTrip, 'owner', {
    ...REASON,
    kind: 'pickup',
  }),
  'POST /staff/bookings/{id}/cancel': aboutNewTrip(acceptedTrip, 'owner', {
    ...REASON,
    party: 'owner',
    refundCents: 207_00,
  }),
  'POST /staff/bookings/{id}/refund': aboutNewTrip(acceptedTrip, 'renter', {
    ...REASON,
    amountCents: 20_00,
    refundedCents: 0,
  }),
  'POST /staff/bookings/{id}/dispute': aboutNewTrip(createOverdueTrip, 'owner', REASON),
  'POST /staff/bookings/{id}/decide': aboutNewTrip(disputedTrip, 'owner', {
    ...REASON,
    damageCents: 300_00,
  }),
};
