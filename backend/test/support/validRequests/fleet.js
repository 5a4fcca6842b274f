import { randomUUID } from 'node:crypto';
import { getFeedUrl, importCalendar, serveCalendar } from '../calendars.js';
import { recordInspection } from '../inspections.js';
import { activeTrip } from '../tripStates.js';
import { createListing } from './fixtures.js';

const defineListingRequest =
  (params, body) =>
  ({ owner, listing }) => ({ party: owner, params: { id: listing.id, ...params }, body });

async function buildImportRequest({ api }) {
  const scene = await createListing(api);
  const { id: importId } = await importCalendar(api, scene);
  return defineListingRequest({ importId })(scene);
}

export const FLEET_REQUESTS = {
  'GET /listings/{id}/calendar-feed': defineListingRequest(),
  'POST /listings/{id}/calendar-feed/reset': async ({ api }) =>
    defineListingRequest()(await createListing(api)),
  'GET /listings/{id}/calendar.ics': async (fixtures) => ({
    ...defineListingRequest()(fixtures),
    query: { key: new URL(await getFeedUrl(fixtures)).searchParams.get('key') },
  }),
  'GET /listings/{id}/calendar-imports': defineListingRequest(),
  'POST /listings/{id}/calendar-imports': async ({ api }) =>
    defineListingRequest({}, { url: serveCalendar(api) })(await createListing(api)),
  'POST /listings/{id}/calendar-imports/{importId}/sync': buildImportRequest,
  'POST /listings/{id}/calendar-imports/{importId}/dismiss-clash': async (fixtures) => ({
    ...(await buildImportRequest(fixtures)),
    body: { days: ['2027-03-10'] },
  }),
  'DELETE /listings/{id}/calendar-imports/{importId}': buildImportRequest,

  'GET /listings/{id}/reminders': defineListingRequest(),
  'PUT /listings/{id}/reminders/{kind}': defineListingRequest(
    { kind: 'tires' },
    { dueOn: '2028-01-01' },
  ),
  'GET /listings/{id}/service-items': defineListingRequest(),
  'PUT /listings/{id}/service-items/{itemId}': defineListingRequest(
    { itemId: randomUUID() },
    { kind: 'tires' },
  ),
  'DELETE /listings/{id}/service-items/{itemId}': defineListingRequest({ itemId: randomUUID() }),
  'GET /bookings/{id}/service-items': ({ owner, booking }) => ({
    party: owner,
    params: { id: booking.id },
  }),
  'POST /bookings/{id}/service-items': async ({ api }) => {
    const { owner, renter, booking } = await activeTrip(api);
    await recordInspection(renter, booking, 'return', { checklist: { lights: false } });
    return { party: owner, params: { id: booking.id }, body: { checkId: 'lights' } };
  },
};
