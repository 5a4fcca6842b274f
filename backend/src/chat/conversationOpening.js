import { Dependencies, Injectable } from '@nestjs/common';
import { assertNotSuspended } from '../accounts/standing.js';
import { Database } from '../database/database.js';
import { conflict } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Quotas } from '../quotas/quotas.js';
import { Blocks } from './blocks.js';
import { Conversations } from './conversations.js';

/** Finds or starts the conversation that "Message owner" leads to, and gives its id. */
@Injectable()
@Dependencies(Database, Conversations, Blocks, Listings, Quotas)
export class ConversationOpening {
  constructor(database, conversations, blocks, listings, quotas) {
    Object.assign(this, { database, conversations, blocks, listings, quotas });
  }

  aboutListing(renter, listingId) {
    return this.database.transaction(async (tx) => {
      const pair = { listingId, renterId: renter.id };
      const existing = await this.conversations.findWithOwner(tx, pair);
      if (existing) return existing.id;

      assertNotSuspended(renter);
      const { owner } = await this.listings.findVisible(tx, listingId);
      if (owner.id === renter.id) throw conflict('own_listing', 'This is your own trailer.');
      await this.blocks.assertNoneBetween(tx, renter.id, owner.id);
      await this.quotas.consume(tx, renter, 'conversations');
      const [opened] = await this.conversations.openWithOwners(tx, [
        { ...pair, ownerId: owner.id },
      ]);
      return opened.id;
    });
  }
}
