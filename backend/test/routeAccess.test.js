import { OPERATIONS } from './support/openApi.js';
import { sendRequest } from './support/sendRequest.js';
import { useTestApi } from './support/testApi.js';
import {
  createValidRequest,
  useSharedFixtures,
  VALID_EVENTS,
  VALID_REQUESTS,
} from './support/validRequests/index.js';

const api = useTestApi();
const fixtures = useSharedFixtures(api);

// A stranger is a verified user with no relation to the record; a party is the user whose record it is.
const CALLERS = ['guest', 'stranger', 'party', 'staff'];

/** The expected status for each of CALLERS, then the route. */
const ACCESS_TABLE = [
  [200, 200, 200, 200, 'GET /health'],
  [200, 200, 200, 200, 'POST /auth/google'],
  [401, 204, 204, 401, 'POST /auth/sign-out'],
  [401, 200, 200, 401, 'GET /me'],
  [401, 200, 200, 401, 'PATCH /me'],
  [401, 200, 200, 401, 'GET /me/closing'],
  [401, 204, 204, 401, 'DELETE /me'],
  [401, 400, 201, 401, 'POST /verification'],
  [401, 200, 200, 401, 'GET /verification/checkout'],
  [401, 204, 204, 401, 'PUT /verification/checkout'],

  [401, 201, 201, 401, 'POST /photos'],
  [200, 200, 200, 200, 'GET /photos/{id}/{size}'],

  [401, 200, 200, 401, 'GET /payout-account'],
  [401, 200, 200, 401, 'PUT /payout-account'],
  [401, 200, 200, 401, 'GET /payment-methods'],
  [401, 404, 204, 401, 'DELETE /payment-methods/{id}'],
  [401, 404, 200, 401, 'POST /bookings/{id}/card'],
  [401, 404, 200, 401, 'GET /bookings/{id}/calendar-event'],
  [401, 404, 200, 401, 'GET /bookings/{id}/receipt'],
  [401, 404, 200, 401, 'GET /bookings/{id}/receipt/details'],
  [401, 404, 200, 401, 'PUT /bookings/{id}/receipt/details'],
  [401, 404, 204, 401, 'POST /bookings/{id}/receipt/mail'],
  [401, 200, 200, 401, 'GET /balances'],
  [401, 404, 200, 401, 'POST /bookings/{id}/balance/pay'],
  [401, 404, 204, 401, 'POST /balances/{id}/waive'],

  [401, 200, 200, 401, 'GET /notifications'],
  [401, 200, 200, 401, 'GET /notifications/unread'],
  [401, 204, 204, 401, 'POST /notifications/read'],
  [401, 200, 200, 401, 'GET /notifications/settings'],
  [401, 200, 200, 401, 'PATCH /notifications/settings'],
  [401, 204, 204, 401, 'PUT /notifications/push-token'],

  [401, 201, 201, 401, 'POST /conversations'],
  [401, 200, 200, 401, 'GET /conversations'],
  [401, 404, 200, 401, 'GET /conversations/{id}'],
  [401, 404, 200, 401, 'GET /conversations/{id}/messages'],
  [401, 200, 200, 401, 'GET /inbox'],
  [401, 200, 200, 401, 'GET /inbox/unread'],

  [401, 200, 200, 401, 'GET /blocks'],
  [401, 204, 204, 401, 'PUT /blocks/{personId}'],
  [401, 204, 204, 401, 'DELETE /blocks/{personId}'],
  [401, 404, 201, 401, 'POST /reports'],
  [401, 404, 201, 401, 'POST /support/tickets'],

  [200, 200, 200, 200, 'GET /places'],
  [200, 200, 200, 200, 'GET /places/nearest'],
  [200, 200, 200, 200, 'GET /places/largest'],
  [200, 200, 200, 200, 'GET /listings'],
  [200, 200, 200, 200, 'GET /map/pins'],
  [200, 200, 200, 200, 'GET /map/listings'],
  [200, 200, 200, 200, 'GET /top-cities'],
  [200, 200, 200, 200, 'GET /price-help'],

  [200, 200, 200, 200, 'GET /listings/{id}'],
  [200, 200, 200, 200, 'GET /listings/{id}/calendar'],
  [200, 200, 200, 200, 'GET /listings/{id}/quote'],
  [200, 200, 200, 200, 'GET /listings/{id}/reviews'],
  [200, 200, 200, 200, 'GET /listings/{id}/other-listings'],
  [200, 200, 200, 200, 'GET /share/{id}'],
  [302, 302, 302, 302, 'GET /open'],

  [401, 404, 200, 401, 'GET /listings/{id}/sign'],
  [401, 200, 200, 401, 'GET /city-alerts'],
  [401, 204, 204, 401, 'POST /city-alerts'],
  [401, 204, 204, 401, 'DELETE /city-alerts/{id}'],

  [401, 200, 200, 401, 'GET /saved-trailers'],
  [401, 200, 200, 401, 'GET /saved-trailers/ids'],
  [401, 204, 204, 401, 'PUT /saved-trailers/{id}'],
  [401, 204, 204, 401, 'DELETE /saved-trailers/{id}'],

  [401, 201, 201, 401, 'POST /listings'],
  [401, 404, 200, 401, 'PATCH /listings/{id}'],
  [401, 404, 204, 401, 'DELETE /listings/{id}'],
  [401, 404, 201, 401, 'POST /listings/{id}/duplicate'],
  [401, 404, 200, 401, 'POST /listings/{id}/publish'],
  [401, 404, 200, 401, 'POST /listings/{id}/pause'],
  [401, 404, 200, 401, 'GET /listings/{id}/schedule'],
  [401, 404, 200, 401, 'POST /listings/{id}/blocked-dates'],
  [401, 404, 200, 401, 'GET /listings/{id}/calendar-feed'],
  [401, 404, 200, 401, 'POST /listings/{id}/calendar-feed/reset'],
  [200, 200, 200, 200, 'GET /listings/{id}/calendar.ics'],
  [401, 404, 200, 401, 'GET /listings/{id}/calendar-imports'],
  [401, 404, 201, 401, 'POST /listings/{id}/calendar-imports'],
  [401, 404, 200, 401, 'POST /listings/{id}/calendar-imports/{importId}/sync'],
  [401, 404, 200, 401, 'POST /listings/{id}/calendar-imports/{importId}/dismiss-clash'],
  [401, 404, 204, 401, 'DELETE /listings/{id}/calendar-imports/{importId}'],
  [401, 404, 200, 401, 'GET /listings/{id}/reminders'],
  [401, 404, 204, 401, 'PUT /listings/{id}/reminders/{kind}'],
  [401, 404, 200, 401, 'GET /listings/{id}/service-items'],
  [401, 404, 200, 401, 'PUT /listings/{id}/service-items/{itemId}'],
  [401, 404, 204, 401, 'DELETE /listings/{id}/service-items/{itemId}'],
  [401, 404, 200, 401, 'GET /bookings/{id}/service-items'],
  [401, 404, 201, 401, 'POST /bookings/{id}/service-items'],

  [401, 200, 200, 401, 'GET /host/listing-defaults'],
  [401, 204, 204, 401, 'PUT /host/handover-hours'],
  [401, 200, 200, 401, 'GET /host/summary'],
  [401, 200, 200, 401, 'GET /host/attention'],
  [401, 200, 200, 401, 'GET /host/listings'],
  [401, 200, 200, 401, 'GET /host/calendar'],
  [401, 200, 200, 401, 'GET /host/requests'],
  [401, 200, 200, 401, 'GET /host/requests/count'],
  [401, 200, 200, 401, 'GET /host/agenda'],
  [401, 200, 200, 401, 'GET /payouts'],
  [401, 200, 200, 401, 'GET /payouts/total'],
  [401, 200, 200, 401, 'GET /payouts/months'],
  [401, 200, 200, 401, 'GET /payouts/trailers'],
  [401, 200, 200, 401, 'GET /payouts/statement'],

  [401, 201, 201, 401, 'POST /bookings'],
  [401, 200, 200, 401, 'GET /bookings'],
  [401, 404, 200, 401, 'GET /bookings/{id}'],
  [401, 404, 200, 401, 'POST /bookings/{id}/accept'],
  [401, 404, 200, 401, 'POST /bookings/{id}/decline'],
  [401, 404, 200, 401, 'POST /bookings/{id}/cancel'],
  [401, 404, 200, 401, 'POST /bookings/{id}/deny-pickup'],
  [401, 404, 200, 401, 'POST /bookings/{id}/failed-collection'],

  [401, 404, 200, 401, 'GET /inspections'],
  [401, 404, 201, 401, 'POST /inspections'],
  [401, 404, 200, 401, 'POST /inspections/{id}/confirm'],
  [401, 404, 200, 401, 'POST /inspections/{id}/not-returned'],

  [401, 404, 200, 401, 'GET /bookings/{id}/claim'],
  [401, 404, 201, 401, 'POST /bookings/{id}/claim'],
  [401, 404, 200, 401, 'POST /bookings/{id}/claim/answer'],
  [401, 404, 200, 401, 'POST /bookings/{id}/claim/pay'],

  [401, 404, 200, 401, 'GET /bookings/{id}/change-options'],
  [401, 404, 200, 401, 'GET /bookings/{id}/change-quote'],
  [401, 404, 201, 401, 'POST /bookings/{id}/changes'],
  [401, 404, 200, 401, 'POST /bookings/{id}/changes/{changeId}/accept'],
  [401, 404, 200, 401, 'POST /bookings/{id}/changes/{changeId}/decline'],
  [401, 404, 200, 401, 'POST /bookings/{id}/changes/{changeId}/withdraw'],

  [401, 404, 200, 401, 'POST /bookings/{id}/access-code'],
  [401, 404, 200, 401, 'GET /bookings/{id}/bill'],
  [401, 404, 201, 401, 'POST /bookings/{id}/bill'],
  [401, 404, 200, 401, 'POST /bookings/{id}/bill/pay'],
  [401, 404, 200, 401, 'POST /bookings/{id}/bill/dispute'],
  [401, 404, 200, 401, 'POST /bookings/{id}/bill/withdraw'],
  [401, 401, 401, 200, 'GET /staff/bills'],
  [401, 401, 401, 204, 'POST /staff/bills/{id}/decide'],

  [401, 404, 201, 401, 'POST /reviews'],
  [401, 404, 200, 401, 'GET /bookings/{id}/reviews'],
  [200, 200, 200, 200, 'GET /people/{id}/reviews'],

  [204, 204, 204, 204, 'POST /staff/auth/code'],
  [200, 200, 200, 200, 'POST /staff/auth/sign-in'],
  [401, 401, 401, 204, 'POST /staff/auth/sign-out'],
  [401, 401, 401, 200, 'GET /staff/agents'],
  [401, 401, 401, 200, 'GET /staff/audit'],
  [401, 401, 401, 200, 'GET /staff/queues'],

  [401, 401, 401, 200, 'GET /staff/ids'],
  [401, 401, 401, 200, 'GET /staff/ids/{id}'],
  [401, 401, 401, 200, 'GET /staff/ids/{id}/photos'],
  [401, 401, 401, 204, 'POST /staff/ids/{id}/approve'],
  [401, 401, 401, 204, 'POST /staff/ids/{id}/reject'],

  [401, 401, 401, 200, 'GET /staff/payments'],
  [401, 401, 401, 204, 'POST /staff/payments/{id}/retry'],
  [401, 401, 401, 204, 'POST /staff/balances/{id}/lower'],
  [401, 401, 401, 200, 'GET /staff/city-alerts'],
  [401, 401, 401, 200, 'GET /staff/figures'],
  [401, 401, 401, 200, 'GET /staff/figures/cities'],
  [401, 401, 401, 200, 'GET /staff/figures/export'],
  [401, 401, 401, 200, 'GET /staff/ledger/balances'],
  [401, 401, 401, 200, 'GET /staff/tax-export'],
  [401, 401, 401, 200, 'GET /staff/tax-rates'],
  [401, 401, 401, 200, 'PUT /staff/tax-rates/{state}'],

  [401, 401, 401, 200, 'GET /staff/people'],
  [401, 401, 401, 200, 'GET /staff/people/{id}'],
  [401, 401, 401, 204, 'POST /staff/people/{id}/suspend'],
  [401, 401, 401, 204, 'POST /staff/people/{id}/reinstate'],

  [401, 401, 401, 200, 'GET /staff/listings'],
  [401, 401, 401, 200, 'GET /staff/listings/{id}'],
  [401, 401, 401, 204, 'POST /staff/listings/{id}/take-down'],
  [401, 401, 401, 204, 'POST /staff/listings/{id}/restore'],

  [401, 401, 401, 200, 'GET /staff/reports'],
  [401, 401, 401, 200, 'GET /staff/reports/{id}'],
  [401, 401, 401, 200, 'GET /staff/reports/{id}/messages'],
  [401, 401, 401, 204, 'POST /staff/reports/{id}/close'],
  [401, 401, 401, 204, 'POST /staff/reviews/{id}/remove-text'],

  [401, 401, 401, 200, 'GET /staff/tickets'],
  [401, 401, 401, 201, 'POST /staff/tickets'],
  [401, 401, 401, 200, 'GET /staff/tickets/{id}'],
  [401, 401, 401, 200, 'GET /staff/tickets/{id}/messages'],
  [401, 401, 401, 204, 'POST /staff/tickets/{id}/answer'],
  [401, 401, 401, 204, 'POST /staff/tickets/{id}/assign'],
  [401, 401, 401, 204, 'POST /staff/tickets/{id}/close'],
  [401, 401, 401, 204, 'POST /staff/tickets/{id}/reopen'],

  [401, 401, 401, 200, 'GET /staff/disputes'],
  [401, 401, 401, 200, 'GET /staff/bookings'],
  [401, 401, 401, 200, 'GET /staff/bookings/{id}'],
  [401, 401, 401, 200, 'GET /staff/bookings/{id}/messages'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/confirm'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/record'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/cancel'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/refund'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/dispute'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/withdraw-dispute'],
  [401, 401, 401, 204, 'POST /staff/bookings/{id}/decide'],
].map(([guest, stranger, party, staff, route]) => ({
  route,
  expected: { guest, stranger, party, staff },
}));

