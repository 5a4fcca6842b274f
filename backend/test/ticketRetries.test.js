import { randomUUID } from 'node:crypto';
import { allPages } from './support/chat.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent } = useAgents(api);

const readStatus = async (id) => (await agent.get(`/staff/tickets/${id}`)).body.status;

async function readTexts(id) {
  const messages = await allPages(agent, `/staff/tickets/${id}/messages`);
  return messages
    .filter(({ kind }) => kind !== 'event')
    .map(({ text }) => text)
    .reverse();
}

/** Opens a ticket. `resend` posts another body under the same id. */
async function openTicket(request = { text: 'Where is my refund?' }) {
  const person = await api.signUp();
  const id = randomUUID();
  const resend = (body) => person.post('/support/tickets', { id, ...body }).expect(201);
  await resend(request);
  return { id, resend };
}

test.each([
  ['the same text', ['Where is my refund?'], []],
  ['an addition', ['Where is my refund? It was $207.'], ['It was $207.']],
  ['an addition in front', ['Hello.\nWhere is my refund?'], ['Hello.']],
  ['a rewording', ['Where is my payout?', 'Where is my payout?'], ['Where is my payout?']],
  [
    'two additions',
    ['Where is my refund? A week.', 'Where is my refund? A week. Thanks.'],
    ['A week.', 'Thanks.'],
  ],
])('a ticket resent with %s holds all the text once', async (_name, retries, additions) => {
  const { id, resend } = await openTicket();
  for (const text of retries) await resend({ text });
  expect(await readTexts(id)).toEqual(['Where is my refund?', ...additions]);
});

test('a transcript resent with another exchange holds each turn once', async () => {
  const createExchange = (text) => [
    { from: 'person', text },
    { from: 'assistant', text: 'No answer.' },
  ];
  const { id, resend } = await openTicket({ transcript: createExchange('First?') });
  await resend({ transcript: [...createExchange('First?'), ...createExchange('Second?')] });
  expect(await readTexts(id)).toEqual(['First?', 'No answer.', 'Second?', 'No answer.']);
});

test('an addition puts an answered ticket back in the queue', async () => {
  const { id, resend } = await openTicket();
  await agent.post(`/staff/tickets/${id}/answer`, { text: 'Checking.' }).expect(204);
  await resend({ text: 'Where is my refund? It was $207.' });
  expect(await readStatus(id)).toBe('waiting');
});

test('an agent’s retries open one ticket, with all the text once', async () => {
  const { id: userId } = await api.signUp();
  const outreach = { id: randomUUID(), userId, subject: 'Your trip' };
  const send = (text) => agent.post('/staff/tickets', { ...outreach, text }).expect(201);
  await Promise.all([send('Is it back?'), send('Is it back?')]);
  await send('Is it back? Tell us today.');
  expect(await allPages(agent, '/staff/tickets', { userId })).toHaveLength(1);
  expect(await readTexts(outreach.id)).toEqual(['Is it back?', 'Tell us today.']);
});

test('an answer resent with an addition delivers the addition', async () => {
  const { id } = await openTicket();
  const replyId = randomUUID();
  for (const text of ['Sent.', 'Sent. Allow five days.']) {
    await agent.post(`/staff/tickets/${id}/answer`, { id: replyId, text }).expect(204);
  }
  expect(await readTexts(id)).toEqual(['Where is my refund?', 'Sent.', 'Allow five days.']);
});

test('closing a ticket sends the reply that comes with it', async () => {
  const { id } = await openTicket();
  const closing = { seenSeq: 1, reply: { text: 'Sent.' } };
  await agent.post(`/staff/tickets/${id}/close`, closing).expect(204);
  expect(await readTexts(id)).toEqual(['Where is my refund?', 'Sent.']);
  expect(await readStatus(id)).toBe('closed');
});
