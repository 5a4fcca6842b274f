import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent } = useAgents(api);

let ticket;

async function createTicket(name) {
  const person = await api.signUp({ name });
  const { id } = (await person.post('/support/tickets', { text: 'Hello' }).expect(201)).body;
  return (await agent.get(`/staff/tickets/${id}`).expect(200)).body;
}

beforeAll(async () => {
  ticket = await createTicket('Ida Vance');
  await createTicket('Walt Okafor');
});

test.each([
  ['number', ({ number }) => `${number}`],
  ['number after a #', ({ number }) => ` #${number} `],
  ['number after the word', ({ number }) => `Ticket #${number}`],
  ['link', ({ id }) => `https://api.towfolk.test/backoffice/tickets/${id}?view=waiting`],
  ['person', () => 'vance'],
])('a ticket is found by its %s', async (_description, buildQuery) => {
  const { body } = await agent.get('/staff/tickets', { q: buildQuery(ticket) }).expect(200);
  expect(body.items.map(({ id }) => id)).toEqual([ticket.id]);
});
