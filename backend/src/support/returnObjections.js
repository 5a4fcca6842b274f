import { Dependencies, Injectable } from '@nestjs/common';
import { BillWithdrawals } from '../bills/billWithdrawals.js';
import { Database } from '../database/database.js';
import { InspectionConfirmations } from '../inspections/inspectionConfirmations.js';
import { AccessUpdates } from '../selfService/accessUpdates.js';
import { Tickets } from './tickets.js';

const OPENING_TEXT = 'The return was recorded, but the trailer isn’t back.';

/** An owner's "It isn't back": sets the return record aside and opens one ticket. */
@Injectable()
@Dependencies(Database, InspectionConfirmations, AccessUpdates, BillWithdrawals, Tickets)
export class ReturnObjections {
  constructor(database, confirmations, accessUpdates, billWithdrawals, tickets) {
    Object.assign(this, { database, confirmations, accessUpdates, billWithdrawals, tickets });
  }

  reportNotReturned(userId, inspectionId, { text }) {
    return this.database.transaction(async (tx) => {
      const { booking, inspection, isRepeat } = await this.confirmations.setReturnAside(
        tx,
        userId,
        inspectionId,
      );
      if (isRepeat) return inspection;
      await this.accessUpdates.refreshTrip(tx, booking);
      await this.billWithdrawals.handleDeniedReturn(tx, booking);
      await this.#openTicket(tx, booking, text);
      return inspection;
    });
  }

  #openTicket(tx, { id: bookingId, ownerId, listingId, title }, details) {
    const about = { userId: ownerId, subject: `Not returned: ${title}`, listingId, bookingId };
    const texts = [OPENING_TEXT, details].filter(Boolean);
    return this.tickets.open(
      tx,
      about,
      texts.map((text) => ({ kind: 'person', text })),
    );
  }
}
