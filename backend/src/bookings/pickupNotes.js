import { Dependencies, Injectable } from '@nestjs/common';
import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { ListingEdits } from '../listings/listingEdits.js';
import { BookingTransitions } from './bookingTransitions.js';

// With a street address, moving the pin only corrects it. Without one, the pin is the address.
function isAtAddressOf({ address, approxCity, lat, lng }) {
  const hasSamePin = and(eq(bookings.lat, lat), eq(bookings.lng, lng));
  return and(
    eq(bookings.address, address),
    address ? or(hasSamePin, eq(bookings.approxCity, approxCity)) : hasSamePin,
  );
}

/** The condition on `bookings` for the trips that get a listing's new pickup details. */
export const followsListing = (listing) =>
  and(
    eq(bookings.listingId, listing.id),
    inArray(bookings.status, OPEN_STATUSES),
    isNull(bookings.deliveryArea),
    isAtAddressOf(listing),
  );

/** Copies a listing's new pickup notes to the trips that still have to go to that address. */
@Injectable()
@Dependencies(ListingEdits, BookingTransitions)
export class PickupNotes {
  constructor(edits, transitions) {
    this.transitions = transitions;
    edits.onChanged((tx, listing) => this.#copyToTrips(tx, listing));
  }

  async #copyToTrips(tx, listing) {
    const { status, pickupNotes } = listing;
    if (status === 'draft') return;
    const outdated = await this.transitions.lockAll(
      tx,
      and(followsListing(listing), ne(bookings.pickupNotes, pickupNotes)),
    );
    for (const booking of outdated)
      await this.transitions.updateBooking(tx, booking, { pickupNotes });
  }
}
