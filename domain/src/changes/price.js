import { formatCount } from '../format/index.js';
import {
  diffLineItems,
  mergeLineItems,
  priceTrip,
  sumAmounts,
  summarizeLineItems,
  sumForPayee,
} from '../pricing/index.js';

const formatDayDifference = (dayCount) =>
  formatCount(Math.abs(dayCount), dayCount < 0 ? 'fewer day' : 'more day');

/** Nets each reversed line against its replacement: "1 more day", not "−3 days" and "4 days". */
function netLineItems(lineItems, addedDayCount) {
  const labels = { rent: formatDayDifference(addedDayCount), extra: 'Extras' };
  const relabeled = lineItems.map((line) => ({ ...line, label: labels[line.code] ?? line.label }));
  return mergeLineItems(relabeled).filter(
    ({ code, amountCents }) => amountCents || code === 'rent',
  );
}

/**
 * Prices `booking` for `days` at its frozen rates. `ledgerLines` are what an acceptance adds to
 * `tripLines`, `lineItems` say the same for a person, and `amounts` are the booking's new columns.
 */
export function priceChange(booking, tripLines, days) {
  const newLines = priceTrip({ ...booking.priceTerms, days }).lineItems;
  const ledgerLines = diffLineItems(tripLines, newLines);
  return {
    ledgerLines,
    lineItems: netLineItems(ledgerLines, days - booking.days),
    differenceCents: sumAmounts(ledgerLines),
    payoutDifferenceCents: sumForPayee(ledgerLines, 'owner'),
    amounts: summarizeLineItems(newLines),
  };
}
