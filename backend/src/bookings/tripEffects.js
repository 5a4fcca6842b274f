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
      if (this.#handlers.has(name)) throw new Error(`The effect "${name}" has two handlers`);
      this.#handlers.set(name, handler);
    }
  }

  onModuleInit() {
    const names = TRANSITIONS.flatMap(({ effects }) => effects);
    const unhandled = names.find((name) => !this.#handlers.has(name));
    if (unhandled) throw new Error(`The effect "${unhandled}" has no handler`);
  }

  /** Returns the columns that change along with the status. */
  async run(tx, names, booking, step) {
    const changes = {};
    for (const name of names) {
      Object.assign(changes, await this.#handlers.get(name)(tx, booking, step));
    }
    return changes;
  }
}
