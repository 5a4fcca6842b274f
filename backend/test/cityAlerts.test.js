import { MAX_CITY_ALERTS } from '@towfolk/domain/cityAlerts';
import { eq, inArray } from 'drizzle-orm';
import { ALERT_BATCH_SIZE } from '../src/cityAlerts/cityAlertNotices.js';
import { users } from '../src/database/schema/accounts.js';
import { cityAlerts } from '../src/database/schema/cityAlerts.js';
import { notifications } from '../src/database/schema/notifications.js';
import { blocks } from '../src/database/schema/safety.js';
import { readCities } from '../src/places/placeTables.js';
import { draftListing, publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const BOISE = { lat: 43.6135, lng: -116.2035 };
// 18 miles from Boise.
const NAMPA = { lat: 43.5407, lng: -116.5635 };
// 58 miles from Boise, but inside the square that encloses the 50-mile circle.
const WEISER = { lat: 44.251, lng: -116.9693 };

let host;
let renter;
beforeEach(async () => {
  [host, renter] = await Promise.all([api.signUp(), api.signUp({ idStatus: 'none' })]);
  await addAlert(renter).expect(204);
});

const addAlert = (user, city = 'Boise, ID') => user.post('/city-alerts', { city });
const listAlerts = async (user) => (await user.get('/city-alerts').expect(200)).body.items;

async function listNotices(user) {
  await api.waitForJobs();
  const { items } = (await user.get('/notifications').expect(200)).body;
  return items.filter(({ kind }) => kind === 'city_alert');
}

test('a listing near the city notifies in the app and by mail', async () => {
  const { id } = await publishListing(host, NAMPA);
  const title = 'A trailer is listed near Boise, ID';
  expect(await listNotices(renter)).toMatchObject([{ title, link: `/trailers/${id}` }]);
  expect(await api.mailTo(renter.email)).toMatchObject([{ subject: title }]);
});

test('an alert notifies once and ends, even if two listings are published at once', async () => {
  await Promise.all([publishListing(host, BOISE), publishListing(host, NAMPA)]);
  expect(await listNotices(renter)).toHaveLength(1);
  expect(await listAlerts(renter)).toEqual([]);
});

test('moving a published listing to the city notifies', async () => {
  const { id } = await publishListing(host);
  await host.patch(`/listings/${id}`, BOISE).expect(200);
  expect(await listNotices(renter)).toHaveLength(1);
});

test.each([
  ['a draft', () => draftListing(host, BOISE)],
  ['a listing outside the radius', () => publishListing(host, WEISER)],
])('%s leaves the alert waiting', async (_, createListing) => {
  await createListing();
  expect(await listNotices(renter)).toEqual([]);
  expect(await listAlerts(renter)).toHaveLength(1);
});

test('a host’s own listing leaves their alert waiting', async () => {
  await addAlert(host).expect(204);
  await publishListing(host, BOISE);
  expect(await listNotices(host)).toEqual([]);
});

test('a blocked host’s listing leaves the alert waiting', async () => {
  const block = { blockerId: renter.id, blockedId: host.id, createdAt: api.clock.now() };
  await api.db.insert(blocks).values(block);
  await publishListing(host, BOISE);
  expect(await listNotices(renter)).toEqual([]);
});

test('a cancelled alert doesn’t notify', async () => {
  const [{ id }] = await listAlerts(renter);
  await renter.delete(`/city-alerts/${id}`).expect(204);
  await publishListing(host, BOISE);
  expect(await listNotices(renter)).toEqual([]);
});

test('another user can’t cancel an alert', async () => {
  const [{ id }] = await listAlerts(renter);
  await host.delete(`/city-alerts/${id}`);
  expect(await listAlerts(renter)).toHaveLength(1);
});

test('the same city in another spelling adds no alert', async () => {
  await addAlert(renter, ' boise id ').expect(204);
  expect(await listAlerts(renter)).toMatchObject([{ city: 'Boise, ID' }]);
});

test('an unknown city is refused', async () => {
  const { body } = await addAlert(renter, 'Atlantis').expect(400);
  expect(body.fields).toHaveProperty('city');
});

test('an alert over the limit is refused', async () => {
  const labels = readCities()
    .slice(0, MAX_CITY_ALERTS)
    .map(({ city, state }) => `${city}, ${state}`);
  const replies = await Promise.all(labels.map((label) => addAlert(renter, label)));
  expect(replies.filter(({ status }) => status !== 204)).toMatchObject([
    { status: 409, body: { code: 'too_many_alerts' } },
  ]);
});

test('more alerts than one batch all notify', async () => {
  const [template] = await api.db.select().from(users).where(eq(users.id, renter.id));
  const { createdAt } = template;
  const userRows = Array.from({ length: ALERT_BATCH_SIZE + 1 }, (_, index) => ({
    ...template,
    id: undefined,
    googleSub: `batch-${index}`,
    email: '',
  }));
  const userIds = (await api.db.insert(users).values(userRows).returning()).map(({ id }) => id);
  await api.db
    .insert(cityAlerts)
    .values(userIds.map((userId) => ({ userId, city: 'Boise, ID', ...BOISE, createdAt })));

  await publishListing(host, BOISE);
  await api.waitForJobs();

  const noticeCount = await api.db.$count(notifications, inArray(notifications.userId, userIds));
  expect(noticeCount).toBe(userIds.length);
});

test('deleting the account erases its alerts', async () => {
  await renter.delete('/me').expect(204);
  expect(await api.db.$count(cityAlerts, eq(cityAlerts.userId, renter.id))).toBe(0);
});

describe('the leads’ count of waiting users', () => {
  const listCounts = async (query) =>
    (await lead.get('/staff/city-alerts', { limit: 50, ...query }).expect(200)).body;
  const findCount = async (city) =>
    (await listCounts()).items.find((item) => item.city === city)?.userCount;

  test('counts each user once', async () => {
    await Promise.all([renter, renter, host].map((user) => addAlert(user, 'Fargo, ND')));
    expect(await findCount('Fargo, ND')).toBe(2);
  });

  test('falls when a user cancels', async () => {
    await addAlert(host);
    const initialCount = await findCount('Boise, ID');
    await renter.delete(`/city-alerts/${(await listAlerts(renter))[0].id}`).expect(204);
    expect(await findCount('Boise, ID')).toBe(initialCount - 1);
  });

  test('omits a city whose alerts were sent', async () => {
    await publishListing(host, BOISE);
    await api.waitForJobs();
    expect(await findCount('Boise, ID')).toBeUndefined();
  });

  test('pages from the highest count down', async () => {
    await Promise.all([renter, host].map((user) => addAlert(user, 'Minot, ND')));
    const firstPage = await listCounts({ limit: 1 });
    const { items } = await listCounts({ cursor: firstPage.nextCursor });
    const expected = (await listCounts()).items.sort((a, b) => b.userCount - a.userCount);
    expect([...firstPage.items, ...items]).toEqual(expected);
  });

  test('is refused to an agent who isn’t a lead', async () => {
    await agent.get('/staff/city-alerts').expect(403);
  });
});
