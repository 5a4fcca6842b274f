import { randomUUID } from 'node:crypto';
import { MAX_WAITING_TICKETS } from '@towfolk/domain/support';
import { allPages } from './support/chat.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, requestedTrip } from './support/trips.js';

const api = useTestApi();
const { agent } = useAgents(api);

const readTicket = async (id) => (await agent.get(`/staff/tickets/${id}`).expect(200)).body;

const openTicket = async (person, request) =>
  (await person.post('/support/tickets', { text: 'Flat tire.', ...request }).expect(201)).body.id;

const openUrgentTicket = ({ renter, booking }, request) =>
  openTicket(renter, { bookingId: booking.id, isUrgent: true, ...request });

test('the queue lists urgent tickets first, oldest first, across pages', async () => {
  const trip = await acceptedTrip(api);
  const ordinaryId = await openTicket(trip.owner);
  const urgentIds = [await openUrgentTicket(trip), await openUrgentTicket(trip)];
  const queue = await allPages(agent, '/staff/tickets', { limit: 1 });
  expect(queue.map(({ id }) => id)).toEqual([...urgentIds, ordinaryId]);
});

test('a ticket about a trip that is not under way is ordinary', async () => {
  const id = await openUrgentTicket(await requestedTrip(api));
  expect(await readTicket(id)).toMatchObject({ status: 'waiting', isUrgent: false });
});

test('a ticket about no trip is ordinary', async () => {
  const id = await openTicket(await api.signUp(), { isUrgent: true });
  expect(await readTicket(id)).toMatchObject({ status: 'waiting', isUrgent: false });
});

test('unanswered questions do not block an urgent ticket', async () => {
  const trip = await acceptedTrip(api);
  for (let count = 0; count < MAX_WAITING_TICKETS; count += 1) await openTicket(trip.renter);
  expect(await readTicket(await openUrgentTicket(trip))).toMatchObject({ isUrgent: true });
});

test('closing a ticket ends its urgency', async () => {
  const id = await openUrgentTicket(await acceptedTrip(api));
  await agent.post(`/staff/tickets/${id}/close`);
  expect(await readTicket(id)).toMatchObject({ status: 'closed', isUrgent: false });
});

test('photos sent after the text, and then retried, appear once and in order', async () => {
  const trip = await acceptedTrip(api);
  const id = await openUrgentTicket(trip, { id: randomUUID() });
  const photoIds = (await trip.renter.uploadPhotos('chat', 2)).toReversed();
  await openUrgentTicket(trip, { id, photoIds });
  await openUrgentTicket(trip, { id, photoIds });
  const messages = await allPages(agent, `/staff/tickets/${id}/messages`);
  expect(messages.map(({ text, photoId }) => photoId ?? text).reverse()).toEqual([
    'Flat tire.',
    ...photoIds,
  ]);
});

test('another person’s photo is refused', async () => {
  const { renter, owner } = await acceptedTrip(api);
  const photoIds = await owner.uploadPhotos('chat', 1);
  const { body } = await renter.post('/support/tickets', { photoIds }).expect(400);
  expect(body.code).toBe('photo_unknown');
});