test('the tables list exactly the routes of the OpenAPI document', () => {
  const documentedRoutes = Object.keys(OPERATIONS).sort();
  expect(ACCESS_TABLE.map(({ route }) => route).sort()).toEqual(documentedRoutes);
  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(documentedRoutes);
});

test.each(ACCESS_TABLE)('$route answers $expected', async ({ route, expected }) => {
  const statuses = {};
  let request;
  for (const caller of CALLERS.toSorted((a, b) => expected[b] - expected[a])) {
    request ??= await createValidRequest(route, fixtures);
    statuses[caller] = (await sendRequest(api, request[caller], request)).status;
    // A successful write can use up its records, which is also why refused callers go first.
    if (statuses[caller] < 300) request = undefined;
  }
  expect(statuses).toEqual(expected);
});

test.each([
  'POST /listings',
  'POST /listings/{id}/duplicate',
  'POST /listings/{id}/publish',
  'POST /bookings',
  'POST /bookings/{id}/accept',
  'PUT /payout-account',
])('%s requires a verified ID', async (route) => {
  const request = await createValidRequest(route, fixtures);
  const reply = await sendRequest(api, fixtures.applicant, request);
  expect(reply).toMatchObject({ status: 403, body: { code: 'verification_required' } });
});

test('a guest can’t open a socket', async () => {
  await expect(api.guest.connect()).rejects.toThrow('signed_out');
});

test.each(Object.keys(VALID_EVENTS))('the socket event %s is only for a party', async (event) => {
  const getErrorStatus = async (client) => {
    const socket = await client.connect();
    return (await socket.emitWithAck(event, VALID_EVENTS[event](fixtures))).error?.status;
  };
  expect(await getErrorStatus(fixtures.stranger)).toBe(404);
  expect(await getErrorStatus(fixtures.staff)).toBe(403);
  expect(await getErrorStatus(fixtures.renter)).toBeUndefined();
});
