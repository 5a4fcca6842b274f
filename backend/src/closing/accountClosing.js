import { Dependencies, Injectable } from '@nestjs/common';
import { REPORT_RETENTION_DAYS } from '@towfolk/domain/chat';
import { PAYOUT_RETURN_DAYS } from '@towfolk/domain/payouts';
import { eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { listings } from '../database/schema/listings.js';
import { conflict } from '../http/refusal.js';
import { Mailer } from '../mail/mailer.js';
import { DeletedOwnerPayouts } from '../payouts/deletedOwnerPayouts.js';
import { Sessions } from '../sessions/sessions.js';
import { Erasure } from './erasure.js';
import { describeUnfinishedBusiness, findUnfinishedBusiness } from './unfinishedBusiness.js';

const buildFarewellMail = ({ email }, { hasRecentPayout }) => ({
  to: email,
  subject: 'Your Towfolk account is deleted',
  paragraphs: [
    'We erased your personal details, ID photos, messages and listings. The records of past trips and payments remain, without your name.',
    `Anything that a report points to stays readable to our team until ${REPORT_RETENTION_DAYS} days after that report is closed.`,
    'If you sign in again, you’ll start with a new account. Only a suspension and other people’s blocks carry over to it.',
    hasRecentPayout &&
      `A bank can return a payout for ${PAYOUT_RETURN_DAYS} days. We keep this address until then, only to tell you if yours does and how to get the money.`,
  ].filter(Boolean),
});

@Injectable()
@Dependencies(Database, Accounts, Erasure, DeletedOwnerPayouts, Sessions, Mailer)
export class AccountClosing {
  constructor(database, accounts, erasure, payouts, sessions, mailer) {
    Object.assign(this, { database, accounts, erasure, payouts, sessions, mailer });
  }

  preview(userId) {
    return findUnfinishedBusiness(this.database.db, userId);
  }

  close(userId) {
    return this.database.transaction(async (tx) => {
      const user = await this.#lockOutNewBookings(tx, userId);
      if (user.deletedAt) return;
      const { ready, ...waitingFor } = await findUnfinishedBusiness(tx, userId);
      if (!ready) {
        const message = `Your account can’t be deleted while it has ${describeUnfinishedBusiness(waitingFor)}.`;
        throw conflict('account_in_use', message, waitingFor);
      }
      await this.erasure.eraseTracesOf(tx, userId);
      await this.accounts.anonymize(tx, user);
      await this.sessions.endAllOf(tx, userId);
      if (!user.email) return;
      const hasRecentPayout = await this.payouts.retainEmail(tx, user);
      await this.mailer.send(tx, buildFarewellMail(user, { hasRecentPayout }));
    });
  }

  /** A new booking locks its listing and then its renter, so this takes them in the same order. */
  async #lockOutNewBookings(tx, userId) {
    await tx
      .select({ id: listings.id })
      .from(listings)
      .where(eq(listings.ownerId, userId))
      .orderBy(listings.id)
      .for('no key update');
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    return user;
  }
}
