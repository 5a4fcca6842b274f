import { fileURLToPath } from 'node:url';
import { Dependencies, Injectable } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { LOG, SETTINGS } from '../config/parts.js';
import { openPool } from './openPool.js';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

// Drizzle wraps the driver's error; pg-boss doesn't.
const isDeadlock = (error) => (error.cause ?? error).code === DEADLOCK_DETECTED;

@Injectable()
@Dependencies(SETTINGS, LOG)
export class Database {
  #drizzleByClient = new WeakMap();

  constructor(settings, log) {
    this.log = log;
    this.pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
    this.pool.on('connect', (client) => {
      this.#drizzleByClient.set(client, drizzle(client, { casing: 'snake_case' }));
    });
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /**
   * Runs `work(tx)` in a transaction. Inside it, query only through `tx`: waiting for a second
   * connection can exhaust the pool. `tx.afterCommit(effect)` defers what must not precede the commit.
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

  /** Runs start-up work on one server at a time. */
  exclusively(name, work) {
    return this.#withClient(async (client) => {
      await client.query('select pg_advisory_lock(hashtext($1))', [name]);
      try {
        return await work();
      } finally {
        await client.query('select pg_advisory_unlock(hashtext($1))', [name]);
      }
    });
  }

  migrate() {
    return this.exclusively('migrations', () => migrate(this.db, { migrationsFolder }));
  }

  onApplicationShutdown() {
    return this.pool.end();
  }

  async #runTransaction(work, options) {
    const effects = [];
    const afterCommit = (effect) => effects.push(effect);
    const result = await this.#withClient((client) =>
      this.#drizzleByClient
        .get(client)
        .transaction((tx) => work(Object.assign(tx, { client, afterCommit })), options),
    );
    for (const effect of effects) await effect();
    return result;
  }

  async #withClient(work) {
    const client = await this.pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }
}
