import { Dependencies, Injectable } from '@nestjs/common';
import { isCardExpired } from '@towfolk/domain/cards';
import { and, eq } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { paymentMethods } from '../database/schema/payments.js';
import { invalid, notFound } from '../http/refusal.js';
import { Realtime } from '../realtime/realtime.js';
import { presentPaymentMethod } from './payments.presenter.js';

const isSavedBy = (userId) => and(eq(paymentMethods.userId, userId), paymentMethods.isSaved);

/** The gateway's references to cards. One that isn't saved pays only for the trips that it is on. */
@Injectable()
@Dependencies(Database, Realtime, CLOCK)
export class PaymentMethods {
  constructor(database, realtime, clock) {
    Object.assign(this, { database, realtime, clock });
  }

  /** Newest first. */
  listSaved(userId, query) {
    return fetchPage(this.database.db.select().from(paymentMethods), query, {
      where: isSavedBy(userId),
      by: [paymentMethods.seq],
      keyOf: ({ seq }) => [seq],
      present: (method) => presentPaymentMethod(method, this.clock.now()),
    });
  }

  /** The card stays on its trips. Repeating the removal succeeds. */
  removeSaved(userId, id) {
    return this.database.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(paymentMethods)
        .set({ isSaved: false })
        .where(and(eq(paymentMethods.id, id), eq(paymentMethods.userId, userId)));
      if (!rowCount) throw notFound('card');
      this.realtime.changed(tx, [userId], ['paymentMethods']);
    });
  }

  async findById(db, id) {
    const [method] = await db.select().from(paymentMethods).where(eq(paymentMethods.id, id));
    return method;
  }

  /** The user's chosen saved card, or the trip's own card, which is also the default. */
  async requireUsable(db, userId, { tripPaymentMethodId, paymentMethodId = tripPaymentMethodId }) {
    if (!paymentMethodId) throw invalid({ card: 'Enter a card to pay with.' }, 'card_required');
    const method = await this.findById(db, paymentMethodId);
    if (method?.userId !== userId || !(method.isSaved || method.id === tripPaymentMethodId)) {
      const message = 'This card is no longer saved. Choose another, or enter a card.';
      throw invalid({ paymentMethodId: message }, 'card_not_saved');
    }
    if (isCardExpired(method, this.clock.now())) {
      const message = `Your ${method.brand} ending in ${method.last4} has expired. Use another card.`;
      throw invalid({ paymentMethodId: message }, 'card_expired');
    }
    return method;
  }

  /** Stores the card of an approved authorization, and returns its id. */
  async storeTypedCard(tx, { userId, targetRef, details: { card, saveCard } }) {
    // Version 1.0.0 authorized cards without saving them, and may have left one pending.
    if (!targetRef) return null;
    if (saveCard) await this.#removeDuplicates(tx, userId, card);
    const [{ id }] = await tx
      .insert(paymentMethods)
      .values({
        ...card,
        userId,
        gatewayRef: targetRef,
        isSaved: saveCard,
        createdAt: this.clock.now(),
      })
      .returning();
    return id;
  }

  /** For a deleted account: none of its cards can be listed or charged again. */
  async eraseAll(tx, userId) {
    await tx
      .update(paymentMethods)
      .set({ gatewayRef: null, isSaved: false })
      .where(eq(paymentMethods.userId, userId));
  }

  async #removeDuplicates(tx, userId, card) {
    const isSameCard = Object.entries(card).map(([name, value]) => eq(paymentMethods[name], value));
    await tx
      .update(paymentMethods)
      .set({ isSaved: false })
      .where(and(isSavedBy(userId), ...isSameCard));
    this.realtime.changed(tx, [userId], ['paymentMethods']);
  }
}
