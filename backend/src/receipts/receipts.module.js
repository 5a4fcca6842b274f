import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ReceiptMailer } from './receiptMailer.js';
import { ReceiptsController } from './receipts.controller.js';
import { Receipts } from './receipts.js';

@Module({
  imports: [BookingsModule],
  controllers: [ReceiptsController],
  providers: [Receipts, ReceiptMailer],
})
export class ReceiptsModule {}
