/** Wraps an async function so that calls made while it runs share that run's result. */
export function coalesceCalls(run) {
  let pendingResult;
  return () => (pendingResult ??= run().finally(() => (pendingResult = undefined)));
}
