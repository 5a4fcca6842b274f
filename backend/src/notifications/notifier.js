import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { CLOCK, SETTINGS } from '../config/parts.js';
import { indexById } from '../database/indexById.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { notifications } from '../database/schema/notifications.js';
import { Mailer } from '../mail/mailer.js';
import { Realtime } from '../realtime/realtime.js';
import { buildAppLinkUrl } from './appLinkUrl.js';
import { wants } from './notificationSettings.js';
import { presentNotification } from './notifications.presenter.js';

const MAIL_FOOTNOTE = 'Replies to this e-mail don’t reach hosts or renters.';

const MAIL_ACTION_LABELS = {
  message: 'Read and reply',
  support: 'Read and reply',
  request: 'Answer the request',
};

const upsertNotification = definePreparedQuery(
  (db, { userId, onceKey, ...content }) =>
    db
      .insert(notifications)
      .values({ userId, onceKey, ...content })
      .onConflictDoUpdate({
        target: [notifications.userId, notifications.onceKey],
        set: { ...content, id: sql`default`, serial: sql`default`, readAt: null },
      })
      .returning(),
  'upsert_notification',
);

/** Tells a person something: in the app's list, and by push and mail if their settings allow. */
@Injectable()
@Dependencies(Mailer, Realtime, SETTINGS, CLOCK)
export class Notifier {
  constructor(mailer, realtime, settings, clock) {
    Object.assign(this, { mailer, realtime, settings, clock });
  }

  /**
   * `notice` is `{ userId, kind, title, body, link, onceKey?, icalEvent? }`, where `link` is a path
   * in the app. A person is told at most once for each `onceKey`.
   */
  async notify(tx, notice) {
    const user = await this.#findRecipient(tx, notice);
    if (user) await this.notifyUsers(tx, [{ ...notice, user }]);
  }

  /**
   * The same for several notices, each with its recipient's row as `user` instead of a `userId`.
   * One with `isMailOnly` stays out of the app's list.
   */
  async notifyUsers(tx, notices) {
    const deliverable = notices.filter(({ user }) => !user.deletedAt);
    const forMailOnly = deliverable.filter(({ isMailOnly }) => isMailOnly);
    const forFeeds = deliverable.filter(({ isMailOnly }) => !isMailOnly);
    const added = forFeeds.length ? await this.#addToFeeds(tx, forFeeds) : [];
    await this.#queueMails(tx, [...added, ...forMailOnly]);
  }

  /** Replaces the last notice to `user` with this `onceKey`, and sends no mail. */
  async replace(tx, user, notice) {
    if (user.deletedAt) return;
    const [notification] = await upsertNotification(tx, { ...notice, createdAt: this.clock.now() });
    this.#emitNotification(tx, user, notification);
  }

  async mailOnly(tx, notice) {
    const user = await this.#findRecipient(tx, notice);
    if (user) await this.#queueMails(tx, [{ ...notice, user }]);
  }

  /** Erases what a closed account leaves here. */
  async forget(tx, userId) {
    await tx.delete(notifications).where(eq(notifications.userId, userId));
  }

  async #findRecipient(tx, { userId }) {
    const [user] = await tx.select().from(users).where(eq(users.id, userId));
    return user.deletedAt ? undefined : user;
  }

  /** Returns the notices that were added: those whose `onceKey` their user doesn't have yet. */
  async #addToFeeds(tx, notices) {
    const noticesById = indexById(notices.map((notice) => ({ ...notice, id: randomUUID() })));
    const createdAt = this.clock.now();
    const values = [...noticesById.values()].map(
      ({ id, user, kind, title, body, link, onceKey }) => ({
        id,
        userId: user.id,
        kind,
        title,
        body,
        link,
        onceKey,
        createdAt,
      }),
    );
    const added = await tx.insert(notifications).values(values).onConflictDoNothing().returning();
    for (const notification of added) {
      this.#emitNotification(tx, noticesById.get(notification.id).user, notification);
    }
    return added.map(({ id }) => noticesById.get(id));
  }

  #emitNotification(tx, user, notification) {
    this.realtime.changed(tx, [user.id], ['notifications']);
    if (wants(user, notification.kind, 'push')) {
      this.realtime.emit(tx, [user.id], 'notification:push', presentNotification(notification));
    }
  }

  #queueMails(tx, notices) {
    const mails = notices
      .filter(({ user, kind }) => user.email && wants(user, kind, 'email'))
      .map((notice) => this.#buildMail(notice));
    return this.mailer.sendAll(tx, mails);
  }

  #buildMail({ user, kind, title, body, link, icalEvent }) {
    return {
      to: user.email,
      subject: title,
      paragraphs: [body],
      icalEvent,
      action: {
        label: MAIL_ACTION_LABELS[kind] ?? 'Open in Towfolk',
        url: buildAppLinkUrl(this.settings, link),
      },
      footnote: MAIL_FOOTNOTE,
      footerLink: {
        label: 'Choose what we mail you',
        url: buildAppLinkUrl(this.settings, '/settings/notifications'),
      },
    };
  }
}
