import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from '@towfolk/domain/dates';
import { ACCOUNT_CHANGE_HOLD_HOURS } from '@towfolk/domain/payouts';
import { eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { payoutAccounts, payouts } from '../database/schema/payouts.js';
import { invalid } from '../http/refusal.js';
import { Notifier } from '../notifications/notifier.js';
import { GatewayClient } from '../payments/gatewayClient.js';
import { buildAccountChangedNotice } from './payoutNotices.js';
import { isFailedFor, PayoutTransfers } from './payoutTransfers.js';

const belongsTo = (userId) => eq(payoutAccounts.userId, userId);

@Injectable()
@Dependencies(Database, GatewayClient, Accounts, PayoutTransfers, Notifier, CLOCK)
export class PayoutAccounts {
  constructor(database, gateway, accounts, transfers, notifier, clock) {
    Object.assign(this, { database, gateway, accounts, transfers, notifier, clock });
  }

  async findAccount(userId) {
    const [account] = await this.database.db.select().from(payoutAccounts).where(belongsTo(userId));
    return account;
  }

  async saveAccount(userId, bankAccount) {
    const outcome = await this.gateway.savePayoutAccount(userId, bankAccount);
    if (!outcome.ok) throw invalid({ accountNumber: outcome.reason }, 'account_refused');

    return this.database.transaction(async (tx) => {
      const isReplacement = Boolean((await this.accounts.lock(tx, userId)).payoutAccountId);
      // The hold gives an owner time to notice a stranger's change. A correction needs none.
      const wasWorking = isReplacement && !(await tx.$count(payouts, isFailedFor(userId)));
      const updatedAt = this.clock.now();
      const columns = {
        holder: bankAccount.holder,
        accountType: bankAccount.accountType,
        last4: bankAccount.accountNumber.slice(-4),
        updatedAt,
        ...(wasWorking && { heldUntil: addHours(updatedAt, ACCOUNT_CHANGE_HOLD_HOURS) }),
      };
      await this.accounts.update(tx, userId, { payoutAccountId: outcome.ref });
      const [account] = await tx
        .insert(payoutAccounts)
        .values({ userId, ...columns })
        .onConflictDoUpdate({ target: payoutAccounts.userId, set: columns })
        .returning();
      if (isReplacement) await this.notifier.notify(tx, buildAccountChangedNotice(account));
      await this.transfers.refreshWaits(tx, userId);
      return account;
    });
  }

  async eraseAccount(tx, userId) {
    await tx.delete(payoutAccounts).where(belongsTo(userId));
  }
}
