import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_WAITING_TICKETS } from '@towfolk/domain/support';
import { Deadlines } from '../src/clock/deadlines.js';
import { allPages, joinConversation, startConversation } from './support/chat.js';
import { handOver, recordInspection } from './support/inspections.js';
import { draftListing } from './support/listings.js';
import { AGENT, LEAD, statusesOf, useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, requestedTrip } from './support/trips.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const ticketsOf = (filter) => allPages(agent, '/staff/tickets', filter);

async function openTicket(request = { text: 'Where is my refund?' }) {
  const person = await api.signUp();
  const { id, conversationId } = (await person.post('/support/tickets', request).expect(201)).body;
  const path = `/staff/tickets/${id}`;
  const read = async () => (await agent.get(path).expect(200)).body;
  return { id, path, read, person: await joinConversation(person, conversationId) };
}

describe('tickets', () => {
  test('a ticket carries the exchange with the assistant, unmasked', async () => {
    const transcript = [
      { from: 'person', text: 'Call me on\n512-555-0142' },
      { from: 'assistant', text: 'I don’t have an answer for that.' },
    ];
    const { path, read } = await openTicket({ transcript });
    expect(await read()).toMatchObject({ subject: 'Call me on 512-555-0142', status: 'waiting' });
    const { items } = (await agent.get(`${path}/messages`).expect(200)).body;
    expect(items.map(({ kind }) => kind)).toEqual(['event', 'assistant', 'person']);
  });

  test('an answer arrives live and once, and the wait runs from the first unanswered message', async () => {
    const { path, read, person } = await openTicket();
    const arrived = once(person.socket, 'message:new');
    const reply = { id: randomUUID(), text: 'It’s on its way.' };
    await agent.post(`${path}/answer`, reply).expect(204);
    await agent.post(`${path}/answer`, reply).expect(204);
    expect(await arrived).toMatchObject([{ text: reply.text, senderName: 'Agent from Towfolk' }]);
    expect(await person.history()).toHaveLength(2);
    expect(JSON.stringify(await person.history())).not.toContain(AGENT);
    expect(await read()).toMatchObject({ status: 'answered', assignee: AGENT });

    api.setClock('2027-01-05T20:00:00.000Z');
    await person.say('Still nothing.');
    api.setClock('2027-01-05T22:00:00.000Z');
    await person.say('Hello?');
    expect(await read()).toMatchObject({ status: 'waiting', since: '2027-01-05T20:00:00.000Z' });
  });

  test('a message that the agent hasn’t seen keeps the ticket in the queue', async () => {
    const { path, read, person } = await openTicket();
    await person.say('And one more thing.');
    await agent.post(`${path}/close`, { seenSeq: 1 }).expect(409);
    await agent.post(`${path}/answer`, { text: 'It’s on its way.', seenSeq: 1 }).expect(204);
    expect((await read()).status).toBe('waiting');
  });

  test('a ticket is closed once, and reopens for an agent or when the person writes', async () => {
    const { path, read, person } = await openTicket();
    expect(await statusesOf([agent, lead].map((one) => one.post(`${path}/close`)))).toEqual([
      204, 409,
    ]);
    await agent.post(`${path}/answer`, { text: 'Hello' }).expect(409);
    await agent.post(`${path}/reopen`).expect(204);
    await agent.post(`${path}/reopen`).expect(409);
    await agent.post(`${path}/close`).expect(204);
    await person.say('It happened again.');
    expect((await read()).status).toBe('waiting');
    expect(await agent.audited({ userId: person.id })).toEqual([
      'ticket_closed',
      'ticket_reopened',
      'ticket_closed',
    ]);
  });

  test('a deleted account’s ticket can’t be reopened', async () => {
    const { path, read, person } = await openTicket();
    await person.delete('/me').expect(204);
    const { body } = await agent.post(`${path}/reopen`).expect(409);
    expect(body.code).toBe('account_deleted');
    expect((await read()).status).toBe('closed');
  });

  test('two agents can’t both take a ticket', async () => {
    const { id, path, read } = await openTicket();
    await agent.post(`${path}/assign`, { from: null, to: 'outsider@towfolk.test' }).expect(400);
    const takes = [agent, lead].map((one) =>
      one.post(`${path}/assign`, { from: null, to: one.email }),
    );
    expect(await statusesOf(takes)).toEqual([204, 409]);

    await agent.post(`${path}/assign`, { from: (await read()).assignee, to: LEAD }).expect(204);
    const heldBy = async (one) =>
      (await allPages(one, '/staff/tickets', { view: 'mine', limit: 1 })).map(
        (ticket) => ticket.id,
      );
    expect(await heldBy(lead)).toContain(id);
    expect(await heldBy(agent)).not.toContain(id);
  });

  test('the queue runs oldest first, and its count agrees', async () => {
    for (const hour of [15, 13, 14]) {
      api.setClock(`2027-01-05T${hour}:00:00Z`);
      await openTicket();
    }
    const waiting = await ticketsOf({ limit: 2 });
    const times = waiting.map(({ since }) => since);
    expect(times).toEqual([...times].sort());
    const { tickets } = (await agent.get('/staff/queues')).body;
    expect(tickets).toEqual({ count: waiting.length, oldestAt: '2027-01-05T13:00:00.000Z' });
  });

  test('a suspended person can write; a retry is one ticket, and a flood is refused', async () => {
    const person = await api.signUp({ suspendedAt: new Date() });
    const ask = (id) => person.post('/support/tickets', { id, text: 'Why?' });
    const id = randomUUID();
    const [first, again] = await Promise.all([ask(id).expect(201), ask(id).expect(201)]);
    expect(again.body).toEqual(first.body);
    await (await api.signUp()).post('/support/tickets', { id }).expect(409);

    const flood = await statusesOf(Array.from({ length: MAX_WAITING_TICKETS }, () => ask()));
    expect(flood.filter((status) => status === 429)).toHaveLength(1);
  });

  test('a ticket can’t be about a stranger’s trip or draft', async () => {
    const { booking, renter, owner } = await requestedTrip(api);
    const stranger = await api.signUp();
    await stranger.post('/support/tickets', { bookingId: booking.id }).expect(404);
    await stranger
      .post('/support/tickets', { listingId: (await draftListing(owner)).id })
      .expect(404);

    const outreach = { bookingId: booking.id, subject: 'Your trip', text: 'Is all well?' };
    await agent.post('/staff/tickets', { ...outreach, userId: stranger.id }).expect(404);
    await agent.post('/staff/tickets', { ...outreach, userId: renter.id }).expect(201);
    expect(await ticketsOf({ bookingId: booking.id })).toMatchObject([
      { status: 'answered', assignee: AGENT, person: { id: renter.id }, trip: { id: booking.id } },
    ]);
  });
});

