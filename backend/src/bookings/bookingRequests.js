import { Dependencies, Injectable } from '@nestjs/common';
import { maskContacts } from '@towfolk/domain/masking';
import { responseDeadline, tripTimes } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, Refusal } from '../http/refusal.js';
import { CardHolds } from '../payments/cardHolds.js';
import { Payments } from '../payments/payments.js';
import { BookingTransitions } from './bookingTransitions.js';
import { RequestChecks } from './requestChecks.js';

const TERMS = ['listingId', 'startDate', 'endDate', 'coverageTier'];

/** Masks the free text of a request, which the owner reads before accepting it. */
const maskRequest = ({ note, towVehicle, ...request }) => ({
  ...request,
  note: maskContacts(note),
  towVehicle: towVehicle && { ...towVehicle, name: maskContacts(towVehicle.name) },
});

const frozenFrom = (listing) => ({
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
@Dependencies(Database, RequestChecks, CardHolds, Payments, Availability, BookingTransitions, CLOCK)
export class BookingRequests {
  constructor(database, checks, holds, payments, availability, transitions, clock) {
    Object.assign(this, { database, checks, holds, payments, availability, transitions, clock });
    payments.onSettled('authorize', 'trip', (tx, hold) => this.#finish(tx, hold));
  }

  async make(renterId, { card, ...typed }) {
    const request = maskRequest(typed);
    const findMadeOrRefuse = async (tx) => {
      const booking = await this.#findMade(tx, renterId, request);
      if (!booking) await this.checks.approve(tx, renterId, request);
      return booking;
    };

    const payment = { bookingId: request.id, userId: renterId, purpose: 'trip' };
    const due = { amountCents: request.totalCents, details: { request } };
    await this.holds.place(payment, card, async (tx) =>
      (await findMadeOrRefuse(tx)) ? null : due,
    );

    // If the hold led to no booking, checking again finds out why.
    const booking = await this.database.transaction(findMadeOrRefuse);
    if (booking) return booking;
    throw conflict(
      'request_interrupted',
      'Your request didn’t go through, and its hold is released. Try again.',
    );
  }

  async #findMade(tx, renterId, request) {
    const [booking] = await tx.select().from(bookings).where(eq(bookings.id, request.id));
    if (booking && booking.renterId !== renterId) {
      throw conflict('id_taken', 'This request’s id is already in use. Start the request again.');
    }
    if (booking && TERMS.some((term) => booking[term] !== request[term])) {
      const message = 'Your earlier request went through, with other details. Check it in Trips.';
      throw conflict('duplicate_request', message, { bookingId: booking.id });
    }
    return booking;
  }

  async #finish(tx, hold) {
    if (hold.status === 'succeeded' && !(await this.#tryToBook(tx, hold))) {
      await this.payments.voidHold(tx, hold);
    }
  }

  async #tryToBook(tx, { userId: renterId, resultRef: paymentRef, details }) {
    const { request, cardBrand, cardLast4 } = details;
    await this.availability.lockListing(tx, request.listingId);
    const approval = await this.checks.approve(tx, renterId, request).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (!approval) return undefined;

    const terms = { ...request, ...approval.quote, ...frozenFrom(approval.listing) };
    const createdAt = this.clock.now();
    return this.transitions.create(tx, {
      ...terms,
      ...tripTimes(terms),
      renterId,
      paymentRef,
      cardBrand,
      cardLast4,
      createdAt,
      respondBy: responseDeadline(terms, createdAt),
    });
  }
}
