import { Dependencies, Injectable } from '@nestjs/common';
import { Deadlines } from '../clock/deadlines.js';
import { SETTINGS } from '../config/parts.js';

/** Starts every sweep at intervals, each on its own, so that a slow one delays no other. */
@Injectable()
@Dependencies(Deadlines, SETTINGS)
export class SweepTimer {
  #timer;
  #runsByName = new Map();
  #shutdown = new AbortController();

  constructor(deadlines, settings) {
    Object.assign(this, { deadlines, settings });
  }

  onApplicationBootstrap() {
    this.#timer = setInterval(() => this.startIdleSweeps(), this.settings.SWEEP_INTERVAL_MS);
  }

  startIdleSweeps() {
    for (const name of this.deadlines.sweepNames) {
      if (this.#runsByName.has(name)) continue;
      const run = this.deadlines.settleDue([name], this.#shutdown.signal);
      this.#runsByName.set(
        name,
        run.finally(() => this.#runsByName.delete(name)),
      );
    }
  }

  onModuleDestroy() {
    clearInterval(this.#timer);
    this.#shutdown.abort();
  }

  async beforeApplicationShutdown() {
    await Promise.all(this.#runsByName.values());
  }
}
