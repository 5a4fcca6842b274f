import { Dependencies, Injectable } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { LOG } from '../config/parts.js';
import { Database } from '../database/database.js';

// Doubling delays add up to about a week. A job whose server died is retried once it expires.
const RETRY_POLICY = { retryLimit: 24, retryDelay: 1, retryBackoff: true, expireInSeconds: 120 };

const through = (client) => ({ executeSql: (text, values) => client.query(text, values) });

/** Effects that must happen at least once after a commit. Handlers must be safe to repeat. */
@Injectable()
@Dependencies(Database, LOG)
export class JobQueue {
  #handlers = new Map();

  constructor(database, log) {
    this.database = database;
    this.log = log;
    this.boss = new PgBoss({ db: through(database.pool), schedule: false });
    this.boss.on('error', (err) => log.warn({ err }, 'The job queue hit an error'));
  }

  /** Call from a constructor. A handler that throws is retried; `workers` run side by side. */
  handle(name, run, { workers = 1 } = {}) {
    this.#handlers.set(name, { run, workers, workerIds: [] });
  }

  /** The job exists only if `tx` commits. `options` are those of pg-boss's `send`. */
  async add(tx, name, data, options) {
    if (!this.#handlers.has(name)) throw new Error(`No handler for the job "${name}"`);
    await this.boss.send(name, data, { ...RETRY_POLICY, ...options, db: through(tx.client) });
    tx.afterCommit(() => this.#wake(name));
  }

  async onApplicationBootstrap() {
    await this.database.exclusively('job queue', async () => {
      await this.boss.start();
      for (const name of this.#handlers.keys()) await this.boss.createQueue(name);
    });
    for (const [name, { workers, workerIds }] of this.#handlers) {
      while (workerIds.length < workers) {
        workerIds.push(await this.boss.work(name, ([job]) => this.#run(job)));
      }
    }
  }

  beforeApplicationShutdown() {
    return this.boss.stop({ close: false });
  }

  async #run({ id, name, data }) {
    try {
      await this.#handlers.get(name).run(data);
      // pg-boss would keep it for a week, and a mail's data holds names and addresses.
      await this.boss.deleteJob(name, id);
    } catch (err) {
      this.log.warn({ err, job: { id, name } }, 'A job failed and will be retried');
      // pg-boss stores what is thrown, and the original may carry private values.
      throw new Error('Failed; see the log');
    } finally {
      // Otherwise the worker sleeps a polling interval between jobs.
      this.#wake(name);
    }
  }

  #wake(name) {
    for (const id of this.#handlers.get(name).workerIds) this.boss.notifyWorker(id);
  }
}
