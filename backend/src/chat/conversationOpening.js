import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { assertNotSuspended } from '../accounts/standing.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { conflict, notFound } from '../http/refusal.js';
import { Blocks } from './blocks.js';
import { Conversations } from './conversations.js';

/** Finds or starts the conversation that "Message owner" leads to, and gives its id. */
@Injectable()
@Dependencies(Database, Conversations, Blocks)
export class ConversationOpening {
  constructor(database, conversations, blocks) {
    Object.assign(this, { database, conversations, blocks });
  }

  aboutListing(renter, listingId) {
    return this.database.transaction(async (tx) => {
      const pair = { listingId, renterId: renter.id };
      const existing = await this.conversations.findWithOwner(tx, pair);
      if (existing) return existing.id;

      assertNotSuspended(renter);
      const [listing] = await tx
        .select({ ownerId: listings.ownerId })
        .from(listings)
        .where(and(eq(listings.id, listingId), eq(listings.status, 'active')));
      if (!listing) throw notFound('trailer');
      if (listing.ownerId === renter.id) throw conflict('own_listing', 'This is your own trailer.');
      await this.blocks.assertNoneBetween(tx, renter.id, listing.ownerId);
      return (await this.conversations.openWithOwner(tx, { ...pair, ...listing })).id;
    });
  }
}
