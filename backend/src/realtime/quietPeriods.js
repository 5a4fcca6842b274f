import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { z } from 'zod';
import { EventRelay } from './eventRelay.js';
import { Realtime, STAFF } from './realtime.js';

const MAX_QUIET_MS = MINUTE_MS;

/**
 * Tells a socket how long its person has had no event. An app that started to read within that
 * time has missed nothing while it connected, and needn't read again.
 */
@Injectable()
@Dependencies(EventRelay, Realtime)
export class QuietPeriods {
  #listeningSinceMs;
  // Oldest first.
  #lastEventMsByRecipient = new Map();

  constructor(relay, realtime) {
    relay.on('events', ({ broadcasts }) => this.#recordBroadcasts(broadcasts));
    relay.on('gap', () => this.#restartPeriods());
    realtime.handle('events:quiet', z.unknown(), ({ user }) => ({
      quietMs: this.#getQuietMs(user?.id ?? STAFF),
    }));
  }

  // The relay is listening by now.
  onApplicationBootstrap() {
    this.#restartPeriods();
  }

  #restartPeriods() {
    this.#listeningSinceMs = performance.now();
  }

  #recordBroadcasts(broadcasts) {
    const nowMs = performance.now();
    for (const recipient of broadcasts.flatMap(({ recipients }) => recipients)) {
      this.#lastEventMsByRecipient.delete(recipient);
      this.#lastEventMsByRecipient.set(recipient, nowMs);
    }
    for (const [recipient, eventMs] of this.#lastEventMsByRecipient) {
      if (nowMs - eventMs < MAX_QUIET_MS) break;
      this.#lastEventMsByRecipient.delete(recipient);
    }
  }

  #getQuietMs(recipient) {
    const lastEventMs = this.#lastEventMsByRecipient.get(recipient) ?? 0;
    const quietMs = performance.now() - Math.max(lastEventMs, this.#listeningSinceMs);
    return Math.floor(Math.min(quietMs, MAX_QUIET_MS));
  }
}
