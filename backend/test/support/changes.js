import { randomUUID } from 'node:crypto';
import { addDays } from '@towfolk/domain/dates';
import { acceptedTrip } from './trips.js';

export const requestChangeQuote = ({ renter, booking }, stay) =>
  renter.get(`/bookings/${booking.id}/change-quote`, stay);

/** The body that proposes `stay` at its quoted price. */
export async function buildChange(trip, stay) {
  const { differenceCents } = (await requestChangeQuote(trip, stay).expect(200)).body;
  return { id: randomUUID(), ...stay, differenceCents };
}

/** A negative `addedDays` shortens the trip. */
export const buildExtension = (trip, addedDays = 1) =>
  buildChange(trip, { endDate: addDays(trip.booking.endDate, addedDays) });

/** Moves both ends of the trip by `dayCount`. */
export const buildMove = (trip, dayCount) =>
  buildChange(trip, {
    startDate: addDays(trip.booking.startDate, dayCount),
    endDate: addDays(trip.booking.endDate, dayCount),
  });

export const sendChange = ({ renter, booking }, change) =>
  renter.post(`/bookings/${booking.id}/changes`, change);

/** Returns `trip` with the proposed `change`. */
export async function proposeChange(trip, change) {
  await sendChange(trip, change).expect(201);
  return { ...trip, change };
}

/** Sends `action` as the party who may take it. */
export const answerChange = ({ renter, owner, booking, change }, action, body) =>
  (action === 'withdraw' ? renter : owner).post(
    `/bookings/${booking.id}/changes/${change.id}/${action}`,
    body,
  );

/** Proposes and accepts `change`. The result's `booking` is the owner's view. */
export async function applyChange(trip, change) {
  const { body } = await answerChange(await proposeChange(trip, change), 'accept').expect(200);
  return { ...trip, booking: body };
}

/** The $207 trip with an open change of its return day. `card` pays for the change. */
export async function createTripWithChange(api, { addedDays, card } = {}) {
  const trip = await acceptedTrip(api);
  return proposeChange(trip, { ...(await buildExtension(trip, addedDays)), card });
}
