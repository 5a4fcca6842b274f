// The business's figures, by week and city.
import { z } from 'zod';
import { addDays, weekdayOf } from '../dates/index.js';
import {
  allowNumericText,
  choiceField,
  dayField,
  pageQuerySchema,
  textField,
} from '../input/index.js';

// A change needs a migration that refills the period_rents table.
export const DEFAULT_WEEK_COUNT = 13;
export const MAX_WEEK_COUNT = 52;
export const MAX_CITY_LENGTH = 100;

/** The figures that add up across weeks and cities. */
export const SUMMED_FIGURES = [
  'bookingCount',
  'rentCents',
  'serviceFeeCents',
  'coverageCents',
  'claimsCents',
  'goodwillCents',
  'revenueCents',
  'taxCents',
  'acceptedCount',
  'declinedCount',
  'expiredCount',
  'emptySearchCount',
];

export const BLANK_FIGURES = {
  ...Object.fromEntries(SUMMED_FIGURES.map((name) => [name, 0])),
  acceptancePercent: null,
  medianReplyMinutes: null,
};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** The median of `[value, count]` pairs, rounded; null if there are none. */
function findHistogramMedian(pairs) {
  const middleIndex = (sumValues(pairs.map(([, count]) => count)) - 1) / 2;
  let seenCount = 0;
  let lowerValue;
  for (const [value, count] of [...pairs].sort((a, b) => a[0] - b[0])) {
    seenCount += count;
    if (seenCount > Math.floor(middleIndex)) lowerValue ??= value;
    if (seenCount > Math.ceil(middleIndex)) return Math.round((lowerValue + value) / 2);
  }
  return null;
}

/**
 * Every figure of `subtotals` together. Each has the SUMMED_FIGURES and `replyHistograms`, a list of
 * lists of `[minutes, replyCount]`.
 */
export function combineSubtotals(subtotals) {
  const figures = { ...BLANK_FIGURES };
  for (const subtotal of subtotals) {
    for (const name of SUMMED_FIGURES) figures[name] += subtotal[name];
  }
  const requestCount = figures.acceptedCount + figures.declinedCount + figures.expiredCount;
  if (requestCount === 0) return figures;
  const histograms = subtotals.flatMap(({ replyHistograms }) => replyHistograms);
  return {
    ...figures,
    acceptancePercent: Math.round((100 * figures.acceptedCount) / requestCount),
    medianReplyMinutes: findHistogramMedian(histograms.flat()),
  };
}

/** The Monday on or before `day`, as PostgreSQL's `date_trunc('week', …)`. */
export const getWeekStart = (day) => addDays(day, -((weekdayOf(day) + 6) % 7));

/** The Mondays of the `weekCount` weeks that end with the week of `lastDay`, oldest first. */
export const listWeekStarts = ({ lastDay, weekCount }) =>
  Array.from({ length: weekCount }, (_, index) =>
    addDays(getWeekStart(lastDay), 7 * (index + 1 - weekCount)),
  );

/** The period's first Monday and last Sunday. */
export function getPeriodDates(period) {
  const weekStarts = listWeekStarts(period);
  return { startDate: weekStarts[0], endDate: addDays(weekStarts.at(-1), 6) };
}

export function getFiguresExportName(period) {
  const { startDate, endDate } = getPeriodDates(period);
  return `towfolk-numbers-${startDate}-to-${endDate}.csv`;
}

const weekCountMessage = `A period has 1 to ${MAX_WEEK_COUNT} weeks.`;
const cityField = textField({ max: MAX_CITY_LENGTH }).optional();

const periodSchema = z.object({
  lastDay: dayField.describe('Any day of the period’s last week. Weeks start on Monday.'),
  weekCount: allowNumericText(
    z.int({ error: weekCountMessage }).min(1).max(MAX_WEEK_COUNT),
  ).prefault(DEFAULT_WEEK_COUNT),
});

export const figuresQuerySchema = periodSchema.extend({
  city: cityField.describe('Such as `Austin, TX`. By default, all cities.'),
});

export const cityFiguresQuerySchema = periodSchema.extend({
  ...pageQuerySchema.shape,
  q: cityField.describe('Part of a city’s name.'),
  sortBy: choiceField(SUMMED_FIGURES, 'Choose a count or an amount to sort by.').prefault(
    'rentCents',
  ),
});
