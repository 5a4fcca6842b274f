import { Dependencies, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { CLOCK, LOG, SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { Sweep } from './sweep.js';

const BATCH_SIZE = 50;
// A batch holds many locks, so it gives up before PostgreSQL's deadlock_timeout (1 s) could abort a
// request that waits for one of them.
const SET_BATCH_LOCK_TIMEOUT = sql`set local lock_timeout = '500ms'`;

const splitIntoBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** The work that falls due with time. */
@Injectable()
@Dependencies(Database, CLOCK, LOG, SETTINGS)
export class Deadlines {
  #entries = new Map();

  constructor(database, clock, log, settings) {
    Object.assign(this, { database, clock, log });
    // All sweeps together leave most of the pool to requests and jobs.
    this.concurrency = Math.ceil(settings.DATABASE_POOL_SIZE / 3);
    this.limitTransactions = pLimit(this.concurrency);
  }

  /**
   * Call from a constructor. A row of `table` is due when it matches `where` and its indexed
   * `dueAt` column is at or before `getCutoff(now)` (default: `now`). `key` lists the primary key's
   * columns (default: `id`). `getCondition(now)` adds a condition that depends on the time.
   * Give one of three handlers:
   * - `settle(tx, row, now)` runs in the row's own transaction. `row` isn't locked, so the handler
   *   locks it and checks again.
   * - `settleBatch(tx, rows, now)` is the same for up to BATCH_SIZE rows in one transaction. If it
   *   fails, each row is retried in a batch of its own.
   * - `settleWithoutTransaction(row, now)` is for work that waits on an outside service. Two servers
   *   may run it for the same row at once.
   */
  register(name, { settle, settleBatch, settleWithoutTransaction, ...definition }) {
    if (this.#entries.has(name)) throw new Error(`The sweep "${name}" is registered twice`);
    if ([settle, settleBatch, settleWithoutTransaction].filter(Boolean).length !== 1) {
      throw new Error(
        `The sweep "${name}" needs one of settle, settleBatch and settleWithoutTransaction`,
      );
    }
    this.#entries.set(name, {
      sweep: new Sweep(name, definition),
      batchSize: settleBatch ? BATCH_SIZE : 1,
      settleBatch: settleBatch ?? ((tx, [row], now) => settle(tx, row, now)),
      settleWithoutTransaction,
    });
  }

  get sweepNames() {
    return [...this.#entries.keys()];
  }

  /** Runs the sweeps one after another. Once `signal` aborts, only rows in progress finish. */
  async settleDue(sweepNames = this.sweepNames, signal) {
    for (const name of sweepNames) {
      await this.#logFailure({ sweep: name }, () => this.#runSweep(name, signal));
    }
  }

  measureOverdueMs(name) {
    return this.#entries.get(name).sweep.measureOverdueMs(this.database.db, this.clock.now());
  }

  async #runSweep(name, signal) {
    const entry = this.#entries.get(name);
    const now = this.clock.now();
    // Its own limit keeps a sweep's backlog out of the queue for transactions, which all share.
    const limitBatches = pLimit(this.concurrency);
    const runBatch = (keys) =>
      limitBatches(() => !signal?.aborted && this.#settleKeys(entry, keys, now));
    const runRow = (key) => this.#logFailure({ sweep: name, key }, () => runBatch([key]));
    const runBatchOrRows = async (keys) => {
      if (keys.length === 1) return runRow(keys[0]);
      return runBatch(keys).catch((err) => {
        this.log.warn({ sweep: name, err }, 'A batch failed; its rows are retried one by one');
        return Promise.all(keys.map(runRow));
      });
    };
    for await (const keys of entry.sweep.readPages(this.database.db, now)) {
      await Promise.all(splitIntoBatches(keys, entry.batchSize).map(runBatchOrRows));
      if (signal?.aborted) return;
    }
  }

  async #settleKeys({ sweep, settleBatch, settleWithoutTransaction }, keys, now) {
    if (settleWithoutTransaction) {
      const row = await sweep.findDue(this.database.db, keys[0], now);
      if (row) await settleWithoutTransaction(row, now);
      return;
    }
    await this.limitTransactions(() =>
      this.database.transaction(async (tx) => {
        const rows = await sweep.claim(tx, keys, now);
        if (rows.length > 1) await tx.execute(SET_BATCH_LOCK_TIMEOUT);
        if (rows.length > 0) await settleBatch(tx, rows, now);
      }),
    );
  }

  async #logFailure(context, work) {
    try {
      await work();
    } catch (err) {
      this.log.error({ ...context, err }, 'A deadline was not settled; the next sweep retries it');
    }
  }
}
