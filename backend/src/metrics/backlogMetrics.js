import { setTimeout } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { count, eq, min } from 'drizzle-orm';
import { Registry } from 'prom-client';
import { Deadlines } from '../clock/deadlines.js';
import { LOG } from '../config/parts.js';
import { Database } from '../database/database.js';
import { paymentOperations } from '../database/schema/payments.js';
import { coalesceCalls } from '../queue/coalesceCalls.js';
import { JobQueue } from '../queue/jobQueue.js';
import { addGauge } from './addGauge.js';

// Prometheus drops a scrape after 10 s, and the server's own metrics matter most in an outage.
const QUERY_TIMEOUT_MS = 5000;

/** The work that waits in the database. Every server reports the same figures. */
@Injectable()
@Dependencies(Database, JobQueue, Deadlines, LOG)
export class BacklogMetrics {
  constructor(database, queue, deadlines, log) {
    Object.assign(this, { database, queue, deadlines });
    this.collect = coalesceCalls(() =>
      this.#collect().catch((err) => log.warn({ err }, 'The backlog metrics could not be read')),
    );
  }

  async render() {
    const timeout = setTimeout(QUERY_TIMEOUT_MS, undefined, { ref: false });
    const collected = await Promise.race([this.collect(), timeout]);
    const status = new Registry();
    addGauge(status, 'database_up', '1 if the backlog could be read.').set(collected ? 1 : 0);
    return Registry.merge(collected ? [status, collected] : [status]).metrics();
  }

  async #collect() {
    const registry = new Registry();
    await this.#addJobs(registry);
    await this.#addDeadlines(registry);
    await this.#addPayments(registry);
    return registry;
  }

  async #addJobs(registry) {
    const gauge = addGauge(registry, 'queue_jobs', 'Jobs in the queue.', {
      labelNames: ['queue', 'state'],
    });
    for (const { name, state, jobCount } of await this.queue.countJobs()) {
      gauge.set({ queue: name, state }, jobCount);
    }
  }

  async #addDeadlines(registry) {
    const help = 'How long the oldest due row has waited.';
    const gauge = addGauge(registry, 'deadline_overdue_seconds', help, { labelNames: ['sweep'] });
    for (const sweep of this.deadlines.sweepNames) {
      gauge.set({ sweep }, (await this.deadlines.measureOverdueMs(sweep)) / 1000);
    }
  }

  async #addPayments(registry) {
    const [{ pendingCount, oldest }] = await this.database.db
      .select({ pendingCount: count(), oldest: min(paymentOperations.attemptedAt) })
      .from(paymentOperations)
      .where(eq(paymentOperations.status, 'pending'));
    const ageSeconds = oldest ? (Date.now() - oldest) / 1000 : 0;
    addGauge(registry, 'payments_pending', 'Gateway calls with no outcome yet.').set(pendingCount);
    addGauge(registry, 'payments_pending_oldest_seconds', 'The oldest one’s age.').set(ageSeconds);
  }
}
