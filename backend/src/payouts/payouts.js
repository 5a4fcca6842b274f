import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn } from '@towfolk/domain/dates';
import { and, eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { payouts } from '../database/schema/payouts.js';
import { Notifier } from '../notifications/notifier.js';
import { missingAccountNotice } from './payoutNotices.js';
import { PayoutReleases } from './payoutReleases.js';

const forTripOf = (bookingId) => and(eq(payouts.bookingId, bookingId), eq(payouts.kind, 'trip'));

/** Keeps the record of what owners are owed. */
@Injectable()
@Dependencies(Accounts, PayoutReleases, Notifier)
export class Payouts {
  constructor(accounts, releases, notifier) {
    Object.assign(this, { accounts, releases, notifier });
  }

  /** A trip's own payout waits for `confirmPickup`; the other kinds only for `releaseAt`. */
  async owe(tx, { id: bookingId, ownerId, listingId, timeZone }, { kind, amountCents, releaseAt }) {
    const waitingFor = kind === 'trip' ? 'pickup' : await this.#accountWait(tx, ownerId);
    const countsOn = dayIn(releaseAt, timeZone);
    const [payout] = await tx
      .insert(payouts)
      .values({
        bookingId,
        ownerId,
        listingId,
        timeZone,
        kind,
        amountCents,
        releaseAt,
        waitingFor,
        countsOn,
      })
      .returning();
    await this.#advance(tx, payout);
  }

  async confirmPickup(tx, { id: bookingId, ownerId }) {
    const waitingFor = await this.#accountWait(tx, ownerId);
    const [payout] = await tx
      .update(payouts)
      .set({ waitingFor })
      .where(forTripOf(bookingId))
      .returning();
    await this.#advance(tx, payout);
  }

  /** For a trip that was cancelled. It never began, so its payout can't have been released. */
  async withdraw(tx, bookingId) {
    await tx.delete(payouts).where(forTripOf(bookingId));
  }

  // The lock keeps an account that is being added right now from missing this payout.
  async #accountWait(tx, ownerId) {
    return (await this.accounts.lock(tx, ownerId)).payoutAccountId ? null : 'account';
  }

  async #advance(tx, payout) {
    if (payout.waitingFor === 'account')
      await this.notifier.notify(tx, missingAccountNotice(payout));
    if (!payout.waitingFor) await this.releases.releaseIfDue(tx, payout);
  }
}
