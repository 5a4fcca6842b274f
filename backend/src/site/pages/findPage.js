import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { html } from '../html.js';
import { getCityPath } from '../siteLinks.js';
import { renderDrawing, renderSearchForm, renderSection, renderTopCities } from './components.js';
import { renderLayout } from './layout.js';

function renderMatches({ text, type, labels }) {
  if (labels.length === 0) {
    return html`<p class="notice" role="alert">
      No US city or ZIP code matches “${text}”. Check the spelling, or try a town nearby.
    </p>`;
  }
  const cityLinks = labels.map((label) => html`<a href="${getCityPath(label, type)}">${label}</a>`);
  return renderSection('Which one do you mean?', html`<div class="rows">${cityLinks}</div>`);
}

/** `search` is the typed `text`, the chosen `type`, the cities' `labels` that match, and `topCities`. */
export function renderFindPage(links, search) {
  const { text, type, topCities } = search;
  const title = `Find ${type ? `${TRAILER_TYPES[type].noun}s` : 'a trailer'} near you`;
  const description = type ? `${TRAILER_TYPES[type].hauls}.` : 'Search by city or ZIP code.';
  return renderLayout(
    links,
    { title, description },
    html`
      <div class="narrow stack">
        <div class="message">
          ${renderDrawing(type ?? 'utility')}
          <h1>${title}</h1>
          <p class="muted">${description}</p>
        </div>
        ${renderSearchForm(search)} ${text && renderMatches(search)}
      </div>
      ${renderTopCities(topCities, type)}
    `,
  );
}
