import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { openPool } from '../database/openPool.js';
import { JSON_LIMIT_KB } from '../http/errorReplies.js';
import { createRelayPool } from './relayPool.js';

// One connection listens. The other publishes alone, which keeps events in order.
const RELAY_CONNECTIONS = 2;
// How long a connection may stay open without a session.
const HANDSHAKE_TIMEOUT_MS = 15_000;

// Events relayed while no listener was connected are gone. Closing the transport makes each client
// reconnect, which checks its session again and refetches what it missed.
function forceReconnects(server) {
  for (const socket of server.of('/').sockets.values()) socket.conn.close();
}

/** Carries socket events between servers through PostgreSQL. */
export class PostgresSockets extends IoAdapter {
  constructor(app, { settings, log }) {
    super(app);
    Object.assign(this, { settings, log });
    this.pool = openPool(settings, RELAY_CONNECTIONS, log);
  }

  createIOServer(port, options) {
    const relayPool = createRelayPool(this.pool, () => forceReconnects(server));
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
      maxHttpBufferSize: JSON_LIMIT_KB * 1000,
      adapter: createAdapter(relayPool, {
        // The heartbeat keeps a healthy listening connection from looking silent to the pool.
        heartbeatInterval: this.settings.DATABASE_TIMEOUT_MS / 2,
        heartbeatTimeout: this.settings.DATABASE_TIMEOUT_MS,
        errorHandler: (err) => this.log.warn({ err }, 'The socket relay hit an error'),
      }),
    });
    return server;
  }

  async dispose() {
    await super.dispose();
    await this.pool.end();
  }
}
