import { BookingTransitions } from '../../../src/bookings/bookingTransitions.js';
import { recordInspection } from '../inspections.js';
import { publishListing } from '../listings.js';
import { LEAD, signInStaff, submitId } from '../staff.js';
import { acceptedTrip } from '../trips.js';
import { damageReport, disputedTrip, returnedTrip } from '../tripStates.js';

export async function createListing(api) {
  const owner = await api.signUp();
  return { owner, listing: await publishListing(owner) };
}

/** An accepted trip whose pickup inspection only the renter has confirmed. */
export async function createInspectedTrip(api) {
  const trip = await acceptedTrip(api);
  const inspection = await recordInspection(trip.renter, trip.booking, 'pickup', { confirm: true });
  return { ...trip, inspection };
}

/** A trip with a claim by the owner that the renter hasn't answered. */
export async function createClaimedTrip(api) {
  const trip = await returnedTrip(api);
  const report = await damageReport(trip.owner);
  await trip.owner.post(`/bookings/${trip.booking.id}/claim`, report).expect(201);
  return trip;
}

/** Completes a trip without the deadline sweep, which would also settle every other fixture. */
export async function createCompletedTrip(api) {
  const trip = await returnedTrip(api);
  api.setClock(trip.booking.claimBy);
  // Locking a booking applies its overdue transitions.
  await api.database.transaction((tx) =>
    api.app.get(BookingTransitions).lockBooking(tx, trip.booking.id),
  );
  return trip;
}

export async function createIdCheck(api) {
  const applicant = await api.signUp({ idStatus: 'none' });
  return { applicant, idCheckId: await submitId(api, applicant) };
}

export async function createTicket(author) {
  return (await author.post('/support/tickets', { text: 'Where is my refund?' }).expect(201)).body;
}

export async function createReport(reporter, subject, conversationId) {
  const report = { personId: subject.id, conversationId, reason: 'scam' };
  return (await reporter.post('/reports', report).expect(201)).body;
}

/** Records for the requests that leave them usable. They exist before a file's first test. */
export function useSharedFixtures(api) {
  const fixtures = { api };
  beforeAll(async () => {
    const trip = await disputedTrip(api);
    Object.assign(fixtures, trip, await createIdCheck(api), {
      staff: await signInStaff(api),
      lead: await signInStaff(api, LEAD),
      stranger: await api.signUp({ name: 'Dana Stranger' }),
      ticket: await createTicket(trip.renter),
      report: await createReport(trip.renter, trip.owner, trip.booking.conversationId),
    });
  });
  return fixtures;
}
