import { formatCount, formatPrice } from '../format/index.js';
import { createLineItem } from './lineItems.js';

export const WEEK_DAYS = 7;
export const MONTH_DAYS = 30;

const sumMix = (mix) => mix.reduce((sum, { count, period }) => sum + count * period.priceCents, 0);

/** The cheapest counts of `periods` (longest first) that cover `days`. A tie takes shorter periods. */
function findCheapestMix([period, ...shorterPeriods], days) {
  const maxCount = Math.ceil(days / period.days);
  if (shorterPeriods.length === 0) return [{ period, count: maxCount }];
  const mixes = Array.from({ length: maxCount + 1 }, (_, count) => [
    { period, count },
    ...findCheapestMix(shorterPeriods, Math.max(0, days - count * period.days)),
  ]);
  return mixes.reduce((cheapest, mix) => (sumMix(mix) < sumMix(cheapest) ? mix : cheapest));
}

/** The week and month prices that are set, each with what it saves on the day price. */
export const listLongRates = ({ dayPriceCents, weekPriceCents, monthPriceCents }) =>
  [
    { name: 'week', days: WEEK_DAYS, priceCents: weekPriceCents },
    { name: 'month', days: MONTH_DAYS, priceCents: monthPriceCents },
  ]
    .filter(({ priceCents }) => priceCents)
    .map(({ name, days, priceCents }) => ({
      name,
      days,
      priceCents,
      savingCents: dayPriceCents * days - priceCents,
    }));

export function createRentLine(prices, days) {
  const periods = listLongRates(prices).reverse();
  const day = { name: 'day', days: 1, priceCents: prices.dayPriceCents };
  const mix = findCheapestMix([...periods, day], days).filter(({ count }) => count > 0);
  const label = mix
    .map(
      ({ period, count }) =>
        `${formatPrice(period.priceCents)} × ${formatCount(count, period.name)}`,
    )
    .join(' + ');
  return createLineItem('rent', label, sumMix(mix), days);
}

/** `{ field: message }` for a week or month price that is out of range for the shorter prices. */
export function findRateErrors({ dayPriceCents, weekPriceCents, monthPriceCents }) {
  if (!dayPriceCents) return {};
  const errors = {};
  const checkRange = (field, cents, min, max, explanation) => {
    if (cents && (cents < min || cents > max)) {
      errors[field] = `Enter ${formatPrice(min)} to ${formatPrice(max)}: ${explanation}.`;
    }
  };
  checkRange(
    'weekPriceCents',
    weekPriceCents,
    dayPriceCents,
    WEEK_DAYS * dayPriceCents,
    `a week costs between 1 and ${WEEK_DAYS} days`,
  );
  checkRange(
    'monthPriceCents',
    monthPriceCents,
    weekPriceCents ?? dayPriceCents,
    MONTH_DAYS * dayPriceCents,
    `a month costs between ${weekPriceCents ? 'a week' : '1'} and ${MONTH_DAYS} days`,
  );
  return errors;
}
