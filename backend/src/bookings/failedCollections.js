import { Dependencies, Injectable } from '@nestjs/common';
import { canReportFailedCollection, getCollectionFailureTime } from '@towfolk/domain/trips';
import { TripThreads } from '../chat/tripThreads.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, forbidden } from '../http/refusal.js';
import { BookingNotifier } from './bookingNotifier.js';
import { BookingTransitions } from './bookingTransitions.js';
import { buildFailedCollectionNotice } from './optionNotices.js';

/** An owner's report that a delivered trailer isn't ready to collect: evidence for its late days. */
@Injectable()
@Dependencies(Database, BookingTransitions, TripThreads, BookingNotifier, CLOCK)
export class FailedCollections {
  constructor(database, transitions, threads, bookingNotifier, clock) {
    Object.assign(this, { database, transitions, threads, bookingNotifier, clock });
  }

  /** Reporting again succeeds, and changes nothing. */
  reportFailure(bookingId, userId) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      if (role !== 'owner') throw forbidden('wrong_party', 'Only the host can do that.');
      if (getCollectionFailureTime(booking)) return;
      const now = this.clock.now();
      if (!canReportFailedCollection(booking, now)) {
        throw conflict('wrong_state', 'This trailer isn’t due to be collected.');
      }
      await this.transitions.updateBooking(tx, booking, { collectionFailedAt: now });
      await this.threads.record(tx, booking, 'Not ready to collect');
      await this.bookingNotifier.notifyParties(tx, booking, buildFailedCollectionNotice);
    });
  }
}
