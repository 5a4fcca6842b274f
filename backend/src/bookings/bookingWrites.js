// Writes to bookings that other modules need, and that change neither a status nor money.
import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { bookingHistory, bookings, notYetStuckIn } from '../database/schema/bookings.js';
import { tripChanges } from '../database/schema/tripChanges.js';

export const isTripOf = (userId) => or(eq(bookings.renterId, userId), eq(bookings.ownerId, userId));

/** Returns the booking, or undefined if it has left `status` or was already marked in it. */
export async function markStuck(tx, bookingId, status) {
  const [booking] = await tx
    .update(bookings)
    .set({ stuckIn: status })
    .where(and(eq(bookings.id, bookingId), notYetStuckIn(status)))
    .returning();
  return booking;
}

/** Erases what bookings copied from a deleted account, and the reasons that its trips' parties gave. */
export async function eraseBookingDetails(tx, userId) {
  const tripIds = tx.select({ id: bookings.id }).from(bookings).where(isTripOf(userId));
  await tx
    .update(bookings)
    .set({ note: '', towVehicle: null, deliveryAddress: '' })
    .where(eq(bookings.renterId, userId));
  await tx
    .update(bookings)
    .set({
      address: '',
      pickupNotes: '',
      accessCode: '',
      lat: sql`round(lat)`,
      lng: sql`round(lng)`,
    })
    .where(eq(bookings.ownerId, userId));
  await tx.update(tripChanges).set({ reason: '' }).where(inArray(tripChanges.bookingId, tripIds));
  await tx
    .update(bookingHistory)
    .set({ reason: '' })
    .where(
      and(
        inArray(bookingHistory.bookingId, tripIds),
        eq(bookingHistory.byStaff, false),
        ne(bookingHistory.reason, ''),
      ),
    );
}
