import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { selectJsonRows } from '../database/jsonRows.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { conversations, conversationTrips, messages, threads } from '../database/schema/chat.js';
import { photos } from '../database/schema/photos.js';
import { notFound } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime } from '../realtime/realtime.js';
import { MessageAlerts } from './messageAlerts.js';

const SUPPORT_GROUP_ID = '00000000-0000-0000-0000-000000000000';

const groupIdOf = ({ kind, listingId }) => (kind === 'owner' ? listingId : SUPPORT_GROUP_ID);

const buildInboxLock = (id) => sql`pg_advisory_xact_lock(hashtextextended('inbox ' || ${id}, 0))`;

/** Takes the locks in order of id, so that two batches can't deadlock. */
const lockInboxes = (tx, ids) =>
  tx.execute(
    sql`select ${buildInboxLock(sql`id`)} from unnest(${sql.param(ids.toSorted())}::text[]) as id`,
  );

const isConversation = ({ id, participantId }) =>
  and(
    eq(conversations.id, id),
    participantId && sql`${participantId} = any(${conversations.participantIds})`,
  );

const queryConversation = definePreparedQuery(
  (db, keys) => db.select().from(conversations).where(isConversation(keys)),
  'conversation_by_id',
);

const lockConversationInbox = definePreparedQuery((db, keys) => {
  const inboxId = sql`case kind when 'owner' then listing_id else starter_id end`;
  return db
    .select({ lock: buildInboxLock(inboxId) })
    .from(conversations)
    .where(isConversation(keys));
}, 'lock_conversation');

function selectWithOwner(db, pairs) {
  const matches = pairs.map(({ listingId, renterId }) =>
    and(eq(conversations.listingId, listingId), eq(conversations.starterId, renterId)),
  );
  const trips = selectJsonRows(conversationTrips, {
    where: sql`conversation_id = conversations.id`,
    orderBy: conversationTrips.id,
  });
  return db
    .select({ ...getTableColumns(conversations), trips })
    .from(conversations)
    .where(and(sql`kind = 'owner'`, or(...matches)));
}

@Injectable()
@Dependencies(PhotoLibrary, MessageAlerts, Realtime, CLOCK)
export class Conversations {
  constructor(library, alerts, realtime, clock) {
    Object.assign(this, { library, alerts, realtime, clock });
  }

  /** With a `participantId`, refuses anyone else as if there were no such conversation. */
  async find(db, id, participantId) {
    const [conversation] = await queryConversation(db, { id, participantId });
    if (!conversation) throw notFound('conversation');
    return conversation;
  }

  /**
   * Every change to a conversation starts here. A trailer's conversations share a row of its owner's
   * inbox, and an acceptance writes to several of them, so they share one lock and can't deadlock.
   */
  async acquireLock(tx, id, participantId) {
    const [locked] = await lockConversationInbox(tx, { id, participantId });
    if (!locked) throw notFound('conversation');
  }

  /** Returns the conversation as it is once its lock is held. */
  async lock(tx, id, participantId) {
    await this.acquireLock(tx, id, participantId);
    return this.find(tx, id);
  }

  async findWithOwner(db, pair) {
    const [conversation] = await selectWithOwner(db, [pair]);
    return conversation;
  }

  /** For each `{ listingId, renterId, ownerId }`, that renter's conversation, locked, with its `trips`. */
  async openWithOwners(tx, pairs) {
    const listingIds = pairs.map(({ listingId }) => listingId);
    await lockInboxes(tx, listingIds);
    const opened = await selectWithOwner(tx, pairs);
    const findOpened = ({ listingId, renterId }) =>
      opened.find((row) => row.listingId === listingId && row.starterId === renterId);
    for (const pair of pairs) {
      if (findOpened(pair)) continue;
      const members = [
        { userId: pair.renterId, role: 'renter' },
        { userId: pair.ownerId, role: 'owner' },
      ];
      const created = await this.#create(tx, { kind: 'owner', listingId: pair.listingId }, members);
      opened.push({ ...created, trips: [] });
    }
    return pairs.map(findOpened);
  }

  openWithSupport(tx, { userId, subject, listingId, bookingId }) {
    const columns = { kind: 'support', subject, listingId, bookingId };
    return this.#create(tx, columns, [{ userId }]);
  }

  /** Empties a closed account's messages. They keep their places, so sequences stay whole. */
  async eraseAuthor(tx, userId) {
    const theirIds = tx
      .select({ id: threads.conversationId })
      .from(threads)
      .where(eq(threads.userId, userId));
    await tx
      .update(messages)
      .set({ text: '', photoId: null, masked: false })
      .where(and(inArray(messages.conversationId, theirIds), eq(messages.senderId, userId)));
    await this.library.eraseWhere(tx, and(eq(photos.ownerId, userId), eq(photos.purpose, 'chat')));
    await this.alerts.withdraw(tx, theirIds);
    const members = await tx
      .selectDistinct({ id: threads.userId })
      .from(threads)
      .where(inArray(threads.conversationId, theirIds));
    const memberIds = members.map(({ id }) => id);
    this.realtime.changed(tx, memberIds, ['conversations', 'messages', 'notifications']);
  }

  async #create(tx, columns, members) {
    const participantIds = members.map(({ userId }) => userId);
    const id = randomUUID();
    const shared = { conversationId: id, groupId: groupIdOf(columns) };
    const insertThreads = tx
      .insert(threads)
      .values(members.map((member) => ({ ...member, ...shared })));
    const [conversation] = await tx
      .with(tx.$with('members').as(insertThreads))
      .insert(conversations)
      .values({
        ...columns,
        id,
        participantIds,
        starterId: participantIds[0],
        createdAt: this.clock.now(),
      })
      .returning();
    return conversation;
  }
}
