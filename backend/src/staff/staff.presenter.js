import { Dependencies, Injectable } from '@nestjs/common';
import { isOverdue } from '@towfolk/domain/trips';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { CLOCK } from '../config/parts.js';
import { PhotoLinks } from '../photos/photoLinks.js';

/** People, listings and trips in brief, as the back office's lists and links show them. */
@Injectable()
@Dependencies(AccountsPresenter, PhotoLinks, CLOCK)
export class StaffPresenter {
  constructor(accounts, photoLinks, clock) {
    Object.assign(this, { accounts, photoLinks, clock });
  }

  person(user) {
    return {
      ...this.accounts.account(user),
      name: user.name || this.accounts.person(user).name || 'No name yet',
      deleted: Boolean(user.deletedAt),
    };
  }

  listing(listing) {
    const [coverId] = listing.status === 'deleted' ? [] : listing.photoIds;
    return {
      id: listing.id,
      title: listing.title || 'Untitled listing',
      type: listing.type,
      status: listing.status,
      takedownReason: listing.takedownReason,
      photoUrl: coverId && this.photoLinks.public(coverId).thumbUrl,
      approxCity: listing.approxCity,
      dayPriceCents: listing.dayPriceCents,
    };
  }

  trip(booking) {
    return {
      id: booking.id,
      title: booking.title,
      type: booking.type,
      status: booking.status,
      overdue: isOverdue(booking, this.clock.now()),
      photoUrl: this.photoLinks.public(booking.coverPhotoId).thumbUrl,
      startDate: booking.startDate,
      endDate: booking.endDate,
      totalCents: booking.totalCents,
    };
  }

  presentClaimWarnings({ firstTripRoles, claimedTrips, sameVinListings }, owner) {
    return {
      firstTripRoles,
      claimedTrips: claimedTrips.map((booking) => this.trip(booking)),
      sameVinListings: sameVinListings.map((listing) => ({
        ...this.listing(listing),
        hasSameOwner: listing.ownerId === owner.id,
      })),
    };
  }

  tripWithParties({ booking, renter, owner }) {
    return { ...this.trip(booking), renter: this.person(renter), owner: this.person(owner) };
  }

  /** For the rows of a query that joins whichever of the three its subject has. */
  subjects({ user, listing, booking }) {
    return {
      person: user && this.person(user),
      listing: listing && this.listing(listing),
      trip: booking && this.trip(booking),
    };
  }
}
