import { Dependencies, Injectable } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { LOG } from '../config/parts.js';
import { Database } from '../database/database.js';
import { JobWorker } from './jobWorker.js';

// Doubling delays add up to about a week. A job whose server died is retried once it expires.
const RETRY_POLICY = { retryLimit: 24, retryDelay: 1, retryBackoff: true, expireInSeconds: 120 };
const EXPIRY_CHECK_SECONDS = 30;

const through = (client) => ({ executeSql: (text, values) => client.query(text, values) });

/** Effects that must happen at least once after a commit. Handlers must be safe to repeat. */
@Injectable()
@Dependencies(Database, LOG)
export class JobQueue {
  #handlers = new Map();

  constructor(database, log) {
    this.database = database;
    this.log = log;
    this.boss = new PgBoss({
      db: through(database.pool),
      schedule: false,
      maintenanceIntervalSeconds: EXPIRY_CHECK_SECONDS,
    });
    this.boss.on('error', (err) => log.warn({ err }, 'The job queue hit an error'));
  }

  /** Call from a constructor. A handler that throws is retried; `workers` run side by side. */
  handle(name, run, { workers = 1 } = {}) {
    this.#handlers.set(name, { run, workerCount: workers, workers: [] });
  }

  /** The job exists only if `tx` commits. `options` are those of pg-boss's `send`. */
  async add(tx, name, data, options) {
    if (!this.#handlers.has(name)) throw new Error(`No handler for the job "${name}"`);
    await this.boss.send(name, data, { ...RETRY_POLICY, ...options, db: through(tx.client) });
    tx.afterCommit(() => this.#notifyWorkers(name));
  }

  async onApplicationBootstrap() {
    await this.database.exclusively('job queue', async () => {
      await this.boss.start();
      for (const name of this.#handlers.keys()) await this.boss.createQueue(name);
    });
    // Not pg-boss's `work`: it doesn't await the query that records a job's result, so a database
    // outage at that moment is an unhandled rejection, which terminates the process.
    for (const [name, { workerCount, workers }] of this.#handlers) {
      while (workers.length < workerCount) {
        workers.push(new JobWorker(() => this.#runNextJob(name)));
      }
    }
  }

  async beforeApplicationShutdown() {
    const workers = [...this.#handlers.values()].flatMap((handler) => handler.workers);
    await Promise.all(workers.map((worker) => worker.stop()));
    await this.boss.stop({ close: false });
  }

  async #runNextJob(name) {
    try {
      const [job] = await this.boss.fetch(name);
      if (job) await this.#runJob(job);
      return Boolean(job);
    } catch (err) {
      this.log.warn({ err, job: { name } }, 'A job’s result was not saved; it reruns on expiry');
      return false;
    }
  }

  async #runJob({ id, name, data }) {
    try {
      await this.#handlers.get(name).run(data);
    } catch (err) {
      this.log.warn({ err, job: { id, name } }, 'A job failed and will be retried');
      // Without `err`: pg-boss would store it, and it may contain private values.
      await this.boss.fail(name, id);
      return;
    }
    // pg-boss keeps a completed job for a week, and a mail's data contains names and addresses.
    await this.boss.deleteJob(name, id);
  }

  #notifyWorkers(name) {
    for (const worker of this.#handlers.get(name).workers) worker.notify();
  }
}
