import { Dependencies, Injectable } from '@nestjs/common';
import { ThrottlerStorage } from '@nestjs/throttler';
import { messageSchema, readMarkSchema } from '@towfolk/domain/chat';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { SETTINGS } from '../config/parts.js';
import { forbidden, tooMany } from '../http/refusal.js';
import { Realtime } from '../realtime/realtime.js';
import { MessageSending } from './messageSending.js';
import { ReadMarks } from './readMarks.js';

/** The socket's side of chat. Like a route, each event has a rate limit per account. */
@Injectable()
@Dependencies(Realtime, MessageSending, ReadMarks, ThrottlerStorage, SETTINGS)
export class ChatEvents {
  #lastTurns = new WeakMap();

  constructor(realtime, sending, readMarks, rates, settings) {
    Object.assign(this, { realtime, rates, limit: settings.REQUESTS_PER_MINUTE });
    this.#on('message:send', messageSchema, (user, message) => sending.send(user, message));
    this.#on('conversation:read', readMarkSchema, (user, mark) => readMarks.advance(user.id, mark));
  }

  #on(event, schema, handler) {
    this.realtime.handle(event, schema, async (session, input) => {
      const { user } = session;
      if (!user) throw forbidden('app_only', 'Agents answer from the back office.');
      await this.#countAgainstLimit(event, user);
      return this.#inTurn(session, () => handler(user, input));
    });
  }

  /** One socket's events run in the order sent, so a burst also takes only one database connection. */
  #inTurn(session, work) {
    const turn = Promise.resolve(this.#lastTurns.get(session)).then(work, work);
    this.#lastTurns.set(session, turn);
    return turn;
  }

  async #countAgainstLimit(event, user) {
    const { limit } = this;
    const key = `${event} ${user.id}`;
    const { isBlocked } = await this.rates.increment(key, MINUTE_MS, limit, MINUTE_MS, event);
    if (isBlocked) throw tooMany(`That is more than ${limit} messages a minute. Wait a minute.`);
  }
}
