import { Dependencies, Injectable } from '@nestjs/common';
import { findUnbookableReason } from '@towfolk/domain/listings';
import { countTripDays } from '@towfolk/domain/pricing';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { users } from '../database/schema/accounts.js';
import { listings } from '../database/schema/listings.js';
import { savedTrailers } from '../database/schema/saved.js';
import { conflict } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Realtime } from '../realtime/realtime.js';
import { SearchPresenter } from '../search/search.presenter.js';
import { TrailerSearch } from '../search/trailerSearch.js';
import { LISTING_TAX_RATE } from '../tax/taxRates.js';

// Few enough for the app to hold all the ids, since browsing calls can't say whose hearts to fill.
export const MAX_SAVED_TRAILERS = 200;

// A paused trailer stays, because it may come back.
const shownTo = (userId) =>
  and(
    eq(savedTrailers.userId, userId),
    ne(listings.status, 'deleted'),
    isNull(listings.takedownReason),
  );

const selectSaved = (db, columns) =>
  db
    .select(columns)
    .from(savedTrailers)
    .innerJoin(listings, eq(listings.id, savedTrailers.listingId));

@Injectable()
@Dependencies(Database, Accounts, Listings, TrailerSearch, SearchPresenter, Realtime)
export class SavedTrailers {
  constructor(database, accounts, listingFinder, search, presenter, realtime) {
    Object.assign(this, { database, accounts, listingFinder, search, presenter, realtime });
  }

  /**
   * Search cards that also say whether each is `available`, the latest saved first. With dates in the
   * `query`, they have `isFreeOnDates`, and the free ones a total.
   */
  async page(userId, query) {
    const rows = selectSaved(this.database.db, {
      listing: listings,
      owner: users,
      seq: savedTrailers.seq,
      taxRate: sql.raw(LISTING_TAX_RATE),
    }).innerJoin(users, eq(users.id, listings.ownerId));
    const page = await fetchPage(rows, query, {
      where: shownTo(userId),
      by: [savedTrailers.seq],
      keyOf: ({ seq }) => [seq],
    });
    const listingIds = page.items.map(({ listing }) => listing.id);
    const freeIds = query.startDate && (await this.search.findFreeIds(listingIds, query));
    const items = page.items.map(({ listing, owner, taxRate }) => {
      const isFreeOnDates = freeIds?.has(listing.id);
      const row = { ...listing, taxRate, usualReplyMinutes: owner.usualReplyMinutes };
      return {
        ...this.presenter.card(row, { days: isFreeOnDates ? countTripDays(query) : undefined }),
        minDays: listing.minDays,
        available: !findUnbookableReason(listing, owner),
        isFreeOnDates,
      };
    });
    return { ...page, items };
  }

  async idsOf(userId, db = this.database.db) {
    const rows = await selectSaved(db, { id: listings.id }).where(shownTo(userId));
    return rows.map(({ id }) => id);
  }

  add(userId, listingId) {
    return this.database.transaction(async (tx) => {
      await this.listingFinder.findVisible(tx, listingId);
      await tx.insert(savedTrailers).values({ userId, listingId }).onConflictDoNothing();
      await this.accounts.lock(tx, userId);
      if ((await this.idsOf(userId, tx)).length > MAX_SAVED_TRAILERS) {
        const message = `You can save up to ${MAX_SAVED_TRAILERS} trailers. Remove one first.`;
        throw conflict('too_many_saved', message);
      }
      this.realtime.changed(tx, [userId], ['saved']);
    });
  }

  remove(userId, listingId) {
    return this.database.transaction(async (tx) => {
      await tx
        .delete(savedTrailers)
        .where(and(eq(savedTrailers.userId, userId), eq(savedTrailers.listingId, listingId)));
      this.realtime.changed(tx, [userId], ['saved']);
    });
  }

  async forget(tx, userId) {
    await tx.delete(savedTrailers).where(eq(savedTrailers.userId, userId));
  }
}
