import { batchCalls } from './coalesceCalls.js';
import { PollingWorker } from './pollingWorker.js';

const POLL_INTERVAL_MS = 2000;

/**
 * Runs up to `concurrency` jobs of one queue at a time, and fetches and deletes them in batches.
 *
 * Not pg-boss's `work`: it doesn't await the query that records a job's result, so a database
 * outage at that moment is an unhandled rejection, which terminates the process.
 */
export class JobRunner {
  #runningJobs = new Set();
  #finishedIds = [];
  #flushFinishedIds = batchCalls(() => this.#deleteFinishedJobs());
  #worker;

  constructor({ name, run, concurrency, boss, pool, log }) {
    Object.assign(this, { name, run, concurrency, boss, pool, log });
  }

  start() {
    this.#worker = new PollingWorker(() => this.#startJobs(), POLL_INTERVAL_MS);
  }

  /** Polls now, instead of after POLL_INTERVAL_MS. */
  notify() {
    this.#worker?.notify();
  }

  /** Resolves once the running jobs have finished. */
  async stop() {
    await this.#worker?.stop();
    await Promise.all(this.#runningJobs);
  }

  async #startJobs() {
    await this.#flushFinishedIds();
    const batchSize = this.concurrency - this.#runningJobs.size;
    if (batchSize === 0) return;
    for (const job of await this.#fetchJobs(batchSize)) {
      const runningJob = this.#runJob(job).then(() => {
        this.#runningJobs.delete(runningJob);
        this.notify();
      });
      this.#runningJobs.add(runningJob);
    }
  }

  // pg-boss swallows a failed fetch, so a broken queue would look like an empty one.
  #fetchJobs(batchSize) {
    const executeSql = (text, values) =>
      this.pool.query(text, values).catch((err) => {
        this.#logWarning(err, 'The job queue could not be read');
        throw err;
      });
    return this.boss.fetch(this.name, { batchSize, db: { executeSql } });
  }

  async #runJob({ id, data }) {
    try {
      await this.run(data, id);
    } catch (jobError) {
      this.#logWarning(jobError, 'A job failed and will be retried', id);
      // Without the error: pg-boss would store it, and it may contain private values.
      await this.boss
        .fail(this.name, id)
        .catch((err) => this.#logWarning(err, 'A job’s result was not saved; it reruns on expiry'));
      return;
    }
    this.#finishedIds.push(id);
    await this.#flushFinishedIds();
  }

  // pg-boss keeps a completed job for a week, and a mail's data contains names and addresses.
  async #deleteFinishedJobs() {
    const ids = this.#finishedIds.splice(0);
    if (ids.length === 0) return;
    try {
      await this.boss.deleteJob(this.name, ids);
    } catch (err) {
      this.#logWarning(err, 'Finished jobs were not deleted; the next poll retries');
      this.#finishedIds.push(...ids);
    }
  }

  #logWarning(err, message, id) {
    this.log.warn({ err, job: { id, name: this.name } }, message);
  }
}
