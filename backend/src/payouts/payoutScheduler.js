import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn } from '@towfolk/domain/dates';
import { getPayoutReleaseTime } from '@towfolk/domain/payouts';
import { allocateInOrder, sumAmounts } from '@towfolk/domain/pricing';
import { and, eq, sql } from 'drizzle-orm';
import { payouts } from '../database/schema/payouts.js';
import { Notifier } from '../notifications/notifier.js';
import { buildMissingAccountNotice } from './payoutNotices.js';
import { PayoutTransfers } from './payoutTransfers.js';

const awaitsPickupOf = (bookingId) =>
  and(eq(payouts.bookingId, bookingId), eq(payouts.waitingFor, 'pickup'));

const buildReleaseColumns = (releaseAt, timeZone) => ({
  releaseAt,
  countsOn: dayIn(releaseAt, timeZone),
});

/** Keeps the record of what owners are owed, and when. Callers hold the booking's lock. */
@Injectable()
@Dependencies(PayoutTransfers, Notifier)
export class PayoutScheduler {
  constructor(transfers, notifier) {
    Object.assign(this, { transfers, notifier });
  }

  /** `chargedAt` is given for the share of a charge other than the trip's first. */
  async schedulePayout(tx, booking, { awaitsPickup, releaseAt, ...share }) {
    const { id: bookingId, ownerId, listingId, timeZone, startsAt } = booking;
    const { waitingFor } = awaitsPickup
      ? { waitingFor: 'pickup' }
      : await this.transfers.lockOwner(tx, ownerId);
    const [payout] = await tx
      .insert(payouts)
      .values({
        ...{ bookingId, ownerId, listingId, timeZone, waitingFor, ...share },
        ...buildReleaseColumns(
          releaseAt ?? getPayoutReleaseTime(startsAt, share.chargedAt),
          timeZone,
        ),
      })
      .returning();
    await this.#releaseOrNotify(tx, payout);
  }

  async confirmPickup(tx, { id, ownerId }) {
    const { waitingFor } = await this.transfers.lockOwner(tx, ownerId);
    const updated = await tx
      .update(payouts)
      .set({ waitingFor })
      .where(awaitsPickupOf(id))
      .returning();
    for (const payout of updated) await this.#releaseOrNotify(tx, payout);
  }

  /** Takes `amountCents` off the payouts of a trip that hasn't been picked up, newest first. */
  async reducePayouts(tx, bookingId, amountCents) {
    const waiting = await this.#listAwaitingPickup(tx, bookingId);
    if (amountCents > sumAmounts(waiting)) {
      throw new Error(`Booking ${bookingId} has less than ${amountCents} cents awaiting pickup`);
    }
    const reductions = allocateInOrder(
      amountCents,
      waiting.map((payout) => payout.amountCents),
    );
    for (const [index, payout] of waiting.entries()) {
      const remainingCents = payout.amountCents - reductions[index];
      const hasId = eq(payouts.id, payout.id);
      if (remainingCents)
        await tx.update(payouts).set({ amountCents: remainingCents }).where(hasId);
      else await tx.delete(payouts).where(hasId);
    }
  }

  /** Call after a trip's `startsAt` has changed. */
  async reschedulePayouts(tx, { id, startsAt, timeZone }) {
    for (const payout of await this.#listAwaitingPickup(tx, id)) {
      const releaseAt = getPayoutReleaseTime(startsAt, payout.chargedAt);
      await tx
        .update(payouts)
        .set(buildReleaseColumns(releaseAt, timeZone))
        .where(eq(payouts.id, payout.id));
    }
  }

  #listAwaitingPickup(tx, bookingId) {
    return tx
      .select()
      .from(payouts)
      .where(awaitsPickupOf(bookingId))
      .orderBy(sql`charged_at desc nulls last`);
  }

  async #releaseOrNotify(tx, payout) {
    if (payout.waitingFor === 'account') {
      await this.notifier.notify(tx, buildMissingAccountNotice(payout));
    } else if (!payout.waitingFor) {
      await this.transfers.releaseIfDue(tx, payout);
    }
  }
}
