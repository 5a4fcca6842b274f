import { randomUUID } from 'node:crypto';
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

const defineOwnerRequest = (query) => (fixtures) => ({ party: fixtures.owner, query });

const buildListingRequest = ({ owner, listing }) => ({ party: owner, params: { id: listing.id } });

const defineNewListingRequest = (body) => async (fixtures) => ({
  ...buildListingRequest(await createListing(fixtures.api)),
  body,
});

export const LISTING_REQUESTS = {
  'GET /places': defineOwnerRequest({ q: 'Austin' }),
  'GET /places/nearest': defineOwnerRequest(AUSTIN),
  'GET /places/largest': defineOwnerRequest(AUSTIN_BOUNDS),
  'GET /listings': defineOwnerRequest({ ...AUSTIN, ...SEARCH_FILTERS }),
  'GET /map/pins': defineOwnerRequest({ ...AUSTIN_BOUNDS, ...SEARCH_FILTERS }),
  'GET /map/listings': defineOwnerRequest({ ...AUSTIN, ...SEARCH_FILTERS }),
  'GET /top-cities': defineOwnerRequest(),
  'GET /price-help': defineOwnerRequest({ ...AUSTIN, type: 'utility' }),

  'GET /listings/{id}': buildListingRequest,
  'GET /listings/{id}/calendar': buildListingRequest,
  'GET /listings/{id}/quote': (fixtures) => ({ ...buildListingRequest(fixtures), query: DATES }),
  'GET /listings/{id}/other-listings': buildListingRequest,
  'GET /listings/{id}/reviews': buildListingRequest,
  'GET /share/{id}': buildListingRequest,
  'GET /open': defineOwnerRequest({ path: 'host' }),

  'GET /listings/{id}/sign': buildListingRequest,
  'GET /city-alerts': defineOwnerRequest(),
  'POST /city-alerts': ({ renter }) => ({ party: renter, body: { city: 'Boise, ID' } }),
  'DELETE /city-alerts/{id}': ({ renter }) => ({ party: renter, params: { id: randomUUID() } }),

  'GET /saved-trailers': defineOwnerRequest(),
  'GET /saved-trailers/ids': defineOwnerRequest(),
  'PUT /saved-trailers/{id}': buildListingRequest,
  'DELETE /saved-trailers/{id}': buildListingRequest,

  'POST /listings': ({ owner }) => ({ party: owner, body: UTILITY_TRAILER }),
  'PATCH /listings/{id}': (fixtures) => ({
    ...buildListingRequest(fixtures),
    body: UTILITY_TRAILER,
  }),
  'DELETE /listings/{id}': defineNewListingRequest(),
  'POST /listings/{id}/duplicate': (fixtures) => ({ ...buildListingRequest(fixtures), body: {} }),
  'POST /listings/{id}/publish': async ({ owner }) =>
    buildListingRequest({ owner, listing: await draftListing(owner) }),
  'POST /listings/{id}/pause': defineNewListingRequest(),
  'GET /listings/{id}/schedule': buildListingRequest,
  'POST /listings/{id}/blocked-dates': defineNewListingRequest({
    block: ['2027-02-01'],
    free: ['2027-02-02'],
  }),

  'GET /host/listing-defaults': defineOwnerRequest(),
  'PUT /host/handover-hours': defineNewListingRequest({
    handoverHours: [{ weekday: 1, from: '08:00', to: '18:00' }],
  }),
  'GET /host/summary': defineOwnerRequest(),
  'GET /host/attention': defineOwnerRequest(),
  'GET /host/listings': defineOwnerRequest(),
  'GET /host/calendar': defineOwnerRequest({ firstDay: '2027-01-11' }),
  'GET /host/requests': defineOwnerRequest(),
  'GET /host/requests/count': defineOwnerRequest(),
  'GET /host/agenda': defineOwnerRequest(),
  'GET /payouts': defineOwnerRequest(),
  'GET /payouts/total': defineOwnerRequest(),
  'GET /payouts/months': defineOwnerRequest(),
  'GET /payouts/trailers': defineOwnerRequest(),
  'GET /payouts/statement': defineOwnerRequest({ year: '2027' }),
};
