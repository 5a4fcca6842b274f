import { Dependencies, Injectable } from '@nestjs/common';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { notifications } from '../database/schema/notifications.js';
import { Realtime } from '../realtime/realtime.js';
import { presentNotification } from './notifications.presenter.js';

// A badge shows "99+" from here on, so counting further would be wasted.
const MOST_COUNTED = 100;

const unreadBy = (userId) => and(eq(notifications.userId, userId), isNull(notifications.readAt));

/** A person's list of notifications. */
@Injectable()
@Dependencies(Database, Realtime, CLOCK)
export class NotificationFeed {
  constructor(database, realtime, clock) {
    Object.assign(this, { database, realtime, clock });
  }

  page(userId, query) {
    return fetchPage(this.database.db.select().from(notifications), query, {
      where: eq(notifications.userId, userId),
      by: [notifications.serial],
      keyOf: ({ serial }) => [serial],
      present: presentNotification,
    });
  }

  async countUnread(userId) {
    const { db } = this.database;
    const unread = db
      .select({ userId: notifications.userId })
      .from(notifications)
      .where(unreadBy(userId))
      .limit(MOST_COUNTED);
    const [total] = await db.select({ count: count() }).from(unread.as('unread'));
    return total;
  }

  /** Changes the text of a notification without making it new. */
  async replaceBody(tx, userId, { onceKey, oldBody, newBody }) {
    const { rowCount } = await tx
      .update(notifications)
      .set({ body: newBody })
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.onceKey, onceKey),
          eq(notifications.body, oldBody),
        ),
      );
    if (rowCount) this.realtime.changed(tx, [userId], ['notifications']);
  }

  /** Marks the one with this `id` or `onceKey`, those that link to `path` or a parent of it, or all. */
  async markRead(tx, userId, { id, onceKey, path }) {
    const { rowCount } = await tx
      .update(notifications)
      .set({ readAt: this.clock.now() })
      .where(
        and(
          unreadBy(userId),
          id && eq(notifications.id, id),
          onceKey && eq(notifications.onceKey, onceKey),
          path && sql`starts_with(${`${path}/`}, split_part(${notifications.link}, '?', 1) || '/')`,
        ),
      );
    if (rowCount) this.realtime.changed(tx, [userId], ['notifications']);
  }
}
