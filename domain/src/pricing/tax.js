// A tax rate is `{ state, name, ratePercent, includesFees }`, with at most three decimals.
import { createLineItem, sumForPayee } from './lineItems.js';

/** Rounds half up, in integers: `ratePercent` has no exact binary form. */
export function calculateTaxCents(taxableCents, taxRate) {
  if (!taxRate) return 0;
  const thousandthsOfPercent = Math.round(taxRate.ratePercent * 1000);
  return Math.floor((taxableCents * thousandthsOfPercent + 50_000) / 100_000);
}

/** `lineItems`, followed by one line for the tax on their sum if there is any. */
export function addTaxLine(lineItems, taxRate) {
  const feeCents = taxRate?.includesFees ? sumForPayee(lineItems, 'towfolk') : 0;
  const taxCents = calculateTaxCents(sumForPayee(lineItems, 'owner') + feeCents, taxRate);
  if (taxCents === 0) return lineItems;
  return [
    ...lineItems,
    createLineItem('tax', `${taxRate.name} (${taxRate.ratePercent}%)`, taxCents),
  ];
}
