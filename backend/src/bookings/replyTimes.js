import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { findUsualReplyMinutes, REPLY_SAMPLE_SIZE } from '@towfolk/domain/trips';
import { and, desc, eq, inArray, isNull, not, or } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Deadlines } from '../clock/deadlines.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';

const { event, actor, cause } = bookingHistory;
const isAnswer = and(inArray(event, ['accept', 'decline']), eq(actor, 'owner'));
// An expiry with a cause means that the host did try to accept.
const isSilence = and(eq(event, 'expire'), isNull(cause));

/** For `booking_history` joined to `bookings`: the end of a request that the host had to answer. */
export const isAnswerOrSilence = and(not(bookings.isInstant), or(isAnswer, isSilence));

const queryLatestReplies = definePreparedQuery((db, { ownerId }) =>
  db
    .select({ event, requestedAt: bookings.createdAt, closedAt: bookingHistory.at })
    .from(bookings)
    .innerJoin(bookingHistory, eq(bookingHistory.bookingId, bookings.id))
    .where(and(eq(bookings.ownerId, ownerId), isAnswerOrSilence))
    .orderBy(desc(bookings.createdAt))
    .limit(REPLY_SAMPLE_SIZE),
);

async function listReplyMinutes(tx, ownerId) {
  const rows = await queryLatestReplies(tx, { ownerId });
  return rows.map((row) =>
    row.event === 'expire' ? Infinity : (row.closedAt - row.requestedAt) / MINUTE_MS,
  );
}

/** Stores each host's usual reply time. A sweep does it, so neither answering nor search pays for it. */
@Injectable()
@Dependencies(Accounts, Deadlines)
export class ReplyTimes {
  constructor(accounts, deadlines) {
    this.accounts = accounts;
    deadlines.register('reply times to update', {
      table: bookings,
      dueAt: bookings.replyUncountedSince,
      settleBatch: (tx, dueBookings) => this.#countReplies(tx, dueBookings),
    });
  }

  async #countReplies(tx, dueBookings) {
    const ids = dueBookings.map(({ id }) => id);
    const ownerIds = dueBookings.map(({ ownerId }) => ownerId);
    await tx.update(bookings).set({ replyUncountedSince: null }).where(inArray(bookings.id, ids));
    const owners = await tx
      .select()
      .from(users)
      .where(inArray(users.id, ownerIds))
      .orderBy(users.id)
      .for('no key update');
    for (const owner of owners) {
      const usualReplyMinutes = findUsualReplyMinutes(await listReplyMinutes(tx, owner.id));
      if (owner.deletedAt || owner.usualReplyMinutes === usualReplyMinutes) continue;
      await this.accounts.update(tx, owner.id, { usualReplyMinutes });
    }
  }
}
