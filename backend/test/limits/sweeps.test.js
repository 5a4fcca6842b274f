import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { Deadlines } from '../../src/clock/deadlines.js';
import { createLog } from '../../src/config/log.js';
import { primaryId } from '../../src/database/columns.js';
import { SweepTimer } from '../../src/timers/sweepTimer.js';
import { useTestApi } from '../support/testApi.js';
import { waitUntil } from '../support/waitUntil.js';

const MORE_THAN_A_PAGE = 250;

const tasks = pgTable('tasks', {
  id: primaryId(),
  sweepName: text(),
  dueAt: timestamp({ withTimezone: true }),
});

const api = useTestApi();

// The default due time has microseconds, which a cursor must not round.
beforeAll(() =>
  api.db.execute(sql`create table tasks (id uuid primary key default gen_random_uuid(),
    sweep_name text, due_at timestamptz default '2027-01-05 17:00:00.000123Z')`),
);

const createDeadlines = () =>
  new Deadlines(api.database, api.clock, createLog('silent'), api.settings);
const deleteTask = (tx, { id }) => tx.delete(tasks).where(eq(tasks.id, id));
const countTasks = (sweepName) => api.db.$count(tasks, eq(tasks.sweepName, sweepName));

/** Inserts due rows, and returns the name of the sweep that they belong to. */
async function insertTasks(rowCount) {
  const sweepName = randomUUID();
  await api.db.insert(tasks).values(Array.from({ length: rowCount }, () => ({ sweepName })));
  return sweepName;
}

function registerSweep(deadlines, sweepName, handlers) {
  const where = eq(tasks.sweepName, sweepName);
  deadlines.register(sweepName, { table: tasks, dueAt: tasks.dueAt, where, ...handlers });
  return deadlines;
}

/** A `settle` handler that deletes its row once `unblock` is called. */
function createBlockedHandler() {
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  const settle = jest.fn((tx, row) => opened.then(() => deleteTask(tx, row)));
  return { settle, unblock: () => gate.emit('open') };
}

const waitForCallCount = (handler, callCount) =>
  waitUntil(`${callCount} rows are being settled`, () => handler.mock.calls.length === callCount);

test('rows that fail hold up no later row, and are tried once a run', async () => {
  const settle = jest.fn().mockRejectedValue(new Error('A bad row'));
  const sweepName = await insertTasks(MORE_THAN_A_PAGE);
  await registerSweep(createDeadlines(), sweepName, { settle }).settleDue();
  expect(settle).toHaveBeenCalledTimes(MORE_THAN_A_PAGE);
});

test('a second server takes the rows that the first isn’t settling', async () => {
  const sweepName = await insertTasks(10);
  const { settle, unblock } = createBlockedHandler();
  const first = registerSweep(createDeadlines(), sweepName, { settle });
  const firstRun = first.settleDue();
  await waitForCallCount(settle, first.concurrency);

  await registerSweep(createDeadlines(), sweepName, { settle: deleteTask }).settleDue();
  unblock();
  await firstRun;

  expect(settle).toHaveBeenCalledTimes(first.concurrency);
  expect(await countTasks(sweepName)).toBe(0);
});

test('a sweep that waits on an outside service delays no other', async () => {
  const deadlines = createDeadlines();
  const settleWithoutTransaction = () => new Promise(() => {});
  registerSweep(deadlines, await insertTasks(10), { settleWithoutTransaction });
  const otherName = await insertTasks(1);
  registerSweep(deadlines, otherName, { settle: deleteTask });

  new SweepTimer(deadlines).startIdleSweeps();

  const isSettled = async () => (await countTasks(otherName)) === 0;
  await expect(waitUntil('the other sweep is done', isSettled)).resolves.toBe(true);
});

test('a shutdown finishes only the rows in progress', async () => {
  const sweepName = await insertTasks(MORE_THAN_A_PAGE);
  const { settle, unblock } = createBlockedHandler();
  const deadlines = registerSweep(createDeadlines(), sweepName, { settle });
  const sweepTimer = new SweepTimer(deadlines);
  sweepTimer.startIdleSweeps();
  await waitForCallCount(settle, deadlines.concurrency);

  sweepTimer.onModuleDestroy();
  unblock();
  await sweepTimer.beforeApplicationShutdown();

  expect(await countTasks(sweepName)).toBe(MORE_THAN_A_PAGE - deadlines.concurrency);
});

test('a sweep can’t be registered twice', () => {
  const deadlines = registerSweep(createDeadlines(), 'tasks', { settle: deleteTask });
  expect(() => registerSweep(deadlines, 'tasks', { settle: deleteTask })).toThrow('twice');
});

test('a sweep can’t be registered without a handler', () => {
  expect(() => registerSweep(createDeadlines(), 'tasks', {})).toThrow('needs one of settle');
});
