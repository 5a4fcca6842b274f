import { Injectable } from '@nestjs/common';
import { TRANSITIONS } from '@towfolk/domain/trips';

/** The handlers of the effects that the transition table names. */
@Injectable()
export class TripEffects {
  #handlers = new Map();

  /**
   * Call from a constructor, with `{ name: (tx, booking, step) => … }`. `booking` is as it was before
   * the transition. A handler returns the booking's columns that change, or nothing.
   */
  register(handlers) {
    for (const [name, handler] of Object.entries(handlers)) {
      this.#addHandler(name, async (tx, plans) => {
        for (const { before, step, changes } of plans) {
          Object.assign(changes, await handler(tx, before, step));
        }
      });
    }
  }

  /** Like `register`, with `{ name: (tx, bookings) => … }`, for effects that change no column. */
  registerBatch(handlers) {
    for (const [name, handler] of Object.entries(handlers)) {
      this.#addHandler(name, (tx, plans) =>
        handler(
          tx,
          plans.map(({ before }) => before),
        ),
      );
    }
  }

  onModuleInit() {
    const names = TRANSITIONS.flatMap(({ effects }) => effects);
    const unhandled = names.find((name) => !this.#handlers.has(name));
    if (unhandled) throw new Error(`The effect "${unhandled}" has no handler`);
  }

  /** Runs the `effects` of each `{ before, step, effects, changes }`, and adds to its `changes`. */
  async run(tx, plans) {
    for (const names of new Set(plans.map(({ effects }) => effects))) {
      const matchingPlans = plans.filter(({ effects }) => effects === names);
      for (const name of names) await this.#handlers.get(name)(tx, matchingPlans);
    }
  }

  #addHandler(name, handler) {
    if (this.#handlers.has(name)) throw new Error(`The effect "${name}" has two handlers`);
    this.#handlers.set(name, handler);
  }
}
