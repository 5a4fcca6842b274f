const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * How long to wait after a failure that `retryCount` retries preceded: doubling, and never less than
 * the server asked for. The jitter keeps phones that failed together from coming back together.
 */
export function getRetryDelayMs(retryCount, error) {
  const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  const requestedMs = (error?.retryAfterSeconds ?? 0) * 1000;
  return Math.max(backoffMs, requestedMs) * (1 + Math.random());
}
