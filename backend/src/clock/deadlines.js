import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK, LOG } from '../config/parts.js';

/** The work that falls due with time. Each sweep must be safe on many servers at once. */
@Injectable()
@Dependencies(CLOCK, LOG)
export class Deadlines {
  #sweeps = new Map();

  constructor(clock, log) {
    this.clock = clock;
    this.log = log;
  }

  /** `sweep(now)` settles whatever is due. */
  register(name, sweep) {
    this.#sweeps.set(name, sweep);
  }

  async settleDue() {
    for (const [name, sweep] of this.#sweeps) {
      await this.#attempt({ sweep: name }, () => sweep(this.clock.now()));
    }
  }

  /** Settles rows one by one, so that one failure holds up no other. */
  async settleEach(rows, settle) {
    for (const row of rows) await this.#attempt({ id: row.id }, () => settle(row));
  }

  async #attempt(context, work) {
    try {
      await work();
    } catch (err) {
      this.log.error({ ...context, err }, 'A deadline was not settled; the next sweep retries it');
    }
  }
}
