import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { formatSiteFeed } from '../../dev/standIns/calendarSites.js';
import { calendarImports } from '../src/database/schema/calendars.js';
import { blockedDates } from '../src/database/schema/listings.js';
import { getFeedUrl, importCalendar, serveCalendar } from './support/calendars.js';
import { AUSTIN } from './support/listings.js';
import { pathOf, useTestApi } from './support/testApi.js';
import { acceptedTrip, noticesOf, requestBody, requestedTrip, setScene } from './support/trips.js';

const api = useTestApi();

const STAY = { startDate: '2027-03-10', endDate: '2027-03-13' };
const STAY_DAYS = ['2027-03-10', '2027-03-11', '2027-03-12'];
const DAY = '2027-03-11';
const FEED_WITH_DAY = formatSiteFeed([[DAY, '2027-03-12']]);
const EMPTY_FEED = formatSiteFeed([]);

const runNextSync = () => api.advanceHours(0.25);
const readSchedule = async ({ owner, listing }) =>
  (await owner.get(`/listings/${listing.id}/schedule`).expect(200)).body;
const readBlocked = async (scene) => (await readSchedule(scene)).blocked;
const changeDays = ({ owner, listing }, changes) =>
  owner.post(`/listings/${listing.id}/blocked-dates`, changes).expect(200);
const addImport = ({ owner, listing }, body) =>
  owner.post(`/listings/${listing.id}/calendar-imports`, body);
const readFeed = async (scene) =>
  (await api.guest.get(pathOf(await getFeedUrl(scene))).expect(200)).text;
const cancelTrip = ({ renter, booking }) =>
  renter.post(`/bookings/${booking.id}/cancel`).expect(200);

async function listCalendarTasks({ owner }) {
  const { items } = (await owner.get('/host/attention').expect(200)).body;
  return items.map(({ kind }) => kind).filter((kind) => kind.startsWith('calendar'));
}

async function updateSite({ url }, text) {
  api.calendarSites.serveText(url, text);
  await runNextSync();
}

async function createImportedScene() {
  const scene = await setScene(api);
  return { ...scene, calendar: await importCalendar(api, scene, FEED_WITH_DAY) };
}

describe('a listing’s feed', () => {
  test('has trips and blocks as all-day events, without imported days', async () => {
    const trip = await acceptedTrip(api, STAY);
    await changeDays(trip, { block: ['2027-03-13', '2027-03-14'] });
    await importCalendar(api, trip, formatSiteFeed([['2027-04-01', '2027-04-03']]));
    expect((await readFeed(trip)).match(/(?<=VALUE=DATE:)\d+/g)).toEqual([
      '20270310',
      '20270313',
      '20270313',
      '20270315',
    ]);
  });

  test('has no personal details', async () => {
    const trip = await acceptedTrip(api, STAY);
    await changeDays(trip, { block: ['2027-03-20'], note: 'Surgery' });
    expect(await readFeed(trip)).not.toMatch(
      new RegExp(`Sam|Olivia|Congress|Surgery|${trip.booking.id}`),
    );
  });

  test('stops working at its old link after a reset', async () => {
    const scene = await setScene(api);
    const oldUrl = await getFeedUrl(scene);
    const { body } = await scene.owner
      .post(`/listings/${scene.listing.id}/calendar-feed/reset`)
      .expect(200);
    await api.guest.get(pathOf(oldUrl)).expect(404);
    await api.guest.get(pathOf(body.url)).expect(200);
  });

  test('keeps its key out of the log', async () => {
    const scene = await setScene(api);
    await readFeed(scene);
    expect(JSON.stringify(api.logLines)).not.toContain((await getFeedUrl(scene)).split('key=')[1]);
  });
});

