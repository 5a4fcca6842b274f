import { Dependencies, Injectable } from '@nestjs/common';
import { lowerLineItems, removeOwnerShare } from '@towfolk/domain/balances';
import { formatMoney } from '@towfolk/domain/format';
import { sumAmounts, sumForPayee } from '@towfolk/domain/pricing';
import { roleIn } from '@towfolk/domain/trips';
import { and, eq, or } from 'drizzle-orm';
import { presentBalance } from '../bookings/bookingMoney.presenter.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { balances } from '../database/schema/balances.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, forbidden, invalid, notFound } from '../http/refusal.js';
import { buildLoweredNotice, buildWaivedNotice } from './balanceNotices.js';

const isDue = eq(balances.status, 'due');
const isDueOn = (bookingId) => and(eq(balances.bookingId, bookingId), isDue);

const buildAmountColumns = (lineItems) => ({
  lineItems,
  amountCents: sumAmounts(lineItems),
  ownerCents: sumForPayee(lineItems, 'owner'),
  status: lineItems.length ? 'due' : 'cancelled',
});

function assertReducible({ status, chargeId }) {
  if (status !== 'due') throw conflict('no_balance', 'This balance is no longer owed.');
  if (chargeId) throw conflict('payment_in_progress', 'This balance is being paid right now.');
}

/** What renters owe beyond a trip's price. A balance changes only under its booking's lock. */
@Injectable()
@Dependencies(Database, BookingTransitions, BookingNotifier, CLOCK)
export class Balances {
  constructor(database, transitions, bookingNotifier, clock) {
    Object.assign(this, { database, transitions, bookingNotifier, clock });
  }

  /** `source` is `claim` or `bill`. Returns the booking with its new `balanceDueCents`. */
  async openBalance(tx, booking, { source, sourceId, lineItems }) {
    const { id: bookingId, renterId, ownerId } = booking;
    await tx.insert(balances).values({
      ...{ bookingId, renterId, ownerId, source, sourceId, createdAt: this.clock.now() },
      ...buildAmountColumns(lineItems),
    });
    return this.#refreshTotal(tx, booking);
  }

  listDueOn(db, bookingId) {
    return db.select().from(balances).where(isDueOn(bookingId)).orderBy(balances.createdAt);
  }

  async findBySource(db, bookingId, sourceId) {
    const isMatch = and(eq(balances.bookingId, bookingId), eq(balances.sourceId, sourceId));
    const [balance] = await db.select().from(balances).where(isMatch);
    return balance;
  }

  /** A page of the unpaid balances that a user owes or is owed, oldest first. */
  listDueFor(userId, query) {
    const selection = this.database.db
      .select({ balance: balances, title: bookings.title })
      .from(balances)
      .innerJoin(bookings, eq(bookings.id, balances.bookingId));
    const byRole = { renter: eq(balances.renterId, userId), owner: eq(balances.ownerId, userId) };
    return fetchPage(selection, query, {
      where: and(isDue, byRole[query.role] ?? or(byRole.renter, byRole.owner)),
      by: [balances.createdAt, balances.id],
      keyOf: ({ balance }) => [balance.createdAt, balance.id],
      ascending: true,
      present: ({ balance, title }) => ({
        ...presentBalance(balance),
        title,
        role: roleIn(balance, userId),
      }),
    });
  }

  /** Marks the booking's due balances as being paid by `charge`. */
  async attachCharge(tx, charge) {
    await tx.update(balances).set({ chargeId: charge.id }).where(isDueOn(charge.bookingId));
  }

  /** Applies the outcome of an attached charge's capture. Returns the balances that it was for. */
  async settleCharge(tx, booking, charge) {
    const settled = await tx
      .update(balances)
      .set(charge.capturedCents ? { status: 'paid' } : { chargeId: null })
      .where(and(isDueOn(booking.id), eq(balances.chargeId, charge.id)))
      .returning();
    await this.#refreshTotal(tx, booking);
    return settled;
  }

  /** A lead's correction, to a new `amountCents`. Returns the balance as it was. */
  async lowerBalance(tx, id, { amountCents, reason }) {
    const { booking, balance } = await this.#lockBalance(tx, id);
    assertReducible(balance);
    if (amountCents >= balance.amountCents) {
      throw invalid({
        amountCents: `Enter less than the ${formatMoney(balance.amountCents)} owed.`,
      });
    }
    await this.#updateBalance(tx, booking, id, {
      ...buildAmountColumns(lowerLineItems(balance.lineItems, amountCents)),
      loweredCents: balance.loweredCents + balance.amountCents - amountCents,
    });
    await this.bookingNotifier.notifyParties(tx, booking, buildLoweredNotice, {
      dueCents: amountCents,
      reason,
    });
    return balance;
  }

  /** `amountCents` is the share that the owner was shown. Repeating a waiver succeeds. */
  waiveOwnerShare(id, userId, { amountCents }) {
    return this.database.transaction(async (tx) => {
      const { booking, balance } = await this.#lockBalance(tx, id);
      const role = roleIn(balance, userId);
      if (!role) throw notFound('balance');
      if (role !== 'owner') throw forbidden('wrong_party', 'Only the host can do that.');
      if (balance.waivedCents) return;
      assertReducible(balance);
      if (!balance.ownerCents || balance.ownerCents !== amountCents) {
        const message = `Your share of this balance is now ${formatMoney(balance.ownerCents)}.`;
        throw conflict('balance_changed', message);
      }
      const remainingLines = removeOwnerShare(balance.lineItems, booking.priceTerms.taxRate);
      const dueCents = sumAmounts(remainingLines);
      const waivedCents = balance.amountCents - dueCents;
      await this.#updateBalance(tx, booking, id, {
        ...buildAmountColumns(remainingLines),
        waivedCents,
      });
      await this.bookingNotifier.notifyParties(tx, booking, buildWaivedNotice, {
        waivedCents,
        dueCents,
      });
    });
  }

  async #lockBalance(tx, id) {
    const selectBalance = () => tx.select().from(balances).where(eq(balances.id, id));
    const [unlocked] = await selectBalance();
    if (!unlocked) throw notFound('balance');
    const booking = await this.transitions.lockBooking(tx, unlocked.bookingId);
    const [balance] = await selectBalance();
    return { booking, balance };
  }

  async #updateBalance(tx, booking, id, changes) {
    await tx.update(balances).set(changes).where(eq(balances.id, id));
    await this.#refreshTotal(tx, booking);
  }

  async #refreshTotal(tx, booking) {
    const balanceDueCents = sumAmounts(await this.listDueOn(tx, booking.id));
    return this.transitions.updateBooking(tx, booking, { balanceDueCents });
  }
}
