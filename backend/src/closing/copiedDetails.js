import { eq, inArray, sql } from 'drizzle-orm';
import { eraseBookingDetails, isTripOf } from '../bookings/bookingWrites.js';
import { bookings } from '../database/schema/bookings.js';
import { reviews } from '../database/schema/reviews.js';
import { deleteNotificationsByTrip } from '../notifications/notificationWrites.js';
import { eraseReceiptDetails } from '../receipts/receipts.js';
import { eraseReviewTexts } from '../reviews/eraseReviewTexts.js';

/** Amounts, dates and stars stay. What a trip copied from a person, or said about them, goes. */
export async function eraseFromTrips(tx, userId) {
  const isRenter = eq(bookings.renterId, userId);
  const ofTheirTrips = (columns) => tx.select(columns).from(bookings).where(isTripOf(userId));
  const tripIds = ofTheirTrips({ id: bookings.id });

  await eraseBookingDetails(tx, userId);
  await eraseReceiptDetails(tx, userId);
  await eraseReviewTexts(tx, inArray(reviews.bookingId, tripIds));

  // The other party's notices of a trip name this person.
  const noticeKeys = ofTheirTrips({
    userId: sql`case when ${isRenter} then ${bookings.ownerId} else ${bookings.renterId} end`,
    bookingId: sql`${bookings.id}::text`,
  });
  await deleteNotificationsByTrip(tx, noticeKeys);
}
