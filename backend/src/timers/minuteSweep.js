import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { Deadlines } from '../clock/deadlines.js';

/** Starts every sweep once a minute, each on its own, so that a slow one delays no other. */
@Injectable()
@Dependencies(Deadlines)
export class MinuteSweep {
  #timer;
  #runsByName = new Map();
  #shutdown = new AbortController();

  constructor(deadlines) {
    this.deadlines = deadlines;
  }

  onApplicationBootstrap() {
    this.#timer = setInterval(() => this.startIdleSweeps(), MINUTE_MS);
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
