/** Calls `poll` in a loop. It must never reject, and resolves to true to be called again at once. */
export class PollingWorker {
  #isStopping = false;
  #wasNotified = false;
  #cancelSleep;
  #loop;

  constructor(poll, intervalMs) {
    this.intervalMs = intervalMs;
    this.#loop = this.#runLoop(poll);
  }

  /** Makes the worker poll now, instead of after `intervalMs`. */
  notify() {
    this.#wasNotified = true;
    this.#cancelSleep?.();
  }

  /** Resolves once the running poll, if any, has finished. */
  stop() {
    this.#isStopping = true;
    this.notify();
    return this.#loop;
  }

  async #runLoop(poll) {
    while (!this.#isStopping) {
      this.#wasNotified = false;
      const hasMoreWork = await poll();
      if (!hasMoreWork && !this.#wasNotified) await this.#sleep();
    }
  }

  #sleep() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.#cancelSleep(), this.intervalMs);
      this.#cancelSleep = () => {
        clearTimeout(timer);
        this.#cancelSleep = undefined;
        resolve();
      };
    });
  }
}
