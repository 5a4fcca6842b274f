import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Dependencies, Injectable } from '@nestjs/common';
import { LOG, SETTINGS } from '../config/parts.js';
import { openPool } from '../database/openPool.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { socketEvents } from '../database/schema/socketEvents.js';
import { PollingWorker } from '../queue/pollingWorker.js';

const CHANNEL = 'socket_events';
const BATCH_SIZE = 500;
// A NOTIFY payload must be under 8,000 bytes, and a code point takes up to four.
const CHUNK_PATTERN = /.{1,1900}/gsu;

// It takes every server's rows, so a dead server's are sent too. Without SKIP LOCKED, two servers
// that run it at once keep the rows in order.
const FLUSH_OUTBOX = `
  with flushed as (
    delete from socket_events
    where serial = any(array(select serial from socket_events order by serial limit ${BATCH_SIZE} for update))
    returning *
  )
  select count(distinct serial)::int as "flushedCount", count(pg_notify('${CHANNEL}', chunk))
  from (
    select serial, chunk from flushed, unnest(chunks) with ordinality as part (chunk, index)
    order by serial, index
  ) as ordered`;

const insertIntoOutbox = definePreparedQuery(
  (db, { chunks }) => db.insert(socketEvents).values({ chunks }),
  'insert_socket_events',
);

/** Each chunk starts with a unique header, since PostgreSQL merges identical notifications. */
function splitIntoChunks(envelope) {
  const parts = JSON.stringify(envelope).match(CHUNK_PATTERN);
  return parts.map((part, index) => `${envelope.id} ${parts.length - index - 1} ${part}`);
}

function parseChunk(chunk) {
  const [header, remainingCount] = chunk.match(/^\S+ (\d+) /);
  return { part: chunk.slice(header.length), isLast: remainingCount === '0' };
}

/**
 * Carries a transaction's socket events to every server, even if its own dies right after the
 * commit. Emits 'events' with each published value, and 'gap' after an interval in which it may
 * have missed some.
 *
 * The transaction writes to an outbox and doesn't NOTIFY, because PostgreSQL commits notifying
 * transactions one at a time, each with its own disk flush.
 */
@Injectable()
@Dependencies(SETTINGS, LOG)
export class EventRelay extends EventEmitter {
  #serverId = randomUUID();
  #undeliveredIds = new Set();
  #client;
  #worker;

  constructor(settings, log) {
    super();
    Object.assign(this, { settings, log });
    this.pool = openPool(settings, 1, log);
  }

  async onModuleInit() {
    await this.#startListening();
    // The poll also keeps a healthy connection from reaching the pool's silence timeout.
    const pollIntervalMs = this.settings.DATABASE_TIMEOUT_MS / 10;
    this.#worker = new PollingWorker(() => this.#flushOutbox(), pollIntervalMs);
  }

  async onApplicationShutdown() {
    await this.#worker?.stop();
    this.#closeConnection();
    await this.pool.end();
  }

  /** Call inside `tx`. `events` is any JSON value. */
  async publish(tx, events) {
    const envelope = { id: randomUUID(), serverId: this.#serverId, events };
    await insertIntoOutbox(tx, { chunks: splitIntoChunks(envelope) });
    this.#undeliveredIds.add(envelope.id);
    tx.afterCommit(() => {
      this.#deliver(envelope);
      this.#worker?.notify();
    });
  }

  // This server's events arrive twice: after the commit, unless its reply was lost, and by NOTIFY.
  #deliver({ id, serverId, events }) {
    if (serverId !== this.#serverId || this.#undeliveredIds.delete(id)) this.emit('events', events);
  }

  async #startListening() {
    const client = await this.pool.connect();
    // One transaction's notifications arrive together and in order.
    const parts = [];
    client.on('notification', ({ payload }) => {
      try {
        const { part, isLast } = parseChunk(payload);
        parts.push(part);
        if (isLast) this.#deliver(JSON.parse(parts.splice(0).join('')));
      } catch (error) {
        // Uncaught, it would terminate every server at once. Its message may quote the payload.
        this.log.warn({ errorName: error.name }, 'A relayed event was not delivered');
        this.emit('gap');
      }
    });
    this.#client = client;
    await client.query(`listen ${CHANNEL}`);
  }

  /** Resolves to whether the outbox may hold more rows. */
  async #flushOutbox() {
    try {
      if (!this.#client) {
        await this.#startListening();
        this.emit('gap');
      }
      const { rows } = await this.#client.query(FLUSH_OUTBOX);
      return rows[0].flushedCount === BATCH_SIZE;
    } catch (err) {
      this.log.warn({ err }, 'The event relay failed and will reconnect');
      this.#closeConnection();
      return false;
    }
  }

  #closeConnection() {
    this.#client?.release(true);
    this.#client = undefined;
  }
}