describe('an imported day', () => {
  test('can’t be booked until it leaves the feed', async () => {
    const { renter, listing, calendar } = await createImportedScene();
    await renter.post('/bookings', requestBody(listing, STAY)).expect(409);
    await updateSite(calendar, EMPTY_FEED);
    await renter.post('/bookings', requestBody(listing, STAY)).expect(201);
  });

  test('hides the listing from a search for it', async () => {
    const { listing } = await createImportedScene();
    const { body } = await api.guest
      .get('/listings', { ...AUSTIN, ...STAY, limit: 50 })
      .expect(200);
    expect(body.items.map(({ id }) => id)).not.toContain(listing.id);
  });

  test('keeps an open request from being accepted', async () => {
    const trip = await requestedTrip(api, STAY);
    await importCalendar(api, trip, FEED_WITH_DAY);
    await trip.owner.post(`/bookings/${trip.booking.id}/accept`).expect(409);
  });

  test('shows the owner its source', async () => {
    expect(await readSchedule(await createImportedScene())).toMatchObject({
      blocked: { [DAY]: 'import' },
      imports: [{ name: 'HaulShare', site: 'site.test', days: [DAY], failure: null }],
    });
  });

  test('leaves a manual block of that day when it leaves the feed', async () => {
    const scene = await createImportedScene();
    await changeDays(scene, { block: [DAY] });
    await updateSite(scene.calendar, EMPTY_FEED);
    expect(await readBlocked(scene)).toEqual({ [DAY]: 'owner' });
  });

  test('stays when a manual block of that day is freed', async () => {
    const scene = await createImportedScene();
    await changeDays(scene, { block: [DAY] });
    await changeDays(scene, { free: [DAY] });
    expect(await readBlocked(scene)).toEqual({ [DAY]: 'import' });
  });

  test('stays until the last calendar that has it is removed', async () => {
    const scene = await createImportedScene();
    const secondCalendar = await importCalendar(api, scene, FEED_WITH_DAY);
    await scene.owner.delete(scene.calendar.path).expect(204);
    expect(await readBlocked(scene)).toEqual({ [DAY]: 'import' });
    await scene.owner.delete(secondCalendar.path).expect(204);
    expect(await readBlocked(scene)).toEqual({});
  });
});

describe('an imported day of a booked trip', () => {
  async function createClash() {
    const trip = await acceptedTrip(api, STAY);
    await importCalendar(api, trip, FEED_WITH_DAY);
    return trip;
  }

  test('doesn’t displace the trip', async () => {
    expect(await readSchedule(await createClash())).toMatchObject({
      blocked: { [DAY]: 'booking' },
      imports: [{ clashDays: [DAY] }],
    });
  });

  test('notifies the owner once', async () => {
    const { owner } = await createClash();
    await runNextSync();
    expect(
      (await noticesOf(owner)).filter((title) => title === 'Possible double booking'),
    ).toHaveLength(1);
  });

  test('needs the owner until the trip is cancelled', async () => {
    const trip = await createClash();
    expect(await listCalendarTasks(trip)).toEqual(['calendar_clash']);
    await cancelTrip(trip);
    expect(await listCalendarTasks(trip)).toEqual([]);
  });

  test('is blocked as soon as the trip is cancelled', async () => {
    const trip = await createClash();
    await cancelTrip(trip);
    expect(await readBlocked(trip)).toEqual({ [DAY]: 'import' });
  });
});

const retitleFeed = (feed, title) =>
  feed.replaceAll('UID:towfolk', 'UID:site').replace(/SUMMARY:.*/g, `SUMMARY:${title}`);

describe('another site’s event of exactly an exported trip’s days', () => {
  async function createLookalike() {
    const trip = await acceptedTrip(api, STAY);
    const text = retitleFeed(await readFeed(trip), 'Dale Gribble');
    return { ...trip, calendar: await importCalendar(api, trip, text) };
  }

  test('is a clash', async () => {
    expect((await createLookalike()).calendar.clashDays).toEqual(STAY_DAYS);
  });

  test('no longer needs the owner once they dismiss it', async () => {
    const trip = await createLookalike();
    await trip.owner.post(`${trip.calendar.path}/dismiss-clash`, { days: STAY_DAYS }).expect(200);
    await runNextSync();
    expect(await listCalendarTasks(trip)).toEqual([]);
  });

  test('is a clash if it is a trip of another Towfolk listing', async () => {
    const trip = await acceptedTrip(api, STAY);
    const text = (await readFeed(trip)).replaceAll(trip.listing.id, randomUUID());
    expect((await importCalendar(api, trip, text)).clashDays).toEqual(STAY_DAYS);
  });
});

describe.each([
  ['with its UIDs', (feed) => feed],
  ['with its titles', (feed) => feed.replaceAll('UID:towfolk', 'UID:site')],
  ['by Airbnb', (feed) => retitleFeed(feed, 'Airbnb (Not available)')],
])('the listing’s own feed, republished %s', (_name, republish) => {
  async function createLoop() {
    const trip = await acceptedTrip(api, STAY);
    return { ...trip, calendar: await importCalendar(api, trip, republish(await readFeed(trip))) };
  }

  test('is no clash', async () => {
    expect((await createLoop()).calendar.clashDays).toEqual([]);
  });

  test('lets a cancelled trip’s days come free', async () => {
    const trip = await createLoop();
    await cancelTrip(trip);
    await updateSite(trip.calendar, republish(await readFeed(trip)));
    expect(await readBlocked(trip)).toEqual({});
  });
});

