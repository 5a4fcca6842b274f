import { Dependencies, Injectable } from '@nestjs/common';
import { splitPaymentSource } from '@towfolk/domain/payments';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { ChangeRecords } from '../bookings/changeRecords.js';
import { Database } from '../database/database.js';
import { conflict } from '../http/refusal.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import {
  assertChangeableBy,
  assertPartiesMayPropose,
  assertRoomForChange,
  assertShownQuote,
  isRepeatOf,
} from './changeChecks.js';
import { ChangeQuotes } from './changeQuotes.js';
import { ChangeSettlements } from './changeSettlements.js';

/** A renter's proposal. One that costs more is stored together with its hold. */
@Injectable()
@Dependencies(
  Database,
  BookingTransitions,
  ChangeRecords,
  ChangeQuotes,
  ChangeSettlements,
  Charges,
  ChargePurposes,
)
export class ChangeProposals {
  constructor(database, transitions, records, quotes, settlements, charges, purposes) {
    Object.assign(this, { database, transitions, records, quotes, settlements, charges });
    purposes.registerHandlers('change', {
      verifyHold: (tx, payment) => this.#verifyHold(tx, payment),
      onHeld: (tx, charge, proposal) => this.#storeProposal(tx, proposal, charge.id),
    });
  }

  /** Repeating a proposal that is stored does nothing. */
  async proposeChange(bookingId, userId, input) {
    const [source, request] = splitPaymentSource(input);
    if (request.differenceCents > 0) {
      await this.#proposeWithHold(bookingId, userId, request, source);
      return;
    }
    await this.database.transaction(async (tx) => {
      const proposal = await this.#lockAndCheck(tx, bookingId, userId, request);
      if (proposal) await this.#storeProposal(tx, proposal, null);
    });
  }

  async #proposeWithHold(bookingId, userId, request, source) {
    const payment = { purpose: 'change', bookingId, subjectId: request.id, userId };
    const capture = await this.charges.placeHold(payment, source, async (tx) => {
      const proposal = await this.#lockAndCheck(tx, bookingId, userId, request);
      return (
        proposal && {
          amountCents: request.differenceCents,
          context: { request },
          tripPaymentMethodId: proposal.booking.paymentMethodId,
        }
      );
    });
    if (capture?.result?.isRefunded) {
      const message = 'This change ended before your bank answered. Its charge is being refunded.';
      throw conflict('wrong_state', message);
    }
  }

  // The trip and the calendar may have changed while the gateway was being called.
  async #verifyHold(tx, { bookingId, userId, context: { request } }) {
    const proposal = await this.#lockAndCheck(tx, bookingId, userId, request);
    if (proposal) return proposal;
    throw conflict('duplicate_change', 'Your earlier change went through. Check your trip.');
  }

  /** Returns `{ id, booking, quote }`, or null if `request` is already stored, or refuses. */
  async #lockAndCheck(tx, bookingId, userId, request) {
    await this.transitions.lockListingOf(tx, bookingId);
    const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
    const stored = role === 'renter' && (await this.records.findById(tx, request.id));
    if (stored && isRepeatOf(stored, booking, request)) return null;
    assertChangeableBy(booking, role);
    await assertRoomForChange(tx, booking);
    const quote = await this.quotes.requireQuote(tx, booking, request);
    await assertPartiesMayPropose(tx, booking, quote);
    assertShownQuote(request, quote);
    return { id: request.id, booking, quote };
  }

  /** Returns the capture to finish, if the change is instant and has a hold. */
  async #storeProposal(tx, { id, booking, quote }, chargeId) {
    const change = await this.records.openChange(tx, booking, { ...quote, id, chargeId });
    return change.isInstant ? this.settlements.startAcceptance(tx, booking, change) : undefined;
  }
}
