import { roleIn } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { notFound } from '../http/refusal.js';

/** The trip or trailer that a ticket is about, if this person may know of it. */
export async function findTopic(tx, userId, { bookingId, listingId }) {
  if (bookingId) {
    const [booking] = await tx.select().from(bookings).where(eq(bookings.id, bookingId));
    if (!booking || !roleIn(booking, userId)) throw notFound('trip');
    return { bookingId, listingId: booking.listingId };
  }
  if (!listingId) return {};
  const [listing] = await tx.select().from(listings).where(eq(listings.id, listingId));
  if (!listing || (listing.status === 'draft' && listing.ownerId !== userId))
    throw notFound('trailer');
  return { listingId };
}
