/** Wraps an async function so that calls made while it runs share that run's result. */
export function coalesceCalls(run) {
  let pendingResult;
  return () => (pendingResult ??= run().finally(() => (pendingResult = undefined)));
}

/** Wraps an async function that never rejects, so that calls made while it runs share the next run. */
export function batchCalls(run) {
  let currentRun = Promise.resolve();
  let nextRun;

  function startNextRun() {
    nextRun = undefined;
    currentRun = run();
    return currentRun;
  }
  return () => (nextRun ??= currentRun.then(startNextRun));
}
