import { Dependencies, Injectable } from '@nestjs/common';
import { applyTripChange, threadStateFor } from '@towfolk/domain/chat';
import { hasContacts } from '@towfolk/domain/masking';
import { eq, sql } from 'drizzle-orm';
import { conversationTrips } from '../database/schema/chat.js';
import { Conversations } from './conversations.js';
import { MessageAlerts } from './messageAlerts.js';
import { MessageLog } from './messageLog.js';

/** How bookings keeps a renter's and an owner's conversation in step with their trips. */
@Injectable()
@Dependencies(Conversations, MessageLog, MessageAlerts)
export class TripThreads {
  constructor(conversations, log, alerts) {
    Object.assign(this, { conversations, log, alerts });
  }

  /** Call with a new booking and after each change of its status. Gives the conversation's id. */
  async record(tx, booking, line) {
    const conversation = await this.conversations.openWithOwner(tx, booking);
    const { trips, isNewTrip } = await saveTrip(tx, conversation, booking);
    const state = threadStateFor(trips, booking.id);
    if (state.tripUnderWay && !conversation.tripUnderWay) {
      await this.alerts.restorePreviews(tx, conversation, await this.log.unmask(tx, conversation));
    }
    await this.log.append(tx, conversation, { kind: 'event', text: line }, state);
    if (isNewTrip && booking.note) {
      await this.log.append(tx, conversation, {
        kind: 'person',
        senderId: booking.renterId,
        text: booking.note,
        masked: !state.tripUnderWay && hasContacts(booking.note),
      });
    }
    return conversation.id;
  }
}

async function saveTrip(tx, { id: conversationId, bookingId }, { id, status, startDate, endDate }) {
  // A conversation has a `bookingId` from its first trip on.
  const storedTrips = !bookingId
    ? []
    : await tx
        .select()
        .from(conversationTrips)
        .where(eq(conversationTrips.conversationId, conversationId));
  const trips = applyTripChange(storedTrips, { id, conversationId, status, startDate, endDate });
  await tx
    .insert(conversationTrips)
    .values(trips)
    .onConflictDoUpdate({
      target: conversationTrips.id,
      set: {
        status: sql`excluded.status`,
        startDate: sql`excluded.start_date`,
        endDate: sql`excluded.end_date`,
        requestMasked: sql`excluded.request_masked`,
        reasonMasked: sql`excluded.reason_masked`,
      },
    });
  return { trips, isNewTrip: trips.length > storedTrips.length };
}
