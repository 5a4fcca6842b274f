import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutAccountController } from './payoutAccount.controller.js';
import { PayoutAccounts } from './payoutAccounts.js';
import { PayoutReleases } from './payoutReleases.js';
import { Payouts } from './payouts.js';

@Module({
  imports: [PaymentsModule],
  controllers: [PayoutAccountController],
  providers: [Payouts, PayoutReleases, PayoutAccounts],
  exports: [Payouts, PayoutAccounts],
})
export class PayoutsModule {}
