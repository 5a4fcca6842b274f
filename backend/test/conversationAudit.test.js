import { addHours } from '@towfolk/domain/dates';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { requestedTrip } from './support/trips.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const listReaders = async (filter) =>
  (await agent.get('/staff/audit', filter).expect(200)).body.items
    .filter(({ action }) => action === 'conversation_read')
    .map(({ staffEmail }) => staffEmail)
    .reverse();

test('a read of a trip’s conversation is audited once an hour for each agent', async () => {
  const { booking } = await requestedTrip(api);
  const path = `/staff/bookings/${booking.id}/messages`;
  for (const reader of [agent, agent, lead]) await reader.get(path).expect(200);
  api.setClock(addHours(api.clock.now(), 1));
  await agent.get(path).expect(200);
  expect(await listReaders({ bookingId: booking.id })).toEqual([
    agent.email,
    lead.email,
    agent.email,
  ]);
});

test('a read of a reported conversation is audited', async () => {
  const { renter, owner, booking } = await requestedTrip(api);
  const report = { personId: owner.id, conversationId: booking.conversationId, reason: 'scam' };
  const { id } = (await renter.post('/reports', report).expect(201)).body;
  await agent.get(`/staff/reports/${id}/messages`).expect(200);
  expect(await listReaders({ userId: owner.id })).toEqual([agent.email]);
});

test('a read of a ticket’s conversation is audited', async () => {
  const person = await api.signUp();
  const { id } = (await person.post('/support/tickets', { text: 'Hello' }).expect(201)).body;
  await agent.get(`/staff/tickets/${id}/messages`).expect(200);
  expect(await listReaders({ userId: person.id })).toEqual([agent.email]);
});
