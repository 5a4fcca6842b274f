import { z } from 'zod';
import { cardSchema } from '../cards/index.js';
import { idField } from '../input/index.js';

/** What a card can be charged for. The server refuses to boot without each one's handlers. */
export const CHARGE_PURPOSES = ['trip', 'change', 'bill', 'balance'];

export const PURPOSE_NAMES = {
  trip: 'Trip',
  change: 'Trip change',
  bill: 'Late days and fees',
  balance: 'Balance',
  goodwill: 'Goodwill',
};

/** A gateway call that is unanswered for this long goes to the agents. */
export const PAYMENT_ESCALATION_MINUTES = 15;

export const REFUND_STATES = {
  pending: { label: 'Refund pending', tone: 'waiting' },
  delayed: { label: 'Refund delayed', tone: 'bad' },
  refunded: { label: 'Refunded', tone: 'good' },
};

/** How to pay: a typed `card`, or a `paymentMethodId`. Spread it into a request's schema. */
export const PAYMENT_SOURCE_FIELDS = {
  card: cardSchema.optional(),
  saveCard: z.boolean({ error: 'Say whether to save the card.' }).default(false),
  paymentMethodId: idField.optional(),
};

/** Refines an object `schema` that has PAYMENT_SOURCE_FIELDS. */
export const checkPaymentSource = (schema, { isRequired = true } = {}) =>
  schema
    .refine(({ card, paymentMethodId }) => !isRequired || card || paymentMethodId, {
      path: ['card'],
      error: 'Enter a card to pay with.',
    })
    .refine(({ card, paymentMethodId }) => !(card && paymentMethodId), {
      path: ['paymentMethodId'],
      error: 'Pay with either a new card or a saved one, not both.',
    });

export const paymentSourceSchema = checkPaymentSource(
  z.object(PAYMENT_SOURCE_FIELDS, { error: 'Enter a card to pay with.' }),
);

/** Returns `[source, rest]`. `source` holds a card number, so it must never be stored. */
export const splitPaymentSource = ({ card, saveCard, paymentMethodId, ...rest }) => [
  { card, saveCard, paymentMethodId },
  rest,
];
