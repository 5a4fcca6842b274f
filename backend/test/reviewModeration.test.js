import { statusesOf, useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { completedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const reason = 'It gave away a home address.';

let trip;
let removalPath;

beforeEach(async () => {
  trip = await completedTrip(api);
  const bookingId = trip.booking.id;
  const { body: review } = await trip.renter
    .post('/reviews', { bookingId, stars: 2, text: 'She lives in the red house on Elm.' })
    .expect(201);
  await trip.owner.post('/reviews', { bookingId, stars: 5, text: 'On time.' }).expect(201);
  removalPath = `/staff/reviews/${review.id}/remove-text`;
});

test('an agent reads both reviews on the trip', async () => {
  const { body } = await agent.get(`/staff/bookings/${trip.booking.id}`).expect(200);
  expect(body.reviews).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ authorRole: 'renter', stars: 2 }),
      expect.objectContaining({ authorRole: 'owner', text: 'On time.' }),
    ]),
  );
});

test('removal erases the public text and keeps the rating', async () => {
  await agent.post(removalPath, { reason }).expect(204);
  const { body } = await api.guest.get(`/listings/${trip.listing.id}/reviews`).expect(200);
  expect(body).toMatchObject({ items: [{ stars: 2, text: '' }], summary: { ratingAvg: 2 } });
});

test('the author is notified of the reason', async () => {
  await agent.post(removalPath, { reason }).expect(204);
  const { body } = await trip.renter.get('/notifications').expect(200);
  expect(body.items).toContainEqual(
    expect.objectContaining({ body: `Your stars still count. Reason: ${reason}` }),
  );
});

test('concurrent removals write one audit entry', async () => {
  const requests = [agent, lead].map((staff) => staff.post(removalPath, { reason }));
  expect(await statusesOf(requests)).toEqual([204, 409]);
  expect(await agent.audited({ bookingId: trip.booking.id })).toEqual(['review_text_removed']);
});
