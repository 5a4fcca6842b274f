import { Injectable } from '@nestjs/common';
import { CHARGE_PURPOSES } from '@towfolk/domain/payments';

const REQUIRED_HANDLERS = ['verifyHold', 'onHeld', 'lockSubject', 'onCaptured', 'onCaptureFailed'];

/**
 * What each purpose does with a gateway's outcome. The handlers run in the transaction that settles
 * it, on whichever server learns of it. `payment` is
 * `{ purpose, bookingId, subjectId, userId, amountCents, context, failureReason }`.
 *
 * - `verifyHold(tx, payment)` locks and checks the subject. A Refusal releases the hold, and is
 *   thrown by `Charges.placeHold`.
 * - `onHeld(tx, charge, verified)` gets what `verifyHold` returned. To capture at once, it returns
 *   `Charges.startCapture(…)`.
 * - `onDeclined(tx, payment)` is optional.
 * - `lockSubject(tx, payment)` runs before a capture's outcome is applied. It may release the charge.
 * - `onCaptured(tx, charge, subject, payment)` and `onCaptureFailed(…)` get what `lockSubject`
 *   returned. Neither runs for a released charge, whose capture is refunded.
 */
@Injectable()
export class ChargePurposes {
  #handlersByPurpose = new Map(CHARGE_PURPOSES.map((purpose) => [purpose, {}]));

  /** Call from a constructor. Several services may each register some of a purpose's handlers. */
  registerHandlers(purpose, handlers) {
    const registered = this.getHandlers(purpose);
    if (!registered) throw new Error(`"${purpose}" is not in CHARGE_PURPOSES`);
    const duplicate = Object.keys(handlers).find((name) => registered[name]);
    if (duplicate) throw new Error(`The charge purpose "${purpose}" has two ${duplicate} handlers`);
    Object.assign(registered, handlers);
  }

  getHandlers(purpose) {
    return this.#handlersByPurpose.get(purpose);
  }

  onModuleInit() {
    for (const [purpose, handlers] of this.#handlersByPurpose) {
      const missing = REQUIRED_HANDLERS.find((name) => !handlers[name]);
      if (missing) throw new Error(`The charge purpose "${purpose}" has no ${missing} handler`);
    }
  }
}
