import { fileURLToPath } from 'node:url';
import { Dependencies, Injectable } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { LOG, SETTINGS } from '../config/parts.js';
import { openPool } from './openPool.js';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

@Injectable()
@Dependencies(SETTINGS, LOG)
export class Database {
  #drizzleByClient = new WeakMap();

  constructor(settings, log) {
    this.pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
    this.pool.on('connect', (client) => {
      this.#drizzleByClient.set(client, drizzle(client, { casing: 'snake_case' }));
    });
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /**
   * Runs `work(tx)` in a transaction. Inside it, query only through `tx`: waiting for a second
   * connection can exhaust the pool. `tx.afterCommit(effect)` defers what must not precede the commit.
   */
  async transaction(work, options) {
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

  async #withClient(work) {
    const client = await this.pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }
}
