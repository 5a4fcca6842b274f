import { Dependencies, Injectable } from '@nestjs/common';
import { defer, firstValueFrom, timeout, TimeoutError } from 'rxjs';
import { LOG, PAYMENT_GATEWAY, SETTINGS } from '../config/parts.js';
import { Refusal } from '../http/refusal.js';
import { outcomeSchema, withoutNumbers } from './gatewayInterface.js';

/** The gateway gave no usable answer, so it may or may not have acted. */
export class GatewaySilence extends Refusal {
  constructor({ timedOut = false } = {}) {
    super(
      503,
      'payment_unconfirmed',
      'The bank hasn’t answered yet. Try again in a moment: nothing is ever charged twice.',
    );
    this.timedOut = timedOut;
  }
}

/** The only caller of the operator's gateway: every call is timed and every answer checked. */
@Injectable()
@Dependencies(PAYMENT_GATEWAY, SETTINGS, LOG)
export class GatewayClient {
  constructor(gateway, settings, log) {
    Object.assign(this, { gateway, log, timeoutMs: settings.GATEWAY_TIMEOUT_MS });
  }

  /** Only an authorization takes a card. */
  perform({ id, kind, bookingId, amountCents, targetRef }, card) {
    const subject = kind === 'authorize' ? { card } : { ref: targetRef };
    return this.#call(kind, { key: id, bookingId, amountCents, ...subject }, outcomeSchema);
  }

  /** The operation's outcome, or null if it never reached the gateway. */
  find({ id }) {
    return this.#call('find', { key: id }, outcomeSchema.nullable());
  }

  savePayoutAccount(account) {
    return this.#call('savePayoutAccount', account, outcomeSchema);
  }

  async #call(method, request, schema) {
    try {
      const answer = defer(async () => this.gateway[method](request)).pipe(timeout(this.timeoutMs));
      return schema.parse(await firstValueFrom(answer));
    } catch (error) {
      // The error itself goes no further: its message, stack or fields may hold the request.
      const cause = withoutNumbers([error?.name, error?.code].filter(Boolean).join(' '));
      this.log.warn({ method, key: request.key, cause }, 'The payment gateway gave no answer');
      throw new GatewaySilence({ timedOut: error instanceof TimeoutError });
    }
  }
}
