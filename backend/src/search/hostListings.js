import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { Listings } from '../listings/listings.js';
import { CARD_COLUMNS, SearchPresenter } from './search.presenter.js';

const MAX_LISTING_COUNT = 12;

const OTHER_LISTINGS_QUERY = `select ${CARD_COLUMNS} from listings
  where owner_id = $1 and id <> $2 and status = 'active'
  order by created_at desc, id desc limit ${MAX_LISTING_COUNT}`;

@Injectable()
@Dependencies(Database, Listings, SearchPresenter)
export class HostListings {
  constructor(database, listingFinder, presenter) {
    Object.assign(this, { database, listingFinder, presenter });
  }

  /** Cards for the newest other listings of the host of `listingId`, which must be public. */
  async listOthers(listingId) {
    const { listing } = await this.listingFinder.findVisible(this.database.db, listingId);
    const { rows } = await this.database.pool.query({
      name: 'other_listings',
      text: OTHER_LISTINGS_QUERY,
      values: [listing.ownerId, listingId],
    });
    return { items: rows.map((row) => this.presenter.card(row)), nextCursor: null };
  }
}
