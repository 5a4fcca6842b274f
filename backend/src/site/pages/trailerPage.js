import { GEAR, HITCHES, listKeyFacts, listSpecs, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { describeDelivery } from '@towfolk/domain/delivery';
import { formatExtraPrice } from '@towfolk/domain/extras';
import { formatFeet, formatPounds, formatPrice } from '@towfolk/domain/format';
import { getSharePath } from '@towfolk/domain/site';
import { describeHandoverHours } from '@towfolk/domain/trips';
import { html } from '../html.js';
import { getCityPath } from '../siteLinks.js';
import { renderBookingPanel } from './bookingPanel.js';
import {
  listBreadcrumbs,
  renderBreadcrumbs,
  renderFact,
  renderListItem,
  renderRating,
  renderSection,
  renderTrailerCards,
} from './components.js';
import { renderLayout } from './layout.js';
import { renderHost, renderReviews } from './people.js';
import { describeBreadcrumbs, describeTrailer } from './structuredData.js';

const summarizeListing = ({ type, dayPriceCents, capacityLb, lengthFt, hitch, approxCity }) =>
  [
    `${formatPrice(dayPriceCents)}/day + fees in ${approxCity}`,
    `${formatFeet(lengthFt)} ${TRAILER_TYPES[type].noun}`,
    `${formatPounds(capacityLb)} capacity`,
    HITCHES[hitch],
  ].join(' · ');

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

const listAddOns = ({ delivery, extras }) => [
  ...(delivery ? [{ label: 'Delivery', text: describeDelivery(delivery) }] : []),
  ...extras.map((extra) => ({ label: extra.name, text: formatExtraPrice(extra) })),
];

const listHandoverFacts = (listing) => [
  { label: 'Where', text: `${listing.approxCity}. You get the address once it’s booked.` },
  { label: 'When', text: describeHandoverHours(listing) },
];

const listFees = ({ fees }) =>
  fees.map(({ name, priceCents }) => ({ label: name, text: formatPrice(priceCents) }));

function renderSpecs(listing) {
  const specs = listSpecs(listing);
  return (
    specs.length > 0 &&
    renderSection('Specs', html`<dl class="specs card">${specs.map(renderFact)}</dl>`)
  );
}

function renderGear({ gear }) {
  const items = gear.map((gearId) => renderListItem(GEAR[gearId]));
  return (
    gear.length > 0 &&
    renderSection(
      'Included gear',
      html`<ul class="checks gear">
        ${items}
      </ul>`,
    )
  );
}

const renderHeadline = (listing) => html`
  <div class="headline">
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
export function renderTrailerPage(links, listing, { reviews, otherCards }) {
  const { id, type, title, approxCity, photos } = listing;
  const crumbs = listBreadcrumbs(approxCity, type);
  const page = {
    title: `${title} for rent in ${approxCity}`,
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
        ${renderBreadcrumbs(crumbs)} ${renderHeadline(listing)}
        <div class="photos">${renderGallery(listing)}</div>
        <dl class="key-facts card">${listKeyFacts(listing).map(renderFact)}</dl>
        <aside class="stack" aria-label="Price and host">
          ${renderBookingPanel(links, listing)} ${renderHost(listing)}
        </aside>
        <div class="details">
          ${renderTextSection('About this trailer', listing.description)} ${renderSpecs(listing)}
          ${renderGear(listing)} ${renderFactSection('Add at checkout', listAddOns(listing))}
          ${renderFactSection('Pickup and return', listHandoverFacts(listing))}
          ${renderTextSection('The host’s rules', listing.rules)}
          ${renderFactSection('Possible fees after the trip', listFees(listing))}
          ${reviews.length > 0 && renderReviews(links, listing, reviews)}
        </div>
      </div>
      ${otherCards.length > 0 && renderSection(`More from ${listing.owner.name}`, renderTrailerCards(otherCards))}
      <div class="actions centered">
        <a class="button secondary" href="${getCityPath(approxCity)}"
          >All trailers in ${approxCity}</a
        >
      </div>
    `,
  );
}
