import { Dependencies, Injectable } from '@nestjs/common';
import { splitPaymentSource } from '@towfolk/domain/payments';
import { responseDeadline, tripTimes } from '@towfolk/domain/trips';
import { CLOCK } from '../config/parts.js';
import { conflict } from '../http/refusal.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import { BookingAccounting } from './bookingAccounting.js';
import { BookingTransitions } from './bookingTransitions.js';
import { buildTripPayment, CardReplacements } from './cardReplacements.js';
import { RequestChecks } from './requestChecks.js';

/** What a booking keeps of its listing, whatever the owner edits later. */
const copyListingTerms = (listing) => ({
  listingId: listing.id,
  ownerId: listing.ownerId,
  title: listing.title,
  type: listing.type,
  coverPhotoId: listing.photoIds[0],
  rules: listing.rules,
  handoverTime: listing.handoverTime,
  timeZone: listing.timeZone,
  approxCity: listing.approxCity,
  address: listing.address,
  pickupNotes: listing.pickupNotes,
  lat: listing.lat,
  lng: listing.lng,
});

/** A request is a hold on a card, then a booking that commits with the hold's outcome. */
@Injectable()
@Dependencies(
  RequestChecks,
  Charges,
  ChargePurposes,
  CardReplacements,
  BookingTransitions,
  BookingAccounting,
  CLOCK,
)
export class BookingRequests {
  constructor(checks, charges, purposes, replacements, transitions, accounting, clock) {
    Object.assign(this, { checks, charges, transitions, accounting, clock });
    // A trip's hold either opens a request or replaces the card of one.
    purposes.registerHandlers('trip', {
      verifyHold: (tx, payment) =>
        payment.context.request
          ? this.#verifyHold(tx, payment)
          : replacements.verifyHold(tx, payment),
      onHeld: (tx, charge, verified) =>
        verified.request
          ? this.#createBooking(tx, charge, verified)
          : replacements.replaceCharge(tx, charge, verified),
    });
  }

  /** Repeating a request that has its booking does nothing. */
  async createRequest(renterId, input) {
    const [source, request] = splitPaymentSource(input);
    await this.charges.placeHold(buildTripPayment(request.id, renterId), source, async (tx) => {
      const { isRepeat } = await this.checks.checkRequest(tx, renterId, request);
      return isRepeat ? null : { amountCents: request.totalCents, context: { request } };
    });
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

  async #createBooking(tx, charge, { request, listing, quote }) {
    const terms = { ...request, ...quote, ...copyListingTerms(listing) };
    const createdAt = this.clock.now();
    const booking = await this.transitions.create(tx, {
      ...terms,
      ...tripTimes(terms),
      renterId: charge.userId,
      chargeId: charge.id,
      paymentMethodId: charge.paymentMethodId,
      createdAt,
      respondBy: responseDeadline(terms, createdAt),
    });
    await this.accounting.storeTripPrice(tx, booking, quote.lineItems);
  }
}