describe('stuck trips', () => {
  test('each unconfirmed handover opens one ticket, 24 hours after it was due', async () => {
    const trip = await acceptedTrip(api);
    const onTime = await acceptedTrip(api, { renter: trip.renter, owner: trip.owner });
    const tickets = ({ booking }) => ticketsOf({ bookingId: booking.id });
    await handOver(onTime, 'pickup');

    api.setClock(trip.booking.startsAt);
    await api.advanceHours(23.5);
    expect(await tickets(trip)).toEqual([]);

    api.setClock(Date.parse(trip.booking.startsAt) + 24 * 3_600_000);
    await Promise.all([1, 2, 3].map(() => api.app.get(Deadlines).settleDue()));
    const [pickup, ...others] = await tickets(trip);
    expect(pickup).toMatchObject({
      status: 'waiting',
      subject: `Unconfirmed pickup: ${trip.booking.title}`,
      person: { id: trip.owner.id },
    });
    expect([...others, ...(await tickets(onTime))]).toEqual([]);

    await agent.post(`/staff/tickets/${pickup.id}/close`).expect(204);
    await api.advanceHours(1);
    expect(await tickets(trip)).toHaveLength(1);

    await handOver(trip, 'pickup');
    await recordInspection(trip.renter, trip.booking, 'return', { confirm: true });
    api.setClock(trip.booking.dueAt);
    await api.advanceHours(24);
    expect(await tickets(trip)).toMatchObject([
      { subject: `Unconfirmed return: ${trip.booking.title}`, person: { id: trip.renter.id } },
      { id: pickup.id },
    ]);
  });
});

describe('reports', () => {
  test('a report shows its conversation, is closed once, and keeps the outcome from its sender', async () => {
    const { id: conversationId, renter, owner } = await startConversation(api);
    await owner.say('Pay me cash instead.');
    const report = { personId: owner.id, conversationId, reason: 'off_platform' };
    const path = `/staff/reports/${(await renter.post('/reports', report).expect(201)).body.id}`;
    expect(await allPages(agent, '/staff/reports')).toMatchObject([
      { person: { id: owner.id }, reporter: { id: renter.id } },
    ]);
    expect(await allPages(agent, `${path}/messages`)).toMatchObject([
      { text: 'Pay me cash instead.' },
    ]);

    const closings = [agent, lead].map((one) =>
      one.post(`${path}/close`, { reason: 'Warned him.' }),
    );
    expect(await statusesOf(closings)).toEqual([204, 409]);
    expect(await allPages(agent, '/staff/reports')).toEqual([]);
    expect(await allPages(agent, '/staff/reports', { subjectId: owner.id })).toMatchObject([
      { resolution: 'Warned him.' },
    ]);
    const [thanks, ...more] = await api.mailTo(renter.email);
    expect(thanks.text).not.toContain('Warned');
    expect(more).toEqual([]);
  });
});
