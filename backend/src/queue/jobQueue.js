import { Dependencies, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import { LOG } from '../config/parts.js';
import { Database } from '../database/database.js';
import { JobRunner } from './jobRunner.js';

// Doubling delays add up to about a week. A job whose server died is retried once it expires.
const RETRY_POLICY = { retryLimit: 24, retryDelay: 1, retryBackoff: true, expireInSeconds: 120 };
const EXPIRY_CHECK_SECONDS = 30;
// Jobs that are added in bulk run last, so that a new request's mail doesn't wait behind a backlog's.
const MIN_BULK_JOB_COUNT = 20;

const getDefaultPriority = (jobCount) => (jobCount < MIN_BULK_JOB_COUNT ? 0 : -1);

const COUNT_JOBS = `select name, state, count(job.id)::int as "jobCount"
  from pgboss.queue cross join unnest('{created,retry,active,failed}'::pgboss.job_state[]) as state
  left join pgboss.job using (name, state) group by name, state`;

// pg-boss has no index in the order of its fetch, so each fetch would sort every waiting job.
const CREATE_FETCH_INDEX = `create index if not exists job_fetch_order
  on pgboss.job (name, priority desc, created_on, id, start_after) where state < 'active'`;

/** An SQL condition. As a scalar subquery, it uses the primary key even with stale statistics. */
export const isJobUnstarted = (name, jobId) =>
  sql`((select state = 'created' from pgboss.job where name = ${name} and id = ${jobId}) is true)`;

const toBossDatabase = (client) => ({ executeSql: (text, values) => client.query(text, values) });

/** Effects that must happen at least once after a commit. Handlers must be safe to repeat. */
@Injectable()
@Dependencies(Database, LOG)
export class JobQueue {
  #runners = new Map();
  #runnersStopped;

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

  /** Call from a constructor. `run(data, jobId)` is retried if it throws. */
  handle(name, run, { concurrency = 1 } = {}) {
    if (this.#runners.has(name)) throw new Error(`The job "${name}" has two handlers`);
    const { boss, database, log } = this;
    const runner = new JobRunner({ name, run, concurrency, boss, pool: database.pool, log });
    this.#runners.set(name, runner);
  }

  add(tx, name, data, options) {
    return this.addAll(tx, name, [data], options);
  }

  /**
   * A job for each of `payloads`, which exists only if `tx` commits. A higher `priority` runs first.
   * Its id is `getJobId(payload)`, or else random.
   */
  async addAll(tx, name, payloads, options = {}) {
    const { priority = getDefaultPriority(payloads.length), getJobId } = options;
    if (!this.#runners.has(name)) throw new Error(`No handler for the job "${name}"`);
    if (!payloads.length) return;
    const jobs = payloads.map((data) => ({
      ...RETRY_POLICY,
      id: getJobId?.(data),
      name,
      data,
      priority,
    }));
    await this.boss.insert(jobs, { db: toBossDatabase(tx.client) });
    tx.afterCommit(() => this.#runners.get(name).notify());
  }

  /** `{ name, state, jobCount }` for each queue and each state of an unfinished job. */
  async countJobs() {
    return (await this.database.pool.query(COUNT_JOBS)).rows;
  }

  async onApplicationBootstrap() {
    await this.database.exclusively('job queue', async (client) => {
      await this.boss.start();
      for (const name of this.#runners.keys()) await this.boss.createQueue(name);
      await client.query(CREATE_FETCH_INDEX);
    });
    await this.#assertEveryJobHasHandler();
    for (const runner of this.#runners.values()) runner.start();
  }

  onModuleDestroy() {
    this.#runnersStopped = Promise.all([...this.#runners.values()].map((runner) => runner.stop()));
  }

  async beforeApplicationShutdown() {
    await this.#runnersStopped;
    await this.boss.stop({ close: false });
  }

  async #assertEveryJobHasHandler() {
    for (const { name, state, jobCount } of await this.countJobs()) {
      if (jobCount > 0 && state !== 'failed' && !this.#runners.has(name)) {
        throw new Error(`The queue holds "${name}" jobs, which have no handler`);
      }
    }
  }
}
