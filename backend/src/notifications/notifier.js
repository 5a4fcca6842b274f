import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { CLOCK, SETTINGS } from '../config/parts.js';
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
    const user = await this.#recipient(tx, notice);
    if (user) await this.notifyUser(tx, user, notice);
  }

  /** The same, for a caller that has the recipient's row. */
  async notifyUser(tx, user, notice) {
    if (user.deletedAt) return;
    if (await this.#show(tx, user, notice)) await this.#queueMail(tx, user, notice);
  }

  /** Takes the place of the last notice with this `onceKey`, and sends no mail. */
  async replace(tx, notice) {
    const user = await this.#recipient(tx, notice);
    if (!user) return;
    await tx
      .delete(notifications)
      .where(and(eq(notifications.userId, user.id), eq(notifications.onceKey, notice.onceKey)));
    await this.#show(tx, user, notice);
  }

  async mailOnly(tx, notice) {
    const user = await this.#recipient(tx, notice);
    if (user) await this.#queueMail(tx, user, notice);
  }

  /** Erases what a closed account leaves here. */
  async forget(tx, userId) {
    await tx.delete(notifications).where(eq(notifications.userId, userId));
  }

  async #recipient(tx, { userId }) {
    const [user] = await tx.select().from(users).where(eq(users.id, userId));
    return user.deletedAt ? undefined : user;
  }

  async #show(tx, user, { kind, title, body, link, onceKey }) {
    const [notification] = await tx
      .insert(notifications)
      .values({ userId: user.id, kind, title, body, link, onceKey, createdAt: this.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!notification) return false;
    this.realtime.changed(tx, [user.id], ['notifications']);
    if (wants(user, kind, 'push')) {
      this.realtime.emit(tx, [user.id], 'notification:push', presentNotification(notification));
    }
    return true;
  }

  async #queueMail(tx, user, { kind, title, body, link, icalEvent }) {
    if (!user.email || !wants(user, kind, 'email')) return;
    await this.mailer.send(tx, {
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
    });
  }
}
