import { GEAR, HITCHES, listKeyFacts, listSpecs, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { describeDelivery } from '@towfolk/domain/delivery';
import { formatExtraPrice } from '@towfolk/domain/extras';
import {
  formatCount,
  formatFacts,
  formatFeet,
  formatPounds,
  formatPrice,
} from '@towfolk/domain/format';
import { COVERAGE_TIERS, listLongRates, SERVICE_FEE_PERCENT } from '@towfolk/domain/pricing';
import { getSharePath } from '@towfolk/domain/site';
import { formatReplyTime, FREE_CANCEL_HOURS } from '@towfolk/domain/trips';
import { html } from '../html.js';
import { getCityPath } from '../siteLinks.js';
import {
  listBreadcrumbs,
  renderBreadcrumbs,
  renderRating,
  renderSection,
  STAR,
} from './components.js';
import { renderLayout } from './layout.js';
import { describeBreadcrumbs, describeTrailer } from './structuredData.js';

const MONTH_AND_YEAR = new Intl.DateTimeFormat('en-US', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

const summarizeListing = ({ type, dayPriceCents, capacityLb, lengthFt, hitch, approxCity }) =>
  [
    `${formatPrice(dayPriceCents)}/day + fees in ${approxCity}`,
    `${formatFeet(lengthFt)} ${TRAILER_TYPES[type].noun}`,
    `${formatPounds(capacityLb)} capacity`,
    HITCHES[hitch],
  ].join(' · ');

const renderFact = ({ label, text }) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${text}</dd>
  </div>`;

const renderFactSection = (heading, facts) =>
  facts.length > 0 && renderSection(heading, html`<dl class="rows">${facts.map(renderFact)}</dl>`);

const renderTextSection = (heading, text) =>
  text && renderSection(heading, html`<p class="typed">${text}</p>`);

/** A scroll-snap strip; each thumbnail is a link to its photo's anchor. */
function renderGallery({ photos, title }) {
  const renderPhoto = ({ url, cardUrl }, index) => html`
    <img
      id="photo-${index + 1}"
      src="${cardUrl}"
      srcset="${cardUrl} 900w, ${url} 2000w"
      sizes="(min-width: 900px) 720px, 75vw"
      alt="${title}, photo ${index + 1} of ${photos.length}"
      loading="${index === 0 ? 'eager' : 'lazy'}"
    />
  `;
  const renderThumbnail = ({ thumbUrl }, index) => html`
    <a href="#photo-${index + 1}"><img src="${thumbUrl}" alt="Photo ${index + 1}" /></a>
  `;
  return html`
    <div class="gallery" role="group" aria-label="Photos" tabindex="0">
      ${photos.map(renderPhoto)}
    </div>
    ${photos.length > 1 && html`<div class="thumbnails">${photos.map(renderThumbnail)}</div>`}
  `;
}

const renderPerson = ({ name, photoUrl }, details) => html`
  <div class="person">
    ${
      photoUrl
        ? html`<img class="avatar" src="${photoUrl}" alt="" loading="lazy" />`
        : html`<span class="avatar" aria-hidden="true">${[...name][0]}</span>`
    }
    <div>${details}</div>
  </div>
`;

function renderHost({ owner, usualReplyMinutes }) {
  const facts = ['ID verified', owner.tripCount > 0 && formatCount(owner.tripCount, 'trip')];
  const replyTime = formatReplyTime(usualReplyMinutes);
  const details = html`
    <h3>Hosted by ${owner.name}</h3>
    <p class="caption">${formatFacts(facts)}</p>
    ${replyTime && html`<p class="caption">${replyTime}</p>`}
  `;
  return html`<div class="card spread">
    ${renderPerson(owner, details)} ${owner.ratingCount > 0 && renderRating(owner)}
  </div>`;
}

function renderReview({ author, stars, text, createdAt }) {
  const details = html`
    <h3>${author.name}</h3>
    <p class="caption">${MONTH_AND_YEAR.format(createdAt)}</p>
  `;
  return html`<article class="card stack">
    <div class="spread">
      ${renderPerson(author, details)}
      <span class="rating" role="img" aria-label="${formatCount(stars, 'star')}"
        >${Array(stars).fill(STAR)}</span
      >
    </div>
    ${text && html`<p class="typed">${text}</p>`}
  </article>`;
}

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

const listAddOns = ({ delivery, extras }) => [
  ...(delivery ? [{ label: 'Delivery', text: describeDelivery(delivery) }] : []),
  ...extras.map((extra) => ({ label: extra.name, text: formatExtraPrice(extra) })),
];

function renderBookingPanel(links, listing) {
  const appPath = `trailers/${listing.id}`;
  const phoneAppUrl = links.toPhoneApp(appPath);
  return html`
    <aside class="booking card stack" aria-label="Price">
      <div class="booking-bar">
        <p>
          <strong>${formatPrice(listing.dayPriceCents)}</strong>/day
          <span class="caption">plus fees</span>
        </p>
        <a class="button" href="${links.toBrowserApp(appPath)}">See dates and book</a>
      </div>
      <dl class="rates">${listRates(listing).map(renderFact)}</dl>
      <p class="caption">
        You see the total, with any tax, before you pay. Cancel more than ${FREE_CANCEL_HOURS} hours
        before pickup for a full refund.
      </p>
      ${phoneAppUrl && html`<a class="button secondary touch-only" href="${phoneAppUrl}">Open in the Towfolk app</a>`}
    </aside>
  `;
}

const renderHeadline = (listing) => html`
  <div>
    <h1>${listing.title}</h1>
    <p class="headline-facts">
      ${renderRating(listing)}
      <span class="muted">${listing.approxCity}</span>
      ${listing.instantBook && html`<span class="badge">Instant book</span>`}
      ${listing.selfService && html`<span class="badge">Self-service pickup</span>`}
    </p>
  </div>
`;

/** `listing` is `ListingsPresenter.public`'s result, so no private field can reach the page. */
export function renderTrailerPage(links, listing, reviews) {
  const { id, type, title, approxCity, photos } = listing;
  const crumbs = listBreadcrumbs(approxCity, type);
  const page = {
    title,
    description: summarizeListing(listing),
    path: getSharePath(id),
    imageUrl: photos[0].cardUrl,
    structuredData: [describeTrailer(links, listing), describeBreadcrumbs(links, crumbs)],
  };
  return renderLayout(
    links,
    page,
    html`
      <div class="trailer">
        ${renderBreadcrumbs(crumbs)}
        <div class="stack">
          <div>${renderGallery(listing)}</div>
          ${renderHeadline(listing)}
          <dl class="key-facts card">${listKeyFacts(listing).map(renderFact)}</dl>
          ${renderHost(listing)}
        </div>
        ${renderBookingPanel(links, listing)}
        <div class="details">
          ${renderTextSection('About this trailer', listing.description)}
          ${renderFactSection('Specs', listSpecs(listing))}
          ${renderTextSection('Included gear', formatFacts(listing.gear.map((gearId) => GEAR[gearId])))}
          ${renderFactSection('Add at checkout', listAddOns(listing))}
          ${renderTextSection('The host’s rules', listing.rules)}
          ${reviews.length > 0 && renderSection('Latest reviews', reviews.map(renderReview))}
          <div class="actions">
            <a class="button secondary" href="${getCityPath(approxCity)}"
              >More trailers in ${approxCity}</a
            >
          </div>
        </div>
      </div>
    `,
  );
}
