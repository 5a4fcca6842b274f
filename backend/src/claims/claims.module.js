import { Module } from '@nestjs/common';
import { BalancesModule } from '../balances/balances.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ClaimDecisions } from './claimDecisions.js';
import { ClaimReader } from './claimReader.js';
import { ClaimReports } from './claimReports.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsPresenter } from './claims.presenter.js';

@Module({
  imports: [BalancesModule, BookingsModule],
  controllers: [ClaimsController],
  providers: [ClaimReports, ClaimDecisions, ClaimReader, ClaimsPresenter],
  exports: [ClaimReports, ClaimDecisions, ClaimsPresenter],
})
export class ClaimsModule {}
