import { Dependencies, Injectable } from '@nestjs/common';
import { canDenyPickup } from '@towfolk/domain/trips';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, forbidden } from '../http/refusal.js';
import { Tickets } from './tickets.js';

const writeDenialNotice = ({ names, trip }) => ({
  kind: 'inspection',
  owner: [
    `${names.renter} says they didn’t take the trailer`,
    `${trip}. Support is looking into it, and will be in touch if they need your side.`,
  ],
});

/** "I didn't take it": a renter who can no longer cancel alone hands the trip to support. */
@Injectable()
@Dependencies(Database, BookingTransitions, Tickets, BookingNotifier, CLOCK)
export class PickupDenials {
  constructor(database, transitions, tickets, bookingNotifier, clock) {
    Object.assign(this, { database, transitions, tickets, bookingNotifier, clock });
  }

  /** Safe to repeat. Returns the booking. */
  deny(bookingId, userId, { reason }) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can do that.');
      if (booking.status === 'accepted' && booking.pickupDeniedAt) return booking;
      const now = this.clock.now();
      if (!canDenyPickup(booking, now)) {
        throw conflict('wrong_state', 'This trip has changed. Check it, then try again.');
      }

      const { listingId, title } = booking;
      const text = `I didn’t take the trailer. ${reason}`.trim();
      const about = { userId, subject: `Not picked up: ${title}`, listingId, bookingId };
      const ticket = await this.tickets.open(tx, about, [{ kind: 'person', text }]);
      await this.bookingNotifier.notifyParties(tx, booking, writeDenialNotice);
      return this.transitions.updateBooking(tx, booking, {
        pickupDeniedAt: now,
        autoConfirmAt: null,
        pickupDenialConversationId: ticket.conversationId,
        // This ticket takes the place of the one that an unconfirmed pickup opens.
        stuckIn: 'accepted',
      });
    });
  }
}
