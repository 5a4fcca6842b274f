import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { BalancePayments } from './balancePayments.js';
import { BalancesController } from './balances.controller.js';
import { Balances } from './balances.js';

@Module({
  imports: [BookingsModule, PaymentsModule],
  controllers: [BalancesController],
  providers: [Balances, BalancePayments],
  exports: [Balances, BalancePayments],
})
export class BalancesModule {}
