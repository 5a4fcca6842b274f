import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';

export function findLanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('--lan needs a network, and this computer is on none.');
  return found.address;
}

/** `port` if nothing listens on it; any free port for 0. */
export async function claimPort(port = 0, host = LOOPBACK) {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const claimed = probe.address().port;
  await once(probe.close(), 'close');
  return claimed;
}

export async function waitUntilAnswering(url, signal) {
  while (!(await fetch(url, { signal }).catch(() => null))?.ok)
    await setTimeout(200, null, { signal });
}
