import { daysBetween } from '../dates/index.js';
import { formatCount } from '../format/index.js';
import { COVERAGE_TIERS } from './coverage.js';
import { createLineItem, summarizeLineItems } from './lineItems.js';
import { createRentLine } from './rent.js';
import { addTaxLine } from './tax.js';

export const SERVICE_FEE_PERCENT = 10;

export const countTripDays = ({ startDate, endDate }) =>
  Math.max(1, daysBetween(startDate, endDate));

/**
 * Everything but the day count that a price depends on. A booking stores it as `priceTerms`.
 * `selectedExtras` is `[{ id, name, priceCents, per }]`, and `selectedDelivery` is
 * `{ baseCents, perMileCents, distanceMi }`.
 */
export const buildPriceTerms = ({
  dayPriceCents,
  weekPriceCents = null,
  monthPriceCents = null,
  coverageTier,
  coverageDayCents = COVERAGE_TIERS[coverageTier].dayCents,
  coverageCapCents = COVERAGE_TIERS[coverageTier].capCents,
  serviceFeePercent = SERVICE_FEE_PERCENT,
  selectedExtras = [],
  selectedDelivery = null,
  taxRate = null,
}) => ({
  dayPriceCents,
  weekPriceCents,
  monthPriceCents,
  coverageTier,
  coverageDayCents,
  coverageCapCents,
  serviceFeePercent,
  selectedExtras,
  selectedDelivery,
  taxRate,
});

const createExtraLine = ({ name, priceCents, per }, days) =>
  per === 'day'
    ? createLineItem('extra', `${name} × ${formatCount(days, 'day')}`, priceCents * days, days)
    : createLineItem('extra', name, priceCents);

/** Drop-off and collection together, in cents. */
export const priceDelivery = ({ baseCents, perMileCents, distanceMi }) =>
  baseCents + perMileCents * Math.ceil(distanceMi);

function createDeliveryLine(selectedDelivery) {
  const miles = Math.ceil(selectedDelivery.distanceMi);
  const label = miles ? `Delivery, ${formatCount(miles, 'mile')}` : 'Delivery';
  return createLineItem('delivery', label, priceDelivery(selectedDelivery));
}

/** The one price formula, behind search totals, quotes and charges. Takes price terms and `days`. */
export function priceTrip(input) {
  const { days } = input;
  const terms = buildPriceTerms(input);
  const rent = createRentLine(terms, days);
  const coverageLabel = `${COVERAGE_TIERS[terms.coverageTier].name} coverage`;
  const serviceFeeCents = Math.round((rent.amountCents * terms.serviceFeePercent) / 100);
  const untaxedLines = [
    rent,
    ...terms.selectedExtras.map((extra) => createExtraLine(extra, days)),
    terms.selectedDelivery && createDeliveryLine(terms.selectedDelivery),
    createLineItem('coverage', coverageLabel, terms.coverageDayCents * days, days),
    createLineItem('service_fee', 'Service fee', serviceFeeCents),
  ].filter((line) => line?.amountCents);
  const lineItems = addTaxLine(untaxedLines, terms.taxRate);
  return {
    days,
    ...summarizeLineItems(lineItems),
    savingCents: terms.dayPriceCents * days - rent.amountCents,
    lineItems,
  };
}
