import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoment } from '@towfolk/domain/format';
import { getAccessOpensAt, getAccessState } from '@towfolk/domain/selfService';
import { and, eq } from 'drizzle-orm';
import { assertNotSuspended } from '../accounts/standing.js';
import { followsUnreturnedTrip } from '../availability/trailerOut.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { TripThreads } from '../chat/tripThreads.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, forbidden } from '../http/refusal.js';

const buildOpenedNotice = ({ names, trip }) => ({
  kind: 'inspection',
  owner: [`${names.renter} opened the access code`, `${trip}. Their pickup photos come next.`],
});

function assertAccessible(booking, state) {
  if (!state) throw conflict('no_access_code', 'This trip has no access code now.');
  if (state === 'scheduled') {
    const opensAt = formatMoment(getAccessOpensAt(booking), booking.timeZone);
    throw conflict('access_code_not_open', `The access code opens ${opensAt}.`);
  }
  if (state === 'trailer_out') {
    const message = 'The trailer isn’t back from its last trip. The code opens once it is.';
    throw conflict('trailer_out', message);
  }
}

@Injectable()
@Dependencies(Database, BookingTransitions, TripThreads, BookingNotifier, CLOCK)
export class AccessCodes {
  constructor(database, transitions, threads, bookingNotifier, clock) {
    Object.assign(this, { database, transitions, threads, bookingNotifier, clock });
  }

  /** Returns the current code. The first opening ends cancelling for both parties. */
  openAccessCode(bookingId, user) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, user.id);
      if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can open the code.');
      const now = this.clock.now();
      const outCount = await tx.$count(
        bookings,
        and(eq(bookings.id, bookingId), followsUnreturnedTrip),
      );
      const facts = {
        isEarlierTripOut: outCount > 0,
        isRenterSuspended: Boolean(user.suspendedAt),
      };
      const state = getAccessState(booking, facts, now);
      if (state === 'withheld') assertNotSuspended(user);
      assertAccessible(booking, state);
      if (state === 'available') {
        await this.transitions.updateBooking(tx, booking, { accessCodeOpenedAt: now });
        await this.threads.record(tx, booking, 'Access code opened');
        if (booking.status === 'accepted')
          await this.bookingNotifier.notifyParties(tx, booking, buildOpenedNotice);
      }
      return { accessCode: booking.accessCode };
    });
  }
}
