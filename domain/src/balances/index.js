// A balance is what a renter owes on a trip beyond its price, as line items.
import { z } from 'zod';
import { choiceField, createDisplayedCentsField, pageQuerySchema } from '../input/index.js';
import { checkPaymentSource, PAYMENT_SOURCE_FIELDS } from '../payments/index.js';
import { addTaxLine, sumAmounts, sumForCode } from '../pricing/index.js';

/** Scales `lineItems` so that they sum to `totalCents` exactly. */
function scaleLineItems(lineItems, totalCents) {
  let unscaledCents = sumAmounts(lineItems);
  let remainingCents = totalCents;
  return lineItems.map((line) => {
    const amountCents = Math.round((line.amountCents * remainingCents) / unscaledCents);
    unscaledCents -= line.amountCents;
    remainingCents -= amountCents;
    return { ...line, amountCents };
  });
}

/** Lowers a balance to `totalCents`: Towfolk's recovery goes first, then all else in proportion. */
export function lowerLineItems(lineItems, totalCents) {
  const isRecovery = ({ code }) => code === 'coverage_recovery';
  const otherCents = sumAmounts(lineItems) - sumForCode(lineItems, 'coverage_recovery');
  const otherLines = lineItems.filter((line) => !isRecovery(line));
  return [
    ...scaleLineItems(otherLines, Math.min(totalCents, otherCents)),
    ...scaleLineItems(lineItems.filter(isRecovery), Math.max(0, totalCents - otherCents)),
  ].filter(({ amountCents }) => amountCents > 0);
}

/** What is left of a balance without the owner's lines and the tax on them. */
export function removeOwnerShare(lineItems, taxRate) {
  const isTaxed = lineItems.some(({ payee }) => payee === 'tax');
  const towfolkLines = lineItems.filter(({ payee }) => payee === 'towfolk');
  return addTaxLine(towfolkLines, isTaxed ? taxRate : null);
}

export const balanceListSchema = pageQuerySchema.extend({
  role: choiceField(['renter', 'owner'], 'The role is renter or owner.').optional(),
});

export const balancePaymentSchema = checkPaymentSource(
  z.object(
    { ...PAYMENT_SOURCE_FIELDS, amountCents: createDisplayedCentsField('balance').optional() },
    { error: 'Enter a card to pay with.' },
  ),
);

export const balanceWaiverSchema = z.object(
  { amountCents: createDisplayedCentsField('share') },
  { error: 'Send the amount that you’re waiving.' },
);
