import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatPrice } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { FREE_CANCEL_HOURS } from '@towfolk/domain/trips';
import { html } from '../html.js';
import { renderDrawing, renderSearchForm, renderSection, renderTopCities } from './components.js';
import { renderLayout } from './layout.js';
import { describeSite } from './structuredData.js';

const TITLE = 'Rent the right trailer from a neighbor';
const DESCRIPTION =
  'Utility, enclosed, dump, car haulers and more, by the day, from verified hosts near you.';

const STEPS = [
  {
    drawing: 'towVehicle',
    heading: 'Find one that fits',
    text: 'Search by place and dates, and check that your vehicle can tow it with your load.',
  },
  {
    drawing: 'trips',
    heading: 'Book it online',
    text: `See the whole price before you pay. Cancel more than ${FREE_CANCEL_HOURS} hours before pickup for a full refund.`,
  },
  {
    drawing: 'trust',
    heading: 'Hitch up and go',
    text: `Photos record each pickup and return, and you can add damage coverage up to ${formatPrice(COVERAGE_TIERS.premium.capCents)}.`,
  },
];

const renderTypeCard = ([type, { name, hauls }]) => html`
  <a class="card" href="/find?type=${type}">
    ${renderDrawing(type)}
    <h3>${name}</h3>
    <p class="caption wide-only">${hauls}</p>
  </a>
`;

const renderStep = ({ drawing, heading, text }) => html`
  <li class="card">
    ${renderDrawing(drawing)}
    <div>
      <h3>${heading}</h3>
      <p class="muted">${text}</p>
    </div>
  </li>
`;

const renderHostInvitation = (links) => html`
  <section class="invitation">
    <div class="stack">
      <h2>Put your parked trailer to work</h2>
      <p>
        List for free and keep all the rent. You set the price, rules and days, and your payout goes
        out ${PAYOUT_DELAY_HOURS} hours after each trip starts.
      </p>
      <div class="actions">
        <a class="button" href="${links.toBrowserApp('host')}">List yours</a>
      </div>
    </div>
    ${renderDrawing('list')}
  </section>
`;

export function renderHomePage(links, topCities) {
  const page = {
    title: TITLE,
    description: DESCRIPTION,
    path: '/',
    imageUrl: topCities[0]?.photoUrl,
    structuredData: [describeSite(links)],
  };
  const typeCards = Object.entries(TRAILER_TYPES).map(renderTypeCard);
  return renderLayout(
    links,
    page,
    html`
      <section class="hero">
        <div class="stack">
          <h1>${TITLE}</h1>
          <p class="lead">${DESCRIPTION}</p>
          ${renderSearchForm()}
        </div>
        ${renderDrawing('rent')}
      </section>
      ${renderTopCities(topCities)}
      ${renderSection('A trailer for every job', html`<div class="type-grid">${typeCards}</div>`)}
      ${renderSection(
        'How it works',
        html`<ol class="steps">
          ${STEPS.map(renderStep)}
        </ol>`,
      )}
      ${renderHostInvitation(links)}
    `,
  );
}
