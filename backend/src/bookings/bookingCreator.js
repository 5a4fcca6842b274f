import { Dependencies, Injectable } from '@nestjs/common';
import { getResponseDeadline } from '@towfolk/domain/trips';
import { CLOCK } from '../config/parts.js';
import { BookingAccounting } from './bookingAccounting.js';
import { BookingTransitions } from './bookingTransitions.js';

/** What a booking keeps of its listing, whatever the owner edits later. */
const copyListingTerms = (listing) => ({
  listingId: listing.id,
  ownerId: listing.ownerId,
  title: listing.title,
  type: listing.type,
  coverPhotoId: listing.photoIds[0],
  rules: listing.rules,
  timeZone: listing.timeZone,
  approxCity: listing.approxCity,
  address: listing.address,
  pickupNotes: listing.pickupNotes,
  selfService: listing.selfService,
  accessCode: listing.accessCode,
  lat: listing.lat,
  lng: listing.lng,
});

// The host hands a delivered trailer over in person, away from its lockbox and gate.
const DELIVERY_TERMS = { selfService: false, accessCode: '', pickupNotes: '' };

/** Stores a new booking, as a request. */
@Injectable()
@Dependencies(BookingTransitions, BookingAccounting, CLOCK)
export class BookingCreator {
  constructor(transitions, accounting, clock) {
    Object.assign(this, { transitions, accounting, clock });
  }

  /** `terms` are the request and its quote. */
  async createBooking(tx, charge, listing, terms) {
    const values = {
      fees: listing.fees,
      ...terms,
      ...copyListingTerms(listing),
      ...(terms.deliveryArea && DELIVERY_TERMS),
    };
    const createdAt = this.clock.now();
    const booking = await this.transitions.create(tx, {
      ...values,
      renterId: charge.userId,
      chargeId: charge.id,
      paymentMethodId: charge.paymentMethodId,
      createdAt,
      respondBy: getResponseDeadline(values, createdAt),
    });
    await this.accounting.storeTripPrice(tx, booking, terms.lineItems);
    return booking;
  }
}
