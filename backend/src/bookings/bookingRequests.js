import { Dependencies, Injectable } from '@nestjs/common';
import { splitPaymentSource } from '@towfolk/domain/payments';
import { conflict } from '../http/refusal.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import { BookingCreator } from './bookingCreator.js';
import { buildTripPayment, CardReplacements } from './cardReplacements.js';
import { InstantBookings } from './instantBookings.js';
import { RequestChecks } from './requestChecks.js';

/** A request is a hold on a card, then a booking that commits with the hold's outcome. */
@Injectable()
@Dependencies(
  RequestChecks,
  Charges,
  ChargePurposes,
  CardReplacements,
  BookingCreator,
  InstantBookings,
)
export class BookingRequests {
  constructor(checks, charges, purposes, replacements, creator, instantBookings) {
    Object.assign(this, { checks, charges, creator, instantBookings });
    // A trip's hold either opens a request or replaces the card of one.
    purposes.registerHandlers('trip', {
      verifyHold: (tx, payment) =>
        payment.context.request
          ? this.#verifyHold(tx, payment)
          : replacements.verifyHold(tx, payment),
      onHeld: (tx, charge, verified) =>
        verified.request
          ? this.#openRequest(tx, charge, verified)
          : replacements.replaceCharge(tx, charge, verified),
    });
  }

  /** Repeating a request that has its booking does nothing. */
  async createRequest(renterId, input) {
    const [source, request] = splitPaymentSource(input);
    const payment = buildTripPayment(request.id, renterId);
    const capture = await this.charges.placeHold(payment, source, async (tx) => {
      const { isRepeat } = await this.checks.checkRequest(tx, renterId, request);
      return isRepeat ? null : { amountCents: request.totalCents, context: { request } };
    });
    if (capture?.result?.isRefunded) {
      const message =
        'This trailer can no longer be booked. Your payment is being refunded in full.';
      throw conflict('host_unavailable', message);
    }
  }

  // The listing, the people and the calendar may have changed while the gateway was being called.
  async #verifyHold(tx, { userId, context: { request } }) {
    const approval = await this.checks.lockAndCheckRequest(tx, userId, request);
    if (approval.isRepeat) {
      const message = 'Your earlier request went through. Check it in Trips.';
      throw conflict('duplicate_request', message, { bookingId: request.id });
    }
    return { ...approval, request };
  }

  async #openRequest(tx, charge, { request, listing, quote, deliveryAddress }) {
    const terms = { ...request, ...quote, deliveryAddress };
    if (quote.isInstant) return this.instantBookings.startCapture(tx, charge, terms);
    await this.creator.createBooking(tx, charge, listing, terms);
    return undefined;
  }
}
