import { once } from 'node:events';

/** Starts an Express app. Port 0 takes any free one. */
export async function listen(app, { host = '127.0.0.1', port = 0 } = {}) {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
