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

/**
 * Calls `callback` once the adapter listens again after a lost connection. The adapter has no event
 * for that, but its heartbeat gives the new listener a first notification within five seconds.
 */
function onListenerRestored(pool, callback) {
  let hasLostConnection = false;
  pool.on('connect', (client) => {
    client.on('error', () => (hasLostConnection = true));
    client.once('notification', () => {
      if (hasLostConnection) callback();
    });
  });
}

// Events relayed while no listener was connected are gone. Closing the transport makes each client
// reconnect, which checks its session again and refetches what it missed.
function forceReconnects(server) {
  for (const socket of server.of('/').sockets.values()) socket.conn.close();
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
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: JSON_LIMIT_KB * 1000,
      adapter: createAdapter(this.pool, {
        errorHandler: (err) => this.log.warn({ err }, 'The socket relay hit an error'),
      }),
    });
    onListenerRestored(this.pool, () => forceReconnects(server));
    return server;
  }

  async dispose() {
    await super.dispose();
    await this.pool.end();
  }
}
