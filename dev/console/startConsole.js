import express from 'express';
import { listen } from '../listen.js';
import { advanceClock } from './advanceClock.js';
import { approveIds } from './approveIds.js';
import { consolePage } from './consolePage.js';

/** A page for people and calls for tests. Always on loopback: it can sign in as anyone. */
export function startConsole(dev, port) {
  const server = express().use(express.json());

  server.get('/', async (_request, response) => response.send(await consolePage(dev)));

  server.post('/id-token', async ({ body }, response) =>
    response.json({ idToken: await dev.issuer.issueIdToken(body) }),
  );

  server.post('/approve-ids', async (_request, response) =>
    response.json({ approved: await approveIds(dev) }),
  );

  server.post('/clock', async ({ body }, response) => {
    const hours = body?.advanceHours;
    if (!Number.isFinite(hours) || hours < 0) {
      return response.status(400).json({ message: 'advanceHours must be zero or more.' });
    }
    await advanceClock(dev, hours);
    return response.json({ now: dev.clock.now() });
  });

  server.get('/payments', async ({ query }, response) =>
    response.json({ items: await dev.paymentGateway.ledger(query.bookingId) }),
  );

  server.get('/mail', (_request, response) => response.json({ items: dev.mailSink.messages }));

  return listen(server, { port });
}
