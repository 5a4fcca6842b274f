import { sql } from 'drizzle-orm';
import { encodeCursor } from '../src/database/paging.js';
import { emptySearches } from '../src/database/schema/emptySearches.js';
import { AUSTIN, publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const { lead } = useAgents(api);
afterEach(() => api.db.delete(emptySearches));

const DENVER = { lat: 39.7392, lng: -104.9903 };
const CURSOR = encodeCursor([0, '00000000-0000-4000-8000-000000000000']);

const sendSearch = (query, client = api.guest) => client.get('/listings', query).expect(200);
const listRows = () => api.db.select().from(emptySearches);

test('empty searches from several points of a city share one row for the week', async () => {
  await sendSearch(DENVER);
  await sendSearch({ ...DENVER, lat: 39.741 });
  await sendSearch({ ...DENVER, type: 'dump' });
  expect(await listRows()).toEqual([
    { weekStart: '2027-01-04', city: 'Denver, CO', searchCount: 3 },
  ]);
});

test('a lead reads the count by city', async () => {
  await sendSearch(DENVER);
  const { body } = await lead.get('/staff/figures/cities', { lastDay: '2027-01-05' }).expect(200);
  expect(body.items).toMatchObject([{ city: 'Denver, CO', emptySearchCount: 1 }]);
});

test('the website’s search form counts a city without the type, but not one that has it', async () => {
  await publishListing(await api.signUp());
  for (const type of ['', 'utility', 'dump'])
    await api.guest.get('/find', { q: 'Austin, TX', type });
  expect(await listRows()).toMatchObject([{ city: 'Austin, TX', searchCount: 1 }]);
});

test.each([
  ['a search with results', AUSTIN],
  ['a later page', { ...DENVER, cursor: CURSOR }],
  ['a preview', { ...DENVER, isPreview: true }],
  ['a search outside the US', { lat: 48.85, lng: 2.35 }],
])('%s is not counted', async (_description, query) => {
  await publishListing(await api.signUp());
  await sendSearch(query);
  expect(await listRows()).toEqual([]);
});

test('concurrent searches are all stored by the time they are answered', async () => {
  await Promise.all(Array.from({ length: 20 }, () => sendSearch(DENVER)));
  expect(await listRows()).toMatchObject([{ searchCount: 20 }]);
});

test('a search is answered if its count can’t be stored, and the next one stores both', async () => {
  await api.db.execute(sql`alter table empty_searches rename to unavailable`);
  await sendSearch(DENVER);
  await api.db.execute(sql`alter table unavailable rename to empty_searches`);
  await sendSearch(DENVER);
  expect(await listRows()).toMatchObject([{ searchCount: 2 }]);
});
