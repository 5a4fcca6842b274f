import { Dependencies, Injectable } from '@nestjs/common';
import { and, count, desc, eq, gt, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../database/database.js';
import { selectJsonRow } from '../database/jsonRows.js';
import { definePreparedPage, fetchPage } from '../database/paging.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import {
  conversations,
  conversationTrips,
  inboxGroups,
  messages,
  threads,
} from '../database/schema/chat.js';
import { listings } from '../database/schema/listings.js';
import { notFound } from '../http/refusal.js';
import { standingWith } from './blocks.js';
import { ChatPresenter } from './chat.presenter.js';
import { isThread } from './messageAlerts.js';

const THREADS_SHOWN_PER_GROUP = 3;

const otherSide = alias(threads, 'other_side');
const IS_UNREAD = sql`${threads.unreadCount} > 0`;

function selectThreads(db, userId) {
  const { id, title, type, status, photoIds, dayPriceCents, approxCity } = listings;
  return db
    .select({
      thread: selectJsonRow(threads),
      conversation: selectJsonRow(conversations),
      lastMessage: selectJsonRow(messages),
      trip: selectJsonRow(conversationTrips),
      listing: { id, title, type, status, photoIds, dayPriceCents, approxCity },
      otherPerson: selectJsonRow(users),
      otherReadSeq: otherSide.readSeq,
      standing: standingWith(userId),
    })
    .from(threads)
    .innerJoin(conversations, eq(conversations.id, threads.conversationId))
    .leftJoin(
      messages,
      and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
    )
    .leftJoin(conversationTrips, eq(conversationTrips.id, conversations.bookingId))
    .leftJoin(listings, eq(listings.id, conversations.listingId))
    .leftJoin(
      otherSide,
      and(eq(otherSide.conversationId, conversations.id), ne(otherSide.userId, userId)),
    )
    .leftJoin(users, eq(users.id, otherSide.userId));
}

const fetchGroupPage = definePreparedPage(
  (db, { userId }) => ({
    selection: db.select().from(inboxGroups),
    where: eq(inboxGroups.userId, userId),
  }),
  { by: [inboxGroups.activity], keyOf: ({ activity }) => [activity] },
);

// Planning these joins takes ten times as long as running them. The subquery around `groupIds` hides
// its length from the planner, which then keeps one plan for every page.
const queryLatestInGroups = definePreparedQuery((db, { userId, groupIds }) => {
  const latestIds = sql`array(
    select latest.conversation_id from unnest((select ${groupIds}::uuid[])) as page (group_id), lateral (
      select conversation_id from ${threads} as member
      where member.user_id = ${userId} and member.group_id = page.group_id and member.activity > 0
      order by member.activity desc limit ${THREADS_SHOWN_PER_GROUP}
    ) as latest)`;
  // Not `=`, for which the planner would read all of the user's threads through an index.
  const isOwn = sql`${threads.userId} is not distinct from ${userId}`;
  return selectThreads(db, userId)
    .where(and(isOwn, sql`${threads.conversationId} = any(${latestIds})`))
    .orderBy(desc(threads.activity));
}, 'latest_threads');

const queryUnreadCounts = definePreparedQuery(
  (db, { userId }) =>
    db
      .select({ messages: sql`coalesce(sum(unread_count), 0)::int`, threads: count() })
      .from(threads)
      .where(and(eq(threads.userId, userId), IS_UNREAD)),
  'unread_counts',
);

/** A person's conversations. Counts are kept as messages are written, so no read scans them. */
@Injectable()
@Dependencies(Database, ChatPresenter)
export class Inbox {
  constructor(database, presenter) {
    Object.assign(this, { db: database.db, presenter });
  }

  async conversation(userId, conversationId) {
    const [row] = await selectThreads(this.db, userId).where(isThread({ conversationId, userId }));
    if (!row) throw notFound('conversation');
    return this.presenter.conversation(row);
  }

  conversations(userId, { groupId, unread, ...query }) {
    return fetchPage(selectThreads(this.db, userId), query, {
      where: and(
        eq(threads.userId, userId),
        gt(threads.activity, 0),
        groupId && eq(threads.groupId, groupId),
        unread ? IS_UNREAD : undefined,
      ),
      by: [threads.activity],
      keyOf: ({ thread }) => [thread.activity],
      present: (row) => this.presenter.conversation(row),
    });
  }

  /** A page of trailers, the latest news first, each with its latest conversations. */
  async groups(userId, query) {
    const { items, nextCursor } = await fetchGroupPage(this.db, { userId }, query);
    const groupIds = items.map(({ groupId }) => groupId);
    const rows = items.length ? await queryLatestInGroups(this.db, { userId, groupIds }) : [];
    const present = (group) =>
      this.presenter.group(
        group,
        rows.filter(({ thread }) => thread.groupId === group.groupId),
      );
    return { items: items.map(present), nextCursor };
  }

  async countUnread(userId) {
    const [counts] = await queryUnreadCounts(this.db, { userId });
    return counts;
  }
}