describe('a failing calendar', () => {
  async function createFailingScene() {
    const scene = await createImportedScene();
    await updateSite(scene.calendar, '<html>Sign in</html>');
    return scene;
  }

  test('keeps its blocks and says why it fails', async () => {
    const scene = await createFailingScene();
    expect(await readSchedule(scene)).toMatchObject({
      blocked: { [DAY]: 'import' },
      imports: [
        {
          syncedAt: scene.calendar.syncedAt,
          failure: { message: expect.stringContaining('sign-in page') },
        },
      ],
    });
  });

  test('needs the owner until a sync succeeds', async () => {
    const scene = await createFailingScene();
    expect(await listCalendarTasks(scene)).toEqual(['calendar_failed']);
    api.calendarSites.serveText(scene.calendar.url, EMPTY_FEED);
    await scene.owner.post(`${scene.calendar.path}/sync`).expect(200);
    expect(await listCalendarTasks(scene)).toEqual([]);
  });

  test('notifies the owner once, after an hour', async () => {
    const { owner } = await createFailingScene();
    const countNotices = async () =>
      (await noticesOf(owner)).filter((title) => title.includes('HaulShare')).length;
    expect(await countNotices()).toBe(0);
    await api.advanceHours(1);
    await runNextSync();
    expect(await countNotices()).toBe(1);
  });

  test('turns an instant booking into a request', async () => {
    const { owner, renter, listing } = await createFailingScene();
    await owner.patch(`/listings/${listing.id}`, { instantBook: true }).expect(200);
    const stay = { startDate: '2027-04-01', endDate: '2027-04-03' };
    const { body } = await renter.get(`/listings/${listing.id}/quote`, stay).expect(200);
    expect(body).toMatchObject({ isInstant: false, instantObstacle: { code: 'calendar_failing' } });
  });
});

describe('adding a calendar', () => {
  test('is refused with the cause if its first sync fails', async () => {
    const scene = await setScene(api);
    const url = serveCalendar(api);
    api.calendarSites.serveFailure(url, 'private_address');
    const { body } = await addImport(scene, { url }).expect(400);
    expect(body.fields.url).toContain('private network address');
  });

  test('is refused if a recurrence rule never ends, and later calendars still parse', async () => {
    const scene = await setScene(api);
    const text = FEED_WITH_DAY.replace(
      'END:VEVENT',
      'RRULE:FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30\r\nEND:VEVENT',
    );
    const { body } = await addImport(scene, { url: serveCalendar(api, text) }).expect(400);
    expect(body.code).toBe('calendar_too_complex');
    expect((await importCalendar(api, scene, FEED_WITH_DAY)).days).toEqual([DAY]);
  });

  test('can be repeated with the same id', async () => {
    const scene = await setScene(api);
    const body = { id: randomUUID(), url: serveCalendar(api) };
    await Promise.all([addImport(scene, body).expect(201), addImport(scene, body).expect(201)]);
    expect((await readSchedule(scene)).imports).toHaveLength(1);
  });

  test('stops at five, also for concurrent requests', async () => {
    const scene = await setScene(api);
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => addImport(scene, { url: serveCalendar(api) })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 409]);
  });
});

describe('a note on blocked days', () => {
  test('survives a repeated block, and goes with a freed day', async () => {
    const scene = await setScene(api);
    await changeDays(scene, { block: STAY_DAYS.slice(0, 2), note: 'Deer camp' });
    const { body } = await changeDays(scene, { block: [DAY, DAY], free: [STAY_DAYS[0]] });
    expect(body.notes).toEqual({ [DAY]: 'Deer camp' });
  });

  test('isn’t in the public calendar', async () => {
    const scene = await setScene(api);
    await changeDays(scene, { block: [DAY], note: 'Deer camp' });
    const { text } = await api.guest.get(`/listings/${scene.listing.id}/calendar`).expect(200);
    expect(text).not.toContain('Deer camp');
  });
});

test('deleting a listing erases its feed, imports and notes', async () => {
  const scene = await createImportedScene();
  await changeDays(scene, { block: ['2027-03-20'], note: 'Deer camp' });
  const feedUrl = await getFeedUrl(scene);
  await scene.owner.delete(`/listings/${scene.listing.id}`).expect(204);
  await api.guest.get(pathOf(feedUrl)).expect(404);
  for (const table of [calendarImports, blockedDates]) {
    expect(await api.db.$count(table, eq(table.listingId, scene.listing.id))).toBe(0);
  }
});
