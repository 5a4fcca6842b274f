import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { BalancePayments } from './balancePayments.js';
import { ClaimDecisions } from './claimDecisions.js';
import { ClaimReader } from './claimReader.js';
import { ClaimReports } from './claimReports.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsPresenter } from './claims.presenter.js';

@Module({
  imports: [BookingsModule, PaymentsModule, PayoutsModule],
  controllers: [ClaimsController],
  providers: [ClaimReports, ClaimDecisions, BalancePayments, ClaimReader, ClaimsPresenter],
  exports: [ClaimReports, ClaimDecisions, ClaimsPresenter],
})
export class ClaimsModule {}
