import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { openPool } from '../database/openPool.js';
import { JSON_LIMIT_KB } from '../http/errorReplies.js';

// One connection listens. The other publishes alone, which keeps events in order.
const RELAY_CONNECTIONS = 2;

// The adapter replaces a dropped listener without giving it back, which would use up the pool.
function releaseDroppedClients(pool) {
  const held = new Set();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => client.on('end', () => held.has(client) && client.release(true)));
}

/** Carries socket events between servers through PostgreSQL. */
export class PostgresSockets extends IoAdapter {
  constructor(app, { settings, log }) {
    super(app);
    this.log = log;
    this.pool = openPool(settings.DATABASE_URL, RELAY_CONNECTIONS, log);
    releaseDroppedClients(this.pool);
  }

  createIOServer(port, options) {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: JSON_LIMIT_KB * 1000,
      adapter: createAdapter(this.pool, {
        errorHandler: (err) => this.log.warn({ err }, 'The socket relay hit an error'),
      }),
    });
  }

  async dispose() {
    await super.dispose();
    await this.pool.end();
  }
}
