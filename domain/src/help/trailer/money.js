import { formatCount, formatDayRange, formatMoney, formatPrice } from '../../format/index.js';
import { countTripDays, COVERAGE_TIERS, meetsCoverage, priceTrip } from '../../pricing/index.js';
import { getCancellationTerms, MAX_TRIP_DAYS } from '../../trips/index.js';
import { figures } from '../figures.js';
import { readDayCount } from './quantities.js';
import { joinSentences, prependToPassage } from './wording.js';

// "How much a day" asks for the rate, not for a one-day trip.
const readAskedDays = (question) =>
  readDayCount(question.replace(/(for )?\ba day\b/gi, (match, prefix) => (prefix ? match : '')));

/** The tier that the question names, or else the least that the host allows. */
function chooseCoverageTier({ listing: { minCoverageTier }, question }) {
  const asksForCoverage = /\b(with|including|plus) (the )?(insurance|coverage)/i.test(question);
  const named = question.match(/premium|standard/i)?.[0].toLowerCase();
  const tier = named ?? (asksForCoverage ? 'standard' : 'none');
  return meetsCoverage(tier, minCoverageTier) ? tier : minCoverageTier;
}

/** The price of the days in the question, else of the chosen dates, else of the shortest trip. */
function quoteTrip(context, askedDays = readAskedDays(context.question)) {
  const { listing, dates } = context;
  const requestedDays = askedDays ?? (dates ? countTripDays(dates) : listing.minDays);
  const days = Math.min(MAX_TRIP_DAYS, Math.max(listing.minDays, requestedDays));
  const coverageTier = chooseCoverageTier(context);
  const subject =
    dates && days === countTripDays(dates)
      ? `Your trip of ${formatCount(days, 'day')}, ${formatDayRange(dates.startDate, dates.endDate)},`
      : `A trip of ${formatCount(days, 'day')}`;
  const price = priceTrip({ ...listing, days, coverageTier });
  // A listing cached by an earlier version has no `taxRate`.
  const taxNote = listing.taxRate === undefined ? ' before any tax' : '';
  const summary = `${subject} comes to ${formatMoney(price.totalCents)}${taxNote}`;
  return { ...price, coverageTier, requestedDays, summary };
}

function describeRates({ dayPriceCents, weekPriceCents, monthPriceCents }) {
  const rates = Object.entries({ day: dayPriceCents, week: weekPriceCents, month: monthPriceCents })
    .filter(([, cents]) => cents)
    .map(([period, cents]) => `${formatPrice(cents)} a ${period}`);
  return `It’s ${rates.join(', ')}.`;
}

function describeQuotedCoverage({ coverageTier }, { minCoverageTier }) {
  if (coverageTier === 'none') return 'without coverage';
  const coverage = `${COVERAGE_TIERS[coverageTier].name} coverage`;
  return coverageTier === minCoverageTier
    ? `with the ${coverage} that this host requires`
    : `with ${coverage}`;
}

export function describePrice(context) {
  const { listing } = context;
  const quote = quoteTrip(context);
  return {
    text: joinSentences(
      describeRates(listing),
      `${quote.summary}, ${describeQuotedCoverage(quote, listing)}.`,
      quote.requestedDays < quote.days && 'That’s the shortest trip that this host allows.',
      quote.requestedDays > quote.days && 'That’s the longest that a trip can be.',
    ),
    points: quote.lineItems.map(
      ({ label, amountCents }) => `${label}: ${formatMoney(amountCents)}`,
    ),
  };
}

export function describeDiscounts(context) {
  const { weekPriceCents, monthPriceCents } = context.listing;
  const { text, points } = describePrice(context);
  const longerTrips =
    weekPriceCents || monthPriceCents
      ? 'You always get the cheapest mix of this host’s prices.'
      : 'This host has no week or month price.';
  return {
    text: joinSentences(text, longerTrips, 'Towfolk has no promo codes or bargaining.'),
    points,
  };
}

export const describeDayCount = (context) => ({
  text: `${context.passage.text}\n\n${describePrice(context).text}`,
});

export function describeServiceFee(context) {
  if (!context.dates) return null;
  const { days, serviceFeeCents } = quoteTrip(context);
  const sentence = `For ${formatCount(days, 'day')}, the service fee is ${formatMoney(serviceFeeCents)}.`;
  return prependToPassage(sentence, context.passage);
}

export function describeHold(context) {
  if (!context.dates) return null;
  const quote = quoteTrip(context);
  const coverage = describeQuotedCoverage(quote, context.listing);
  return prependToPassage(`${quote.summary}, ${coverage}.`, context.passage);
}

export function describeTax(context) {
  const { taxRate } = context.listing;
  if (taxRate === undefined) return null;
  if (taxRate === null) return { text: 'No tax is added to this trailer’s price at checkout.' };
  const { summary, taxCents } = quoteTrip(context);
  return {
    text: `Tax of ${taxRate.ratePercent}% is added at checkout. ${summary}, including ${formatMoney(taxCents)} of tax.`,
  };
}

/** What the renter would get back by cancelling the quoted trip at its start. */
function calculateLateRefundCents(quote, { listing, dates }) {
  const startsAt = new Date(dates.startDate);
  const paid = { status: 'accepted', acceptedAt: startsAt, refundCents: 0, priceTerms: listing };
  return getCancellationTerms({ ...quote, ...paid, startsAt }, 'renter', startsAt).refundCents;
}

export function describeRefund(context) {
  if (!context.dates) return null;
  // A day count in this question is the notice given ("2 days before"), not the trip's length.
  const quote = quoteTrip(context, null);
  const lateRefundCents = calculateLateRefundCents(quote, context);
  return {
    text: `${quote.summary}, ${describeQuotedCoverage(quote, context.listing)}. If you book it and then cancel, for weather or any other reason:`,
    points: [
      `More than ${figures.freeCancelTime} before pickup, you get all ${formatMoney(quote.totalCents)} back.`,
      `Within ${figures.freeCancelTime}, such as the day before, you get ${formatMoney(lateRefundCents)} back.`,
      'Before the host accepts, you pay nothing.',
    ],
  };
}

export function describeCoverageCost({ listing, dates, question, passage }) {
  const days = readAskedDays(question) ?? (dates && countTripDays(dates));
  if (!days) return null;
  const formatCost = (coverageTier) =>
    formatPrice(priceTrip({ ...listing, days, coverageTier }).coverageCents);
  const sentence = `For ${formatCount(days, 'day')}, Standard is ${formatCost('standard')} and Premium is ${formatCost('premium')}.`;
  const { name, dayCents } = COVERAGE_TIERS[listing.minCoverageTier];
  const requirement = dayCents > 0 && `This host requires at least ${name}.`;
  return prependToPassage(joinSentences(sentence, requirement), passage);
}

export function describeRequiredCoverage({ listing }) {
  const { name, dayCents, capCents } = COVERAGE_TIERS[listing.minCoverageTier];
  return {
    text: joinSentences(
      dayCents
        ? `You can’t skip coverage on this trailer: its host requires ${name} on every booking. It’s ${formatPrice(dayCents)} a day, covers damage up to ${formatPrice(capCents)}, and is already in your total.`
        : `Coverage is optional on this trailer. Without it, you pay for any damage yourself. Standard is ${figures.standardPrice} a day and Premium is ${figures.premiumPrice}.`,
      'It can’t be changed once you’ve sent the request.',
    ),
  };
}
