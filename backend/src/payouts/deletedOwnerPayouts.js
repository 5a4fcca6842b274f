import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { SETTINGS } from '../config/parts.js';
import { payouts } from '../database/schema/payouts.js';
import { Mailer } from '../mail/mailer.js';
import { Notifier } from '../notifications/notifier.js';
import { buildInheritedNotice, buildReturnedMail } from './payoutNotices.js';
import { PayoutTransfers } from './payoutTransfers.js';

/**
 * Deleting an account doesn't wait for the days in which a bank can return a payout. One that comes
 * back is announced by mail, and moves to its owner's next account.
 */
@Injectable()
@Dependencies(Accounts, PayoutTransfers, Notifier, Mailer, SETTINGS)
export class DeletedOwnerPayouts {
  constructor(accounts, transfers, notifier, mailer, settings) {
    Object.assign(this, { accounts, transfers, notifier, mailer, settings });
    accounts.onRecreated((tx, { deletedId, userId }) => this.#movePayouts(tx, deletedId, userId));
  }

  /** Call as the locked `user` is deleted. Returns whether any of their payouts can still come back. */
  async retainEmail(tx, { id, email }) {
    const { rowCount } = await tx
      .update(payouts)
      .set({ returnNoticeEmail: email })
      .where(and(eq(payouts.ownerId, id), isNotNull(payouts.returnCheckAt)));
    return rowCount > 0;
  }

  /** Call once the payout's return is recorded. It does nothing if the owner's account exists. */
  async handleReturn(tx, payoutId) {
    const hasId = eq(payouts.id, payoutId);
    const [payout] = await tx.select().from(payouts).where(hasId);
    const newest = await this.accounts.lock(
      tx,
      await this.accounts.findNewestId(tx, payout.ownerId),
    );
    if (newest.id !== payout.ownerId) await this.#movePayouts(tx, payout.ownerId, newest.id);
    if (!payout.returnNoticeEmail) return;
    if (newest.deletedAt) await this.mailer.send(tx, buildReturnedMail(payout, this.settings));
    await tx.update(payouts).set({ returnNoticeEmail: null }).where(hasId);
  }

  async #movePayouts(tx, deletedId, userId) {
    const moved = await tx
      .update(payouts)
      .set({ ownerId: userId })
      .where(and(eq(payouts.ownerId, deletedId), ne(payouts.status, 'paid')))
      .returning();
    if (moved.length === 0) return;
    for (const payout of moved) await this.notifier.notify(tx, buildInheritedNotice(payout));
    await this.transfers.refreshWaits(tx, userId);
  }
}
