import { formatCount, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, listLongRates, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import { FREE_CANCEL_HOURS } from '@towfolk/domain/trips';
import { html } from '../html.js';
import { renderFact, renderListItem } from './components.js';

const ASSURANCES = [
  'See the total, with any tax, before you pay',
  `Full refund if you cancel more than ${FREE_CANCEL_HOURS} hours before pickup`,
  `Damage coverage available, up to ${formatPrice(COVERAGE_TIERS.premium.capCents)}`,
];

function listRates(listing) {
  const coverage = COVERAGE_TIERS[listing.minCoverageTier];
  return [
    ...listLongRates(listing).map(({ name, priceCents }) => ({
      label: `By the ${name}`,
      text: formatPrice(priceCents),
    })),
    listing.minDays > 1 && { label: 'Minimum rental', text: formatCount(listing.minDays, 'day') },
    coverage.dayCents > 0 && {
      label: `${coverage.name} coverage`,
      text: `${formatPrice(coverage.dayCents)}/day`,
    },
    { label: 'Service fee', text: `${SERVICE_FEE_PERCENT}% of the rent` },
  ].filter(Boolean);
}

export function renderBookingPanel(links, listing) {
  const appPath = `trailers/${listing.id}`;
  const phoneAppUrl = links.toPhoneApp(appPath);
  return html`
    <div class="booking card stack">
      <div class="booking-bar">
        <p>
          <strong>${formatPrice(listing.dayPriceCents)}</strong>/day
          <span class="caption">plus fees</span>
        </p>
        <a class="button" href="${links.toBrowserApp(appPath)}">See dates and book</a>
      </div>
      <dl class="rates">${listRates(listing).map(renderFact)}</dl>
      <ul class="checks">
        ${ASSURANCES.map(renderListItem)}
      </ul>
      ${phoneAppUrl && html`<a class="button secondary touch-only" href="${phoneAppUrl}">Open in the Towfolk app</a>`}
    </div>
  `;
}
