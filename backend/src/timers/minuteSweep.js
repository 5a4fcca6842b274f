import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { Deadlines } from '../clock/deadlines.js';

@Injectable()
@Dependencies(Deadlines)
export class MinuteSweep {
  #timer;
  #running;

  constructor(deadlines) {
    this.deadlines = deadlines;
  }

  onApplicationBootstrap() {
    this.#timer = setInterval(() => {
      this.#running ??= this.deadlines.settleDue().finally(() => (this.#running = undefined));
    }, MINUTE_MS);
  }

  async onModuleDestroy() {
    clearInterval(this.#timer);
    await this.#running;
  }
}
