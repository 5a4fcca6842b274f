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

describe('with one email address inside another', () => {
  beforeAll(async () => {
    await api.signUp({ name: 'Ann Lee', email: 'Ann@mail.test' });
    await api.signUp({ name: 'Joann Roy', email: 'joann@mail.test' });
  });

  async function findNames(q) {
    const { body } = await agent.get('/staff/people', { q }).expect(200);
    return body.items.map(({ name }) => name).sort();
  }

  test.each(['ann@mail.test', ' <ANN@mail.test>. '])('"%s" finds only its account', async (q) => {
    expect(await findNames(q)).toEqual(['Ann Lee']);
  });

  test('part of an address finds both', async () => {
    expect(await findNames('ann@mail')).toEqual(['Ann Lee', 'Joann Roy']);
  });
});
