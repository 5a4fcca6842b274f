import { Dependencies, Injectable } from '@nestjs/common';
import { findMissing, findUnbookableReason } from '@towfolk/domain/listings';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { Availability } from '../availability/availability.js';
import { PhotoLinks } from '../photos/photoLinks.js';

// Named one by one, so that a new column is private until it is added here.
const PUBLIC_COLUMNS = [
  ...['ownerId', 'status', 'type', 'title', 'description', 'rules', 'photoIds'],
  ...['capacityLb', 'lengthFt', 'hitch', 'emptyWeightLb', 'deckWidthIn', 'axles', 'brakes', 'plug'],
  ...['gear', 'specs', 'dayPriceCents', 'minDays', 'handoverTime', 'minCoverageTier'],
  ...['weekPriceCents', 'monthPriceCents'],
  ...['handoverHours', 'instantBook'],
  ...['selfService', 'fees', 'extras', 'delivery'],
  ...['approxCity', 'state', 'timeZone', 'ratingAvg', 'ratingCount'],
];
const PRIVATE_COLUMNS = [
  ...['lat', 'lng', 'publicLat', 'publicLng', 'pickedCity', 'address', 'pickupNotes'],
  ...['accessCode', 'takedownReason', 'createdAt', 'updatedAt'],
  ...['plate', 'vin', 'tireSize', 'spareLocation'],
];

const pick = (row, columns) => Object.fromEntries(columns.map((name) => [name, row[name]]));

@Injectable()
@Dependencies(PhotoLinks, AccountsPresenter, Availability)
export class ListingsPresenter {
  constructor(photoLinks, accounts, availability) {
    Object.assign(this, { photoLinks, accounts, availability });
  }

  /** What anyone may see. Its point is the center of the nearest ZIP code. */
  public(listing, owner) {
    return {
      id: listing.id,
      ...pick(listing, PUBLIC_COLUMNS),
      unbookableReason: findUnbookableReason(listing, owner),
      lat: listing.publicLat,
      lng: listing.publicLng,
      photos: listing.photoIds.map((id) => this.photoLinks.public(id)),
      today: this.availability.todayAt(listing),
      owner: this.accounts.person(owner),
      usualReplyMinutes: owner.usualReplyMinutes,
    };
  }

  /** What the owner, and staff, see. */
  own(listing, owner) {
    return {
      ...this.public(listing, owner),
      ...pick(listing, PRIVATE_COLUMNS),
      missing: findMissing(listing),
    };
  }
}
