import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A TCP proxy on loopback for `databaseUrl`, to simulate network faults. Connect to its `url`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const links = [];
  let isSilent = false;

  function forward(link, source, destination) {
    source.on('data', (bytes) => link.isSilent || destination.write(bytes));
    source.on('close', () => link.isSilent || destination.end());
    source.on('error', () => {});
  }

  const server = createServer({ noDelay: true }, (client) => {
    const database = connect({ ...target, noDelay: true });
    const link = { isSilent, sockets: [client, database] };
    links.push(link);
    forward(link, client, database);
    forward(link, database, client);
  });
  const listen = (listenPort) => once(server.listen(listenPort, '127.0.0.1'), 'listening');
  await listen(0);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,

    /** Discards all traffic, without closing any connection. */
    silence() {
      isSilent = true;
      for (const link of links) link.isSilent = true;
    },

    /** New connections work again. Silenced ones stay silent, as after a failover. */
    async restore() {
      isSilent = false;
      if (!server.listening) await listen(Number(url.port));
    },

    /** Drops every connection and refuses new ones. */
    close() {
      server.close();
      for (const { sockets } of links.splice(0)) sockets.forEach((socket) => socket.destroy());
    },
  };
}
