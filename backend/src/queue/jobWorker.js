const POLL_INTERVAL_MS = 2000;

/** Calls `runNextJob` in a loop. It must never reject, and resolves to whether it found a job. */
export class JobWorker {
  #isStopping = false;
  #wasNotified = false;
  #cancelSleep;
  #loop;

  constructor(runNextJob) {
    this.#loop = this.#runLoop(runNextJob);
  }

  get isSleeping() {
    return Boolean(this.#cancelSleep);
  }

  /** Makes the worker poll now, instead of after POLL_INTERVAL_MS. */
  notify() {
    this.#wasNotified = true;
    this.#cancelSleep?.();
  }

  /** Resolves once the running job, if any, has finished. */
  stop() {
    this.#isStopping = true;
    this.notify();
    return this.#loop;
  }

  async #runLoop(runNextJob) {
    while (!this.#isStopping) {
      this.#wasNotified = false;
      const foundJob = await runNextJob();
      if (!foundJob && !this.#wasNotified) await this.#sleep();
    }
  }

  #sleep() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.#cancelSleep(), POLL_INTERVAL_MS);
      this.#cancelSleep = () => {
        clearTimeout(timer);
        this.#cancelSleep = undefined;
        resolve();
      };
    });
  }
}
