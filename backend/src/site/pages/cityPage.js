import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { CITY_RADIUS_MI } from '@towfolk/domain/cityAlerts';
import { html } from '../html.js';
import { appendQuery, getCityPath } from '../siteLinks.js';
import {
  listBreadcrumbs,
  renderDrawing,
  renderSearchForm,
  renderSection,
  renderTrailerCards,
} from './components.js';
import { renderLayout } from './layout.js';
import { describeBreadcrumbs, describeTrailerList } from './structuredData.js';

const getNoun = (type) => (type ? TRAILER_TYPES[type].noun : 'trailer');

const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

function renderTypeChips({ city, type: currentType, types }) {
  const renderChip = (type) => html`
    <a
      href="${getCityPath(city.label, type)}"
      aria-current="${type === currentType ? 'page' : 'false'}"
    >
      ${type ? [renderDrawing(type), TRAILER_TYPES[type].name] : 'All types'}
    </a>
  `;
  const chipTypes = new Set([undefined, ...types, currentType]);
  return html`<nav class="chips" aria-label="Trailer types">
    ${[...chipTypes].map(renderChip)}
  </nav>`;
}

function renderEmptyState(links, { city, type, types }) {
  const isCityEmpty = types.length === 0;
  const [mainLabel, mainUrl] = isCityEmpty
    ? ['Tell me when one is listed', links.toBrowserApp('city-alerts', { city: city.label })]
    : ['See all types', getCityPath(city.label)];
  return html`
    <section class="card message">
      ${renderDrawing(type ?? 'utility')}
      <h2>No ${getNoun(type)}s here yet</h2>
      <p class="muted">Nobody has listed one within ${CITY_RADIUS_MI} miles of ${city.label}.</p>
      <div class="actions">
        <a class="button" href="${mainUrl}">${mainLabel}</a>
        <a class="button secondary" href="${links.toBrowserApp('host')}">List yours</a>
      </div>
    </section>
  `;
}

const renderNextPageLink = (path, cursor) => html`
  <div class="actions centered">
    <a class="button secondary" rel="next" href="${appendQuery(path, { cursor })}">More trailers</a>
  </div>
`;

/** `results` is `CityTrailers.readPage`'s result, with the `city`, `type` and `cursor` it was read for. */
export function renderCityPage(links, results) {
  const { city, type, cursor, nearby, farther, nextCursor, types } = results;
  const hasTrailers = nearby.length > 0;
  const path = getCityPath(city.label, type);
  const uses = type ? TRAILER_TYPES[type].hauls : 'For moving, hauling and towing';
  const page = {
    title: `${capitalize(getNoun(type))} rentals in ${city.label}`,
    description: `${uses}. Rent by the day from ID-verified hosts near ${city.city}.`,
    path,
    isIndexed: hasTrailers && !cursor,
    imageUrl: nearby[0]?.photoUrl,
    structuredData: [
      describeTrailerList(links, nearby),
      describeBreadcrumbs(links, listBreadcrumbs(city.label, type)),
    ],
  };
  const searchUrl = links.toBrowserApp('', {
    city: city.label,
    type,
    lat: city.lat,
    lng: city.lng,
  });
  return renderLayout(
    links,
    page,
    html`
      <section class="stack">
        <div class="page-heading">
          <div>
            <h1>${page.title}</h1>
            ${hasTrailers && html`<p class="muted">${page.description}</p>`}
          </div>
          ${hasTrailers && html`<a class="button" href="${searchUrl}">Search with your dates</a>`}
        </div>
        ${types.length > 0 && renderTypeChips(results)} ${hasTrailers && renderTrailerCards(nearby)}
        ${!hasTrailers && !cursor && renderEmptyState(links, results)}
        ${nextCursor && renderNextPageLink(path, nextCursor)}
      </section>
      ${farther.length > 0 && renderSection('Farther away', renderTrailerCards(farther))}
      ${renderSection('Search another place', renderSearchForm({ type }))}
    `,
  );
}
