import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { DeletedOwnerPayouts } from './deletedOwnerPayouts.js';
import { PayoutAccountController } from './payoutAccount.controller.js';
import { PayoutAccounts } from './payoutAccounts.js';
import { PayoutReturns } from './payoutReturns.js';
import { PayoutScheduler } from './payoutScheduler.js';
import { PayoutTransfers } from './payoutTransfers.js';

const EXPORTED = [DeletedOwnerPayouts, PayoutAccounts, PayoutScheduler, PayoutTransfers];

@Module({
  imports: [LedgerModule, PaymentsModule],
  controllers: [PayoutAccountController],
  providers: [...EXPORTED, PayoutReturns],
  exports: EXPORTED,
})
export class PayoutsModule {}
