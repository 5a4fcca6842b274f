import { fileURLToPath } from 'node:url';
import { Dependencies, Injectable } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pLimit from 'p-limit';
import pg from 'pg';
import { LOG, SETTINGS } from '../config/parts.js';
import { openPool } from './openPool.js';
import { DatabaseTimeout, getDriverError } from './outage.js';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;
// Transactions that wait for a lock can't take these, so plain reads go on.
const CONNECTIONS_RESERVED_FOR_READS = 2;

const isDeadlock = (error) => getDriverError(error).code === DEADLOCK_DETECTED;

@Injectable()
@Dependencies(SETTINGS, LOG)
export class Database {
  #drizzleByClient = new WeakMap();

  constructor(settings, log) {
    Object.assign(this, { settings, log });
    this.limitTransactions = pLimit(settings.DATABASE_POOL_SIZE - CONNECTIONS_RESERVED_FOR_READS);
    this.pool = openPool(settings, settings.DATABASE_POOL_SIZE, log);
    this.pool.on('connect', (client) => {
      this.#drizzleByClient.set(client, drizzle(client, { casing: 'snake_case' }));
    });
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** How many queries and transactions are waiting for a connection. */
  get waitingCount() {
    return this.pool.waitingCount + this.limitTransactions.pendingCount;
  }

  /**
   * Runs `work(tx)` in a transaction. Inside it, query only through `tx`: waiting for a second
   * connection can exhaust the pool. `tx.beforeCommit(write)` defers a write until `work` has ended,
   * and `tx.afterCommit(effect)` defers what must not precede the commit.
   * If PostgreSQL aborts the transaction to break a deadlock, `work` runs again.
   */
  async transaction(work, options) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await this.#runTransaction(work, options);
      } catch (err) {
        if (!isDeadlock(err) || attempt === MAX_TRANSACTION_ATTEMPTS) throw err;
        this.log.warn({ err, attempt }, 'A transaction deadlocked and will be retried');
      }
    }
  }

  /** Runs start-up `work(client)` on one server at a time, on a connection without query timeouts. */
  async exclusively(name, work) {
    const client = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      connectionTimeoutMillis: this.settings.DATABASE_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: this.settings.DATABASE_TIMEOUT_MS,
    });
    client.on('error', (err) => this.log.warn({ err }, 'The start-up connection was lost'));
    await client.connect();
    try {
      await client.query('select pg_advisory_lock(hashtext($1))', [name]);
      return await work(client);
    } finally {
      // Ending the session releases the lock.
      await client.end();
    }
  }

  migrate() {
    return this.exclusively('migrations', (client) =>
      migrate(drizzle(client), { migrationsFolder }),
    );
  }

  onApplicationShutdown() {
    return this.pool.end();
  }

  async #runTransaction(work, options) {
    const finalWrites = [];
    const effects = [];
    const beforeCommit = (write) => finalWrites.push(write);
    const afterCommit = (effect) => effects.push(effect);
    const result = await this.#withClient((client) =>
      this.#drizzleByClient.get(client).transaction(async (tx) => {
        const value = await work(Object.assign(tx, { client, beforeCommit, afterCommit }));
        for (const write of finalWrites) await write();
        return value;
      }, options),
    );
    for (const effect of effects) await effect();
    return result;
  }

  #withClient(work) {
    const queuedAtMs = performance.now();
    return this.limitTransactions(async () => {
      if (performance.now() - queuedAtMs > this.settings.DATABASE_TIMEOUT_MS) {
        throw new DatabaseTimeout('A transaction waited longer than DATABASE_TIMEOUT_MS to start');
      }
      const client = await this.pool.connect();
      try {
        return await work(client);
      } finally {
        client.release();
      }
    });
  }
}
