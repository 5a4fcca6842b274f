import { Dependencies, Injectable } from '@nestjs/common';
import { threadStateFor, tripEventLine } from '@towfolk/domain/chat';
import { wasMasked } from '@towfolk/domain/masking';
import { eq } from 'drizzle-orm';
import { conversations, conversationTrips } from '../database/schema/chat.js';
import { Conversations } from './conversations.js';
import { MessageLog } from './messageLog.js';

/** How bookings keeps a renter's and an owner's conversation in step with their trips. */
@Injectable()
@Dependencies(Conversations, MessageLog)
export class TripThreads {
  constructor(conversationStore, log) {
    Object.assign(this, { conversationStore, log });
  }

  /** Call with a new booking and after each change of its status. Gives the conversation's id. */
  async record(tx, booking, line = tripEventLine(booking)) {
    const { id } = await this.conversationStore.openWithOwner(tx, booking);
    const conversation = await this.conversationStore.lock(tx, id);
    await this.#noteTrip(tx, id, booking);
    await this.log.append(tx, conversation, { kind: 'event', text: line });
    if (booking.status === 'requested' && booking.note) {
      await this.log.append(tx, conversation, {
        kind: 'person',
        senderId: booking.renterId,
        text: booking.note,
        masked: wasMasked(booking.note),
      });
    }
    return id;
  }

  async #noteTrip(tx, conversationId, { id, status, startDate, endDate }) {
    await tx
      .insert(conversationTrips)
      .values({ id, conversationId, status, startDate, endDate })
      .onConflictDoUpdate({ target: conversationTrips.id, set: { status } });
    const trips = await tx
      .select()
      .from(conversationTrips)
      .where(eq(conversationTrips.conversationId, conversationId))
      .orderBy(conversationTrips.startDate);
    await tx
      .update(conversations)
      .set(threadStateFor(trips, id))
      .where(eq(conversations.id, conversationId));
  }
}
