import { Dependencies, Injectable } from '@nestjs/common';
import { defer, firstValueFrom, timeout } from 'rxjs';
import { LOG, PAYMENT_GATEWAY, SETTINGS } from '../config/parts.js';
import { Refusal } from '../http/refusal.js';
import { outcomeSchema, redactNumbers, refundOutcomeSchema } from './gatewayInterface.js';

/** The gateway gave no usable response, so it may or may not have acted. */
export class UnconfirmedPaymentError extends Refusal {
  constructor() {
    super(
      503,
      'payment_unconfirmed',
      'The bank hasn’t answered yet. Try again in a moment: nothing is ever charged twice.',
    );
  }
}

/** The only caller of the operator's gateway: every call has a timeout, and is validated. */
@Injectable()
@Dependencies(PAYMENT_GATEWAY, SETTINGS, LOG)
export class GatewayClient {
  constructor(gateway, settings, log) {
    Object.assign(this, { gateway, log, timeoutMs: settings.GATEWAY_TIMEOUT_MS });
  }

  sendOperation({ id, kind, bookingId, amountCents, targetRef, details }) {
    const request = {
      key: id,
      bookingId,
      amountCents,
      ref: targetRef,
      ...(kind === 'authorize' && { offSession: Boolean(details.offSession) }),
    };
    return this.#callGateway(
      kind,
      request,
      kind === 'refund' ? refundOutcomeSchema : outcomeSchema,
    );
  }

  /** The operation's current outcome, or null if it never reached the gateway. */
  findOutcome({ id, kind, targetRef }) {
    return this.#callGateway('find', { key: id, kind, ref: targetRef }, outcomeSchema.nullable());
  }

  saveCard(userId, card) {
    return this.#callGateway('saveCard', { userId, card }, outcomeSchema);
  }

  savePayoutAccount(userId, bankAccount) {
    return this.#callGateway('savePayoutAccount', { userId, ...bankAccount }, outcomeSchema);
  }

  async #callGateway(method, request, schema) {
    try {
      const response = defer(async () => this.gateway[method](request));
      return schema.parse(await firstValueFrom(response.pipe(timeout(this.timeoutMs))));
    } catch (error) {
      // The error isn't logged or rethrown: its message, stack or fields may hold the request.
      const cause = redactNumbers([error?.name, error?.code].filter(Boolean).join(' '));
      this.log.warn({ method, key: request.key, cause }, 'The payment gateway gave no answer');
      throw new UnconfirmedPaymentError();
    }
  }
}
