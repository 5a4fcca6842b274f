import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { eraseBookingDetails, isTripOf } from '../bookings/bookingWrites.js';
import { bookings } from '../database/schema/bookings.js';
import { conversations, messages } from '../database/schema/chat.js';
import { notifications } from '../database/schema/notifications.js';
import { reviews } from '../database/schema/reviews.js';
import { tickets } from '../database/schema/support.js';
import { eraseReceiptDetails } from '../receipts/receipts.js';

/** Amounts, dates and stars stay. What a trip copied from a person, or said about them, goes. */
export async function eraseFromTrips(tx, userId) {
  const isRenter = eq(bookings.renterId, userId);
  const ofTheirTrips = (columns) => tx.select(columns).from(bookings).where(isTripOf(userId));
  const tripIds = ofTheirTrips({ id: bookings.id });

  await eraseBookingDetails(tx, userId);
  await eraseReceiptDetails(tx, userId);
  await tx.update(reviews).set({ text: '' }).where(inArray(reviews.bookingId, tripIds));

  // The other party's notices of a trip name this person.
  const noticeKeys = ofTheirTrips({
    userId: sql`case when ${isRenter} then ${bookings.ownerId} else ${bookings.renterId} end`,
    bookingId: sql`${bookings.id}::text`,
  });
  await tx
    .delete(notifications)
    .where(
      sql`(${notifications.userId}, split_part(${notifications.link}, '/', 3)) in ${noticeKeys}`,
    );
}

/** Agents' replies go too, since they repeat what the person told them. */
export async function eraseFromSupport(tx, userId, now) {
  const isTheirs = eq(tickets.userId, userId);
  const threadIds = tx.select({ id: tickets.conversationId }).from(tickets).where(isTheirs);
  await tx
    .update(conversations)
    .set({ subject: 'Deleted account' })
    .where(inArray(conversations.id, threadIds));
  await tx
    .update(messages)
    .set({ text: '' })
    .where(and(inArray(messages.conversationId, threadIds), ne(messages.kind, 'event')));
  await tx
    .update(tickets)
    .set({ status: 'closed', since: now })
    .where(and(isTheirs, ne(tickets.status, 'closed')));
}
