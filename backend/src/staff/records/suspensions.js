import { Dependencies, Injectable } from '@nestjs/common';
import { Accounts } from '../../accounts/accounts.js';
import { RequestClosures } from '../../bookings/requestClosures.js';
import { CLOCK } from '../../config/parts.js';
import { conflict, notFound } from '../../http/refusal.js';
import { Notifier } from '../../notifications/notifier.js';
import { PayoutTransfers } from '../../payouts/payoutTransfers.js';
import { AuditLog } from '../audit/auditLog.js';

/** A suspension ends open requests, holds payouts, and leaves trips that are paid for to finish. */
@Injectable()
@Dependencies(AuditLog, Accounts, RequestClosures, PayoutTransfers, Notifier, CLOCK)
export class Suspensions {
  constructor(audit, accounts, closures, payouts, notifier, clock) {
    Object.assign(this, { audit, accounts, closures, payouts, notifier, clock });
  }

  suspend(staffEmail, personId, reason) {
    return this.audit.act(staffEmail, 'account_suspended', async (tx) => {
      const { id: userId, suspendedAt } = await this.#lockNewestAccount(tx, personId);
      if (suspendedAt) throw conflict('already_decided', 'This account is already suspended.');
      await this.accounts.setSuspension(tx, userId, {
        suspendedAt: this.clock.now(),
        suspensionReason: reason,
      });
      await this.closures.declineAllOf(tx, userId);
      await this.payouts.refreshWaits(tx, userId);
      await this.#tell(tx, userId, {
        title: 'Your account is suspended',
        body: `You can’t book or list for now. If you think this is a mistake, contact support. Reason: ${reason}`,
      });
      return { userId, note: reason };
    });
  }

  reinstate(staffEmail, personId, reason) {
    return this.audit.act(staffEmail, 'account_reinstated', async (tx) => {
      const { id: userId, suspendedAt } = await this.#lockNewestAccount(tx, personId);
      if (!suspendedAt) throw conflict('already_decided', 'This account isn’t suspended.');
      await this.accounts.setSuspension(tx, userId, { suspendedAt: null, suspensionReason: null });
      await this.payouts.refreshWaits(tx, userId);
      await this.#tell(tx, userId, { title: 'Your account is open again', body: reason });
      return { userId, note: reason };
    });
  }

  async #lockNewestAccount(tx, personId) {
    const user = await this.accounts.lock(tx, await this.accounts.findNewestId(tx, personId));
    if (!user) throw notFound('person');
    // Version 1.0.0 kept no hash of the Google id unless the account was suspended.
    if (user.deletedAt && !user.googleSub) {
      throw conflict(
        'account_deleted',
        'This account was deleted before Towfolk could recognize a returning person.',
      );
    }
    return user;
  }

  #tell(tx, userId, notice) {
    return this.notifier.notify(tx, { userId, kind: 'account', link: '/profile', ...notice });
  }
}
