import express from 'express';
import { createThrowawayDatabase, dropDatabase } from '../../../dev/databases.js';
import { listen } from '../../../dev/listen.js';
import createTestGateway from '../../../dev/standIns/testGateway.js';
import { waitUntil } from './waitUntil.js';

/**
 * Serves the test gateway over HTTP, for remoteGateway.js. Like a real provider, it has its own
 * database and outlives the server process that calls it.
 */
export async function startGatewayServer() {
  const databaseUrl = await createThrowawayDatabase();
  const gateway = await createTestGateway({ DATABASE_URL: databaseUrl });
  const interceptors = new Map();
  let runningCallCount = 0;

  async function executeCall(method, request) {
    runningCallCount += 1;
    try {
      return await gateway[method](request);
    } finally {
      runningCallCount -= 1;
    }
  }

  const app = express().use(express.json());
  app.post('/:method', async ({ params: { method }, body: { request, pid } }, response) => {
    const execute = () => executeCall(method, request);
    const handler = interceptors.get(method) ?? execute;
    interceptors.delete(method);
    try {
      response.json(await handler({ execute, request, pid }));
    } catch (error) {
      response.status(502).send(error.message);
    }
  });
  const server = await listen(app);

  return {
    url: server.url,
    readLedger: gateway.ledger,
    waitUntilIdle: () => waitUntil('no gateway call is running', () => runningCallCount === 0),

    /** `handler({ execute, request, pid })` answers the next call of `method`. `pid` is the caller's. */
    interceptNext(method, handler) {
      interceptors.set(method, handler);
    },

    /** Resolves to `{ pid, resume }` when the next call of `method` arrives. `resume()` executes it. */
    suspendNext(method) {
      return new Promise((resolve) => {
        interceptors.set(method, async ({ execute, pid }) => {
          await new Promise((resume) => resolve({ pid, resume }));
          return execute();
        });
      });
    },

    clearInterceptors() {
      interceptors.clear();
    },

    async close() {
      server.close();
      await gateway.close();
      await dropDatabase(databaseUrl);
    },
  };
}
