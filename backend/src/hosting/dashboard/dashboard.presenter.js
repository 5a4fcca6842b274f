import { Dependencies, Injectable } from '@nestjs/common';
import { AccountsPresenter } from '../../accounts/accounts.presenter.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { listings } from '../../database/schema/listings.js';
import { PhotoLinks } from '../../photos/photoLinks.js';

const trailerFields = ({ id, title, type, status, photoIds }) => ({
  id,
  title,
  type,
  status,
  photoIds,
});

const tripFields = ({ id, listingId, status, title, startDate, endDate, days, timeZone }) => ({
  id,
  listingId,
  status,
  title,
  startDate,
  endDate,
  days,
  timeZone,
});

export const TRAILER_COLUMNS = trailerFields(listings);

/** Needs `users` joined as the renter. */
export const TRIP_COLUMNS = {
  booking: tripFields(bookings),
  renter: { name: users.name, deletedAt: users.deletedAt },
};

/** The short forms of a trailer and a trip that the dashboard's lists share. */
@Injectable()
@Dependencies(AccountsPresenter, PhotoLinks)
export class DashboardPresenter {
  constructor(people, photoLinks) {
    Object.assign(this, { people, photoLinks });
  }

  trailer(listing) {
    const { photoIds, ...trailer } = trailerFields(listing);
    return {
      ...trailer,
      photoUrl: photoIds.length ? this.photoLinks.public(photoIds[0]).thumbUrl : null,
    };
  }

  trip({ booking, renter }) {
    return { ...tripFields(booking), renterName: this.nameOf(renter) };
  }

  nameOf(user) {
    return this.people.person(user).name;
  }
}
