import { roleIn, UNDER_WAY_STATUSES } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { notFound } from '../http/refusal.js';

/** The trip or trailer that a ticket is about, if this person may know of it. */
export async function findTopic(tx, userId, { bookingId, listingId, isUrgent }) {
  if (bookingId) {
    const [booking] = await tx.select().from(bookings).where(eq(bookings.id, bookingId));
    if (!booking || !roleIn(booking, userId)) throw notFound('trip');
    // A ticket that was queued offline may arrive after the trip. It is then an ordinary one.
    const isUnderWay = UNDER_WAY_STATUSES.includes(booking.status);
    return { bookingId, listingId: booking.listingId, isUrgent: isUrgent && isUnderWay };
  }
  if (!listingId) return {};
  const [listing] = await tx.select().from(listings).where(eq(listings.id, listingId));
  if (!listing || (listing.status === 'draft' && listing.ownerId !== userId))
    throw notFound('trailer');
  return { listingId };
}
