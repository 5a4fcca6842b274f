import { Dependencies, Injectable } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { LOG } from '../config/parts.js';
import { Database } from '../database/database.js';
import { PollingWorker } from './pollingWorker.js';

// Doubling delays add up to about a week. A job whose server died is retried once it expires.
const RETRY_POLICY = { retryLimit: 24, retryDelay: 1, retryBackoff: true, expireInSeconds: 120 };
const EXPIRY_CHECK_SECONDS = 30;
const POLL_INTERVAL_MS = 2000;
// Jobs that are added in bulk run last, so that a new request's mail doesn't wait behind a backlog's.
const MIN_BULK_JOB_COUNT = 20;

const getDefaultPriority = (jobCount) => (jobCount < MIN_BULK_JOB_COUNT ? 0 : -1);

const COUNT_JOBS = `select name, state, count(job.id)::int as "jobCount"
  from pgboss.queue cross join unnest('{created,retry,active,failed}'::pgboss.job_state[]) as state
  left join pgboss.job using (name, state) group by name, state`;

// pg-boss has no index in the order of its fetch, so each fetch would sort every waiting job.
const CREATE_FETCH_INDEX = `create index if not exists job_fetch_order
  on pgboss.job (name, priority desc, created_on, id, start_after) where state < 'active'`;

const toBossDatabase = (client) => ({ executeSql: (text, values) => client.query(text, values) });

/** Effects that must happen at least once after a commit. Handlers must be safe to repeat. */
@Injectable()
@Dependencies(Database, LOG)
export class JobQueue {
  #handlers = new Map();
  #workersStopped;

  constructor(database, log) {
    this.database = database;
    this.log = log;
    this.boss = new PgBoss({
      db: toBossDatabase(database.pool),
      schedule: false,
      maintenanceIntervalSeconds: EXPIRY_CHECK_SECONDS,
    });
    this.boss.on('error', (err) => log.warn({ err }, 'The job queue hit an error'));
  }

  /** Call from a constructor. `run(data, jobId)` is retried if it throws; `workers` run side by side. */
  handle(name, run, { workers = 1 } = {}) {
    if (this.#handlers.has(name)) throw new Error(`The job "${name}" has two handlers`);
    this.#handlers.set(name, { run, workerCount: workers, workers: [] });
  }

  add(tx, name, data, options) {
    return this.addAll(tx, name, [data], options);
  }

  /** A job for each of `payloads`, which exists only if `tx` commits. A higher `priority` runs first. */
  async addAll(tx, name, payloads, { priority = getDefaultPriority(payloads.length) } = {}) {
    if (!this.#handlers.has(name)) throw new Error(`No handler for the job "${name}"`);
    if (!payloads.length) return;
    const jobs = payloads.map((data) => ({ ...RETRY_POLICY, name, data, priority }));
    await this.boss.insert(jobs, { db: toBossDatabase(tx.client) });
    tx.afterCommit(() => this.#notifyWorkers(name, jobs.length));
  }

  /** `{ name, state, jobCount }` for each queue and each state of an unfinished job. */
  async countJobs() {
    return (await this.database.pool.query(COUNT_JOBS)).rows;
  }

  async onApplicationBootstrap() {
    await this.database.exclusively('job queue', async (client) => {
      await this.boss.start();
      for (const name of this.#handlers.keys()) await this.boss.createQueue(name);
      await client.query(CREATE_FETCH_INDEX);
    });
    await this.#assertEveryJobHasHandler();
    // Not pg-boss's `work`: it doesn't await the query that records a job's result, so a database
    // outage at that moment is an unhandled rejection, which terminates the process.
    for (const [name, { workerCount, workers }] of this.#handlers) {
      while (workers.length < workerCount) {
        workers.push(new PollingWorker(() => this.#runNextJob(name), POLL_INTERVAL_MS));
      }
    }
  }

  onModuleDestroy() {
    const workers = [...this.#handlers.values()].flatMap((handler) => handler.workers);
    this.#workersStopped = Promise.all(workers.map((worker) => worker.stop()));
  }

  async beforeApplicationShutdown() {
    await this.#workersStopped;
    await this.boss.stop({ close: false });
  }

  async #assertEveryJobHasHandler() {
    for (const { name, state, jobCount } of await this.countJobs()) {
      if (jobCount > 0 && state !== 'failed' && !this.#handlers.has(name)) {
        throw new Error(`The queue holds "${name}" jobs, which have no handler`);
      }
    }
  }

  async #runNextJob(name) {
    const job = await this.#fetchJob(name);
    if (!job) return false;
    try {
      await this.#runJob(job);
      return true;
    } catch (err) {
      this.log.warn({ err, job: { name } }, 'A job’s result was not saved; it reruns on expiry');
      return false;
    }
  }

  // pg-boss swallows a failed fetch, so a broken queue would look like an empty one.
  async #fetchJob(name) {
    const executeSql = (text, values) =>
      this.database.pool.query(text, values).catch((err) => {
        this.log.warn({ err, job: { name } }, 'The job queue could not be read');
        throw err;
      });
    const [job] = await this.boss.fetch(name, { db: { executeSql } });
    return job;
  }

  async #runJob({ id, name, data }) {
    try {
      await this.#handlers.get(name).run(data, id);
    } catch (err) {
      this.log.warn({ err, job: { id, name } }, 'A job failed and will be retried');
      // Without `err`: pg-boss would store it, and it may contain private values.
      await this.boss.fail(name, id);
      return;
    }
    // pg-boss keeps a completed job for a week, and a mail's data contains names and addresses.
    await this.boss.deleteJob(name, id);
  }

  #notifyWorkers(name, jobCount) {
    const { workers } = this.#handlers.get(name);
    const sleepingWorkers = workers.filter((worker) => worker.isSleeping).slice(0, jobCount);
    for (const worker of sleepingWorkers.length ? sleepingWorkers : workers) worker.notify();
  }
}
