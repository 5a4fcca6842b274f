import { HITCHES, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatCount, formatFeet, formatPounds, formatPrice } from '@towfolk/domain/format';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { describeLocation, formatTrailerTally } from '@towfolk/domain/search';
import { getSharePath } from '@towfolk/domain/site';
import { getAssetPath } from '../assets.js';
import { html } from '../html.js';
import { getCityPath } from '../siteLinks.js';

export const STAR = html`<span class="star"></span>`;

/** `name` is a trailer type or an illustration. */
export function renderDrawing(name) {
  const [width, height] = name in TRAILER_TYPES ? [240, 120] : [320, 240];
  return html`<picture class="drawing">
    <source media="(prefers-color-scheme: dark)" srcset="${getAssetPath(`${name}-dark.svg`)}" />
    <img src="${getAssetPath(`${name}-light.svg`)}" alt="" width="${width}" height="${height}" />
  </picture>`;
}

export const renderSection = (heading, content) =>
  html`<section class="stack">
    <h2>${heading}</h2>
    ${content}
  </section>`;

export const renderListItem = (content) => html`<li>${content}</li>`;

export const renderFact = ({ label, text }) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${text}</dd>
  </div>`;

export function renderRating({ ratingAvg, ratingCount }) {
  if (!ratingCount) return html`<span class="rating accent">New</span>`;
  const stars = ratingAvg.toFixed(1);
  const label = `${stars} stars, ${formatCount(ratingCount, 'review')}`;
  return html`<span class="rating" role="img" aria-label="${label}"
    >${STAR}${stars} (${ratingCount})</span
  >`;
}

const renderTypeOption = ([id, { name }], selectedType) =>
  html`<option value="${id}" ${id === selectedType && 'selected'}>${name}</option>`;

export const renderSearchForm = ({ text, type } = {}) => html`
  <form class="search card" action="/find" role="search">
    <label>
      Where
      <input
        name="q"
        value="${text}"
        placeholder="City or ZIP code"
        maxlength="${MAX_PLACE_TEXT}"
        enterkeyhint="search"
        required
      />
    </label>
    <label>
      Trailer type
      <select name="type">
        <option value="">Any type</option>
        ${Object.entries(TRAILER_TYPES).map((entry) => renderTypeOption(entry, type))}
      </select>
    </label>
    <button class="button">Find a trailer</button>
  </form>
`;

const renderTrailerCard = (card) => html`
  <a class="photo-card" href="${getSharePath(card.id)}">
    <img src="${card.photoUrl}" alt="" loading="lazy" />
    ${card.instantBook && html`<span class="badge">Instant book</span>`}
    <div class="card-text">
      <h3>${card.title}</h3>
      ${renderRating(card)}
      <p class="caption">
        ${formatPounds(card.capacityLb)} · ${formatFeet(card.lengthFt)} ·
        <span>${HITCHES[card.hitch]}</span>
      </p>
      <strong>${formatPrice(card.dayPriceCents)}/day</strong>
      <p class="caption">${describeLocation(card)}</p>
      <span class="caption">plus fees</span>
    </div>
  </a>
`;

export const renderTrailerCards = (cards) =>
  html`<div class="trailer-grid">${cards.map(renderTrailerCard)}</div>`;

const renderCityCard = (city, type) => html`
  <a class="photo-card" href="${getCityPath(city.label, type)}">
    <img src="${city.photoUrl}" alt="" loading="lazy" />
    <div>
      <h3>${city.label}</h3>
      <p class="caption">${formatTrailerTally(city)}${type && ' in all'}</p>
    </div>
  </a>
`;

export const renderTopCities = (cities, type) =>
  cities.length > 0 &&
  renderSection(
    'Cities with the most trailers',
    html`<div class="city-grid">${cities.map((city) => renderCityCard(city, type))}</div>`,
  );

/** `crumbs` are `{ name, path }`, from the home page down. */
export const renderBreadcrumbs = (crumbs) => html`
  <nav class="breadcrumbs caption" aria-label="Breadcrumb">
    ${crumbs.map(({ name, path }) => html`<a href="${path}">${name}</a>`)}
  </nav>
`;

export const listBreadcrumbs = (cityLabel, type) => [
  { name: 'Towfolk', path: '/' },
  { name: cityLabel, path: getCityPath(cityLabel) },
  ...(type ? [{ name: TRAILER_TYPES[type].name, path: getCityPath(cityLabel, type) }] : []),
];
