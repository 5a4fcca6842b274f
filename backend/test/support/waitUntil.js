import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(description, getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
