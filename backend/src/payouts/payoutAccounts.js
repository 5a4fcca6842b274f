import { Dependencies, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { payoutAccounts } from '../database/schema/payouts.js';
import { invalid } from '../http/refusal.js';
import { Notifier } from '../notifications/notifier.js';
import { GatewayClient } from '../payments/gatewayClient.js';
import { accountChangedNotice } from './payoutNotices.js';
import { PayoutReleases } from './payoutReleases.js';

@Injectable()
@Dependencies(Database, GatewayClient, Accounts, PayoutReleases, Notifier, CLOCK)
export class PayoutAccounts {
  constructor(database, gateway, accounts, releases, notifier, clock) {
    Object.assign(this, { database, gateway, accounts, releases, notifier, clock });
  }

  async find(userId) {
    const [account] = await this.database.db
      .select()
      .from(payoutAccounts)
      .where(eq(payoutAccounts.userId, userId));
    return account;
  }

  async save(userId, bankAccount) {
    const outcome = await this.gateway.savePayoutAccount({ userId, ...bankAccount });
    if (!outcome.ok) throw invalid({ accountNumber: outcome.reason }, 'account_refused');
    const kept = {
      holder: bankAccount.holder,
      last4: bankAccount.accountNumber.slice(-4),
      updatedAt: this.clock.now(),
    };

    return this.database.transaction(async (tx) => {
      const before = await this.accounts.lock(tx, userId);
      await this.accounts.update(tx, userId, { payoutAccountId: outcome.ref });
      const [account] = await tx
        .insert(payoutAccounts)
        .values({ userId, ...kept })
        .onConflictDoUpdate({ target: payoutAccounts.userId, set: kept })
        .returning();
      if (before.payoutAccountId) await this.notifier.notify(tx, accountChangedNotice(account));
      await this.releases.resumeFor(tx, userId);
      return account;
    });
  }
}
