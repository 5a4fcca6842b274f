import { allPages } from '../../support/chat.js';
import { isOpen, ROLES } from '../rules.js';
import { readBody } from '../world.js';
import { checkCalendars } from './calendars.js';
import { checkLifecycle } from './lifecycle.js';
import { checkMoney } from './money.js';
import { checkPartyViews, checkPrivateRecords } from './visibility.js';

/** Maps each trip to its Booking as `{ renter, owner, staff }` read it. A deleted person has none. */
async function readViews(world, changedTrip) {
  const staffTrips = world.trips.filter((trip) => isOpen(trip) || trip === changedTrip);
  const [partyLists, staffViews] = await Promise.all([
    Promise.all(world.people.map(({ client }) => allPages(client, '/bookings'))),
    Promise.all(staffTrips.map(({ id }) => readBody(world.staff, `/staff/bookings/${id}`))),
  ]);
  const viewsById = new Map(world.trips.map(({ id }) => [id, {}]));
  for (const view of [...partyLists.flat(), ...staffViews]) {
    viewsById.get(view.id)[view.role ?? 'staff'] = view;
  }
  return viewsById;
}

/** Compares the API and the gateway with the model. `moves` are all that the model lists now. */
export async function checkInvariants(world, { moves, changedTrip }) {
  const [viewsById] = await Promise.all([
    readViews(world, changedTrip),
    checkCalendars(world),
    changedTrip && checkPrivateRecords(world, changedTrip),
  ]);
  for (const trip of world.trips) {
    const views = viewsById.get(trip.id);
    try {
      expect(ROLES.filter((role) => views[role])).toEqual(
        ROLES.filter((role) => !trip[role].isDeleted),
      );
      checkLifecycle(world, trip, views, moves);
      checkPartyViews(world, trip, views);
      checkMoney(world, trip, views);
    } catch (error) {
      throw new Error(`On ${trip.label}: ${error.message}`, { cause: error });
    }
  }
}
