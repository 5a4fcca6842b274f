import { Module } from '@nestjs/common';
import { BalancesModule } from '../balances/balances.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { BillCollection } from './billCollection.js';
import { BillDisputes } from './billDisputes.js';
import { BillNotices } from './billNotices.js';
import { BillPayments } from './billPayments.js';
import { BillReader } from './billReader.js';
import { BillsController } from './bills.controller.js';
import { BillsPresenter } from './bills.presenter.js';
import { BillSending } from './billSending.js';
import { BillWithdrawals } from './billWithdrawals.js';

const SHARED = [BillDisputes, BillReader, BillsPresenter, BillWithdrawals];

@Module({
  imports: [BalancesModule, BookingsModule, ChatModule, PaymentsModule],
  controllers: [BillsController],
  providers: [...SHARED, BillCollection, BillNotices, BillPayments, BillSending],
  exports: SHARED,
})
export class BillsModule {}
