import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { CLOCK, LOG, SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { Sweep } from './sweep.js';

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
   * Give one of two handlers:
   * - `settle(tx, row, now)` runs in the row's own transaction. `row` isn't locked, so the handler
   *   locks it and checks again.
   * - `settleWithoutTransaction(row, now)` is for work that waits on an outside service. Two servers
   *   may run it for the same row at once.
   */
  register(name, { settle, settleWithoutTransaction, ...definition }) {
    if (this.#entries.has(name)) throw new Error(`The sweep "${name}" is registered twice`);
    if (Boolean(settle) === Boolean(settleWithoutTransaction)) {
      throw new Error(`The sweep "${name}" needs either settle or settleWithoutTransaction`);
    }
    const sweep = new Sweep(name, definition);
    this.#entries.set(name, { sweep, settle, settleWithoutTransaction });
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
    const limitRows = pLimit(this.concurrency);
    const settleRow = async (key) => {
      if (signal?.aborted) return;
      await this.#logFailure({ sweep: name, key }, () => this.#settleRow(entry, key, now));
    };
    for await (const keys of entry.sweep.readBatches(this.database.db, now)) {
      await Promise.all(keys.map((key) => limitRows(settleRow, key)));
      if (signal?.aborted) return;
    }
  }

  async #settleRow({ sweep, settle, settleWithoutTransaction }, key, now) {
    if (settleWithoutTransaction) {
      const row = await sweep.findDue(this.database.db, key, now);
      if (row) await settleWithoutTransaction(row, now);
      return;
    }
    await this.limitTransactions(() =>
      this.database.transaction(async (tx) => {
        const row = await sweep.claim(tx, key, now);
        if (row) await settle(tx, row, now);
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
