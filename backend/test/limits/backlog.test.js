import { once } from 'node:events';
import { addDays, addHours } from '@towfolk/domain/dates';
import { eq, inArray, sql } from 'drizzle-orm';
import { Deadlines } from '../../src/clock/deadlines.js';
import { Sweep } from '../../src/clock/sweep.js';
import { bookings } from '../../src/database/schema/bookings.js';
import { messages } from '../../src/database/schema/chat.js';
import { charges } from '../../src/database/schema/payments.js';
import { Mailer } from '../../src/mail/mailer.js';
import { GatewayClient } from '../../src/payments/gatewayClient.js';
import { JobQueue } from '../../src/queue/jobQueue.js';
import { withLockHeld } from '../support/locks.js';
import { useTestApi } from '../support/testApi.js';
import { movesOf, noticesOf, requestedTrip } from '../support/trips.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());

const requestTrips = (tripCount) =>
  Promise.all(Array.from({ length: tripCount }, () => requestedTrip(api)));

function expireRequests(server = api) {
  api.setClock(addHours(api.clock.now(), 48));
  return server.app.get(Deadlines).settleDue(['bookings to expire']);
}

// Not through the API, whose reads apply a passed deadline themselves.
async function readStatuses(trips) {
  const ids = trips.map(({ booking }) => booking.id);
  const rows = await api.db.select().from(bookings).where(inArray(bookings.id, ids));
  return rows.map(({ status }) => status);
}

const setChargeStatus = ({ booking }, status) =>
  api.db.update(charges).set({ status }).where(eq(charges.bookingId, booking.id));

describe('requests that fall due together', () => {
  let trips;
  beforeAll(async () => {
    trips = await requestTrips(3);
    await expireRequests();
  });

  test('expire in one transaction', async () => {
    const { rowCount } = await api.database.pool.query(
      `select distinct xmin::text from booking_history where event = 'expire'`,
    );
    expect(rowCount).toBe(1);
  });

  test('each have their own hold voided', async () => {
    for (const { booking } of trips) {
      const [authorization, ...laterMoves] = await movesOf(api, booking);
      expect(laterMoves).toEqual([authorization.replace('authorize', 'void')]);
    }
  });

  test('each notify their own renter once', async () => {
    for (const { renter } of trips) {
      expect(await noticesOf(renter)).toEqual(['Your request expired']);
    }
  });
});

test('the sweep leaves a void to its job until the job has started', async () => {
  const [{ booking }] = await requestTrips(1);
  await api.waitForJobs();
  const fetchJobs = jest.spyOn(api.app.get(JobQueue).boss, 'fetch').mockResolvedValue([]);
  const findOutcome = jest.spyOn(api.app.get(GatewayClient), 'findOutcome');
  await expireRequests();
  await api.app.get(Deadlines).settleDue(['unsettled voids']);
  expect(findOutcome).not.toHaveBeenCalled();

  fetchJobs.mockRestore();
  expect((await movesOf(api, booking)).at(-1)).toMatch(/^void/);
});

test('two requests of one conversation expire with consecutive lines', async () => {
  const first = await requestedTrip(api);
  const { renter, owner, listing } = first;
  await requestedTrip(api, { renter, owner, listing, startDate: addDays(listing.today, 20) });

  await expireRequests();

  const lines = await api.db
    .select({ seq: messages.seq, text: messages.text })
    .from(messages)
    .where(eq(messages.conversationId, first.booking.conversationId))
    .orderBy(messages.seq);
  const text = expect.stringMatching(/expired/i);
  expect(lines.slice(2)).toEqual([
    { seq: 3, text },
    { seq: 4, text },
  ]);
  expect(api.logLines.filter(({ msg }) => msg.startsWith('A batch failed'))).toEqual([]);
});

test('a batch’s socket events reach another server, though they exceed one NOTIFY', async () => {
  const [{ renter }] = await requestTrips(10);
  const otherServer = await api.addServer();
  const socket = await renter.connect();
  const pushed = once(socket, 'notification:push');

  await expireRequests(otherServer);

  expect(await pushed).toMatchObject([{ title: 'Your request expired' }]);
  await api.stopServer(otherServer);
});

describe('the rest of a batch expires', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test('if one request is locked', async () => {
    const [locked, ...others] = await requestTrips(3);
    const lockStatement = `select from bookings where id = '${locked.booking.id}' for update`;
    await withLockHeld(api.settings.DATABASE_URL, lockStatement, expireRequests);
    expect(await readStatuses(others)).toEqual(['expired', 'expired']);
  });

  test('if one request has no hold to void', async () => {
    const [broken, ...others] = await requestTrips(3);
    await setChargeStatus(broken, 'released');
    await expireRequests();
    expect(await readStatuses([broken])).toEqual(['requested']);
    expect(await readStatuses(others)).toEqual(['expired', 'expired']);
  });
});

test('a due row is claimed by its primary key, not through the index of all due rows', async () => {
  const [{ booking }] = await requestTrips(1);
  const sweep = new Sweep('test', { table: bookings, dueAt: bookings.replyUncountedSince });
  const { rows } = await api.database.transaction(async (tx) => {
    // The statistics of a quiet period, in which no row is due.
    await tx.update(bookings).set({ replyUncountedSince: null });
    await tx.execute(sql`analyze bookings; set local enable_seqscan = off`);
    return tx.execute(sql`explain ${sweep.claim(tx, [[booking.id]], api.clock.now())}`);
  });
  expect(JSON.stringify(rows)).toContain('bookings_pkey');
});

test('a mail isn’t sent again if the first attempt to delete its job fails', async () => {
  await api.waitForJobs();
  const { boss } = api.app.get(JobQueue);
  jest.spyOn(boss, 'deleteJob').mockRejectedValueOnce(new Error('Connection terminated'));
  const mail = { to: 'once@towfolk.test', subject: 'Hello', paragraphs: ['Hello'] };
  await api.database.transaction((tx) => api.app.get(Mailer).send(tx, mail));
  expect(await api.mailTo(mail.to)).toHaveLength(1);
});

describe('with 20,000 mails waiting', () => {
  /** Runs `action(tx, queue)` in a transaction that is rolled back, so that no mail is sent. */
  async function withDeepQueue(action) {
    await api.waitForJobs();
    const queue = api.app.get(JobQueue);
    const transaction = api.database.transaction(async (tx) => {
      await queue.addAll(tx, 'send-mail', Array(20_000).fill({}));
      await action(tx, queue);
      tx.rollback();
    });
    await expect(transaction).rejects.toThrow('Rollback');
  }

  test('a fetch sorts none of them', async () => {
    const planLines = [];
    await withDeepQueue((tx, queue) => {
      const executeSql = async (text, values) => {
        const { rows } = await tx.client.query(`explain ${text}`, values);
        planLines.push(...rows.map((row) => row['QUERY PLAN']));
      };
      return queue.boss.fetch('send-mail', { db: { executeSql } });
    });
    expect(planLines.join('\n')).toMatch(/LockRows.*\n.*Index Scan/);
  });

  test('a new mail goes first', async () => {
    let fetchedJobs;
    await withDeepQueue(async (tx, queue) => {
      await queue.add(tx, 'send-mail', { subject: 'New request' });
      const executeSql = (text, values) => tx.client.query(text, values);
      // `now()` stands still in a transaction, so no job's `startAfter` has passed.
      fetchedJobs = await queue.boss.fetch('send-mail', {
        db: { executeSql },
        ignoreStartAfter: true,
      });
    });
    expect(fetchedJobs).toMatchObject([{ data: { subject: 'New request' } }]);
  });
});
