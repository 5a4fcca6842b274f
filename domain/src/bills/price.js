import {
  addTaxLine,
  createLineItem,
  priceTrip,
  sumAmounts,
  sumForPayee,
} from '../pricing/index.js';

/** A late day costs the day price, whatever a week costs, and only what is charged by the day. */
function createLateDayLines(priceTerms, lateDays) {
  const { lineItems } = priceTrip({
    ...priceTerms,
    ...{ weekPriceCents: null, monthPriceCents: null, selectedDelivery: null, taxRate: null },
    selectedExtras: priceTerms.selectedExtras.filter(({ per }) => per === 'day'),
    days: lateDays,
  });
  // A receipt lists these beside the trip's own lines of the same names.
  return lineItems.map((line) => ({
    ...line,
    label: line.code === 'rent' ? `Late return, ${line.label}` : `${line.label}, late return`,
  }));
}

/** Prices `lateDays` and `fees` (`[{ name, priceCents }]`) at a booking's frozen `priceTerms`. */
export function priceBill(priceTerms, { lateDays, fees }) {
  const untaxedLines = [
    ...createLateDayLines(priceTerms, lateDays),
    ...fees.map(({ name, priceCents }) => createLineItem('fee', name, priceCents)),
  ];
  const lineItems = addTaxLine(untaxedLines, priceTerms.taxRate);
  return {
    lineItems,
    totalCents: sumAmounts(lineItems),
    payoutCents: sumForPayee(lineItems, 'owner'),
  };
}
