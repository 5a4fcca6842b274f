import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { users } from '../database/schema/accounts.js';
import { blocks } from '../database/schema/safety.js';
import { conflict, forbidden, notFound } from '../http/refusal.js';
import { Realtime } from '../realtime/realtime.js';

const isBlock = (blockerId, blockedId) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

const hasBlocked = (blockerId, blockedId) =>
  sql`exists (select from ${blocks} where ${isBlock(blockerId, blockedId)})`;

/** Columns for a query on `users`: how each of them stands with the viewer. */
export const standingWith = (viewerId) => ({
  otherHasLeft: isNotNull(users.deletedAt),
  blockedByViewer: hasBlocked(viewerId, sql`coalesce(${users.successorId}, ${users.id})`),
  blockedByOther: hasBlocked(users.id, viewerId),
});

/** Takes the owner's `standingWith` the renter. */
export function assertNotBlocked({ blockedByViewer, blockedByOther }) {
  if (blockedByViewer) {
    throw forbidden('blocked', 'You blocked this host. Unblock them in Profile to continue.');
  }
  if (blockedByOther) {
    throw forbidden('blocked', 'This host isn’t taking messages or requests from you.');
  }
}

@Injectable()
@Dependencies(Database, AccountsPresenter, Realtime, CLOCK, Accounts)
export class Blocks {
  #blockListeners = [];

  constructor(database, people, realtime, clock, accounts) {
    Object.assign(this, { database, people, realtime, clock, accounts });
    accounts.onRecreated((tx, { deletedId, userId }) =>
      tx.update(blocks).set({ blockedId: userId }).where(eq(blocks.blockedId, deletedId)),
    );
  }

  /** `listener(tx, blockerId, blockedId)` runs in the transaction that stores a block. */
  onBlocked(listener) {
    this.#blockListeners.push(listener);
  }

  async between(db, viewerId, otherId) {
    const [standing] = await db
      .select(standingWith(viewerId))
      .from(users)
      .where(eq(users.id, otherId));
    if (!standing) throw notFound('person');
    return standing;
  }

  async assertNoneBetween(db, renterId, ownerId) {
    assertNotBlocked(await this.between(db, renterId, ownerId));
  }

  page(viewerId, query) {
    const selection = this.database.db
      .select({ person: users, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId));
    return fetchPage(selection, query, {
      where: eq(blocks.blockerId, viewerId),
      by: [blocks.createdAt, blocks.blockedId],
      keyOf: ({ person, blockedAt }) => [blockedAt, person.id],
      present: ({ person, blockedAt }) => ({ ...this.people.person(person), blockedAt }),
    });
  }

  add(blockerId, personId) {
    return this.#change(blockerId, personId, async (tx, blockedId) => {
      if (blockerId === blockedId) throw conflict('own_account', 'You can’t block yourself.');
      if (!(await tx.$count(users, eq(users.id, blockedId)))) throw notFound('person');
      await tx
        .insert(blocks)
        .values({ blockerId, blockedId, createdAt: this.clock.now() })
        .onConflictDoNothing();
      for (const listener of this.#blockListeners) await listener(tx, blockerId, blockedId);
    });
  }

  remove(blockerId, personId) {
    return this.#change(blockerId, personId, (tx, blockedId) =>
      tx.delete(blocks).where(isBlock(blockerId, blockedId)),
    );
  }

  /** For a deleted account. Blocks against it stay. */
  async eraseAllBy(tx, blockerId) {
    await tx.delete(blocks).where(eq(blocks.blockerId, blockerId));
  }

  #change(blockerId, personId, write) {
    return this.database.transaction(async (tx) => {
      const blockedId = await this.accounts.findNewestId(tx, personId);
      await write(tx, blockedId);
      this.realtime.changed(tx, [blockerId, blockedId], ['conversations']);
    });
  }
}
