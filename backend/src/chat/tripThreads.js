import { Dependencies, Injectable } from '@nestjs/common';
import { applyTripChange, threadStateFor } from '@towfolk/domain/chat';
import { hasContacts } from '@towfolk/domain/masking';
import { sql } from 'drizzle-orm';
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

  record(tx, booking, line) {
    return this.recordAll(tx, [{ booking, line }]);
  }

  /**
   * Call with a `{ booking, line }` for each new booking and each change of status or dates. Returns
   * the conversations' ids, in the same order.
   */
  async recordAll(tx, entries) {
    const bookings = entries.map(({ booking }) => booking);
    const conversations = await this.conversations.openWithOwners(tx, bookings);
    const tripsByConversationId = new Map(conversations.map(({ id, trips }) => [id, trips]));
    const drafts = [];
    for (const [index, { booking, line }] of entries.entries()) {
      const conversation = conversations[index];
      const earlierTrips = tripsByConversationId.get(conversation.id);
      const trips = applyTripChange(earlierTrips, toConversationTrip(booking, conversation.id));
      tripsByConversationId.set(conversation.id, trips);

      const state = threadStateFor(trips, booking.id);
      if (state.tripUnderWay && !conversation.tripUnderWay) {
        const unmasked = await this.log.unmask(tx, conversation);
        await this.alerts.restorePreviews(tx, conversation, unmasked);
      }
      drafts.push({
        conversation,
        columns: { kind: 'event', text: line },
        conversationChanges: state,
      });
      const isNewTrip = trips.length > earlierTrips.length;
      if (isNewTrip && booking.note)
        drafts.push({ conversation, columns: buildNote(booking, state) });
    }
    await saveTrips(tx, [...tripsByConversationId.values()].flat());
    await this.log.appendAll(tx, drafts);
    return conversations.map(({ id }) => id);
  }
}

function toConversationTrip({ id, status, startDate, endDate }, conversationId) {
  return { id, conversationId, status, startDate, endDate };
}

function buildNote({ renterId, note }, { tripUnderWay }) {
  return {
    kind: 'person',
    senderId: renterId,
    text: note,
    masked: !tripUnderWay && hasContacts(note),
  };
}

async function saveTrips(tx, trips) {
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
}
