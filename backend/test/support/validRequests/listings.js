import { AUSTIN, draftListing, UTILITY_TRAILER } from '../listings.js';
import { createListing } from './fixtures.js';

const DATES = { startDate: '2027-03-01', endDate: '2027-03-04' };
const AUSTIN_BOUNDS = { south: 30, west: -98, north: 31, east: -97 };
const SEARCH_FILTERS = {
  ...DATES,
  type: 'utility',
  specs: JSON.stringify({ rampGate: true }),
  vehicle: JSON.stringify({ towRatingLb: 9000 }),
};

const asOwner = (query) => (fixtures) => ({ party: fixtures.owner, query });

const aboutListing = ({ owner, listing }) => ({ party: owner, params: { id: listing.id } });

const aboutNewListing = (body) => async (fixtures) => ({
  ...aboutListing(await createListing(fixtures.api)),
  body,
});

export const LISTING_REQUESTS = {
  'GET /places': asOwner({ q: 'Austin' }),
  'GET /places/nearest': asOwner(AUSTIN),
  'GET /places/largest': asOwner(AUSTIN_BOUNDS),
  'GET /listings': asOwner({ ...AUSTIN, ...SEARCH_FILTERS }),
  'GET /map/pins': asOwner({ ...AUSTIN_BOUNDS, ...SEARCH_FILTERS }),
  'GET /map/listings': asOwner({ ...AUSTIN, ...SEARCH_FILTERS }),
  'GET /top-cities': asOwner(),
  'GET /price-help': asOwner({ ...AUSTIN, type: 'utility' }),

  'GET /listings/{id}': aboutListing,
  'GET /listings/{id}/calendar': aboutListing,
  'GET /listings/{id}/quote': (fixtures) => ({ ...aboutListing(fixtures), query: DATES }),
  'GET /listings/{id}/reviews': aboutListing,
  'GET /share/{id}': aboutListing,
  'GET /open': asOwner({ path: 'host' }),

  'GET /saved-trailers': asOwner(),
  'GET /saved-trailers/ids': asOwner(),
  'PUT /saved-trailers/{id}': aboutListing,
  'DELETE /saved-trailers/{id}': aboutListing,

  'POST /listings': ({ owner }) => ({ party: owner, body: UTILITY_TRAILER }),
  'PATCH /listings/{id}': (fixtures) => ({ ...aboutListing(fixtures), body: UTILITY_TRAILER }),
  'DELETE /listings/{id}': aboutNewListing(),
  'POST /listings/{id}/duplicate': (fixtures) => ({ ...aboutListing(fixtures), body: {} }),
  'POST /listings/{id}/publish': async ({ owner }) =>
    aboutListing({ owner, listing: await draftListing(owner) }),
  'POST /listings/{id}/pause': aboutNewListing(),
  'GET /listings/{id}/schedule': aboutListing,
  'POST /listings/{id}/blocked-dates': aboutNewListing({
    block: ['2027-02-01'],
    free: ['2027-02-02'],
  }),

  'GET /host/summary': asOwner(),
  'GET /host/attention': asOwner(),
  'GET /host/listings': asOwner(),
  'GET /host/calendar': asOwner({ firstDay: '2027-01-11' }),
  'GET /host/requests': asOwner(),
  'GET /host/requests/count': asOwner(),
  'GET /host/agenda': asOwner(),
  'GET /payouts': asOwner(),
  'GET /payouts/total': asOwner(),
  'GET /payouts/months': asOwner(),
  'GET /payouts/trailers': asOwner(),
  'GET /payouts/statement': asOwner({ year: '2027' }),
};
