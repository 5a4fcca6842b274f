import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { billDisputeSchema, billPaymentSchema, billSchema } from '@towfolk/domain/bills';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { BillDisputes } from './billDisputes.js';
import { BillPayments } from './billPayments.js';
import { BillReader } from './billReader.js';
import { BillSending } from './billSending.js';
import { BillWithdrawals } from './billWithdrawals.js';

@Controller('bookings/:id/bill')
@Dependencies(BillReader, BillSending, BillPayments, BillDisputes, BillWithdrawals)
export class BillsController {
  constructor(reader, sending, payments, disputes, withdrawals) {
    Object.assign(this, { reader, sending, payments, disputes, withdrawals });
  }

  @Get()
  @ApiOperation({ summary: 'Get a booking’s bill or, for the owner, its draft' })
  @Bind(Viewer(), IdParam())
  readBill(viewer, bookingId) {
    return this.reader.readForParty(bookingId, viewer.id);
  }

  @Post()
  @ApiOperation({ summary: 'Bill late days and listed fees after the return' })
  @Bind(Viewer(), IdParam(), Body({ schema: billSchema }))
  async sendBill(viewer, bookingId, input) {
    await this.sending.sendBill(bookingId, viewer.id, input);
    return this.reader.readLatestBill(bookingId, 'owner');
  }

  @Post('pay')
  @ApiOperation({ summary: 'Pay a bill, on the trip’s card unless another is given' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: billPaymentSchema }))
  async payBill(viewer, bookingId, input) {
    await this.payments.payBill(bookingId, viewer.id, input);
    return this.reader.readLatestBill(bookingId, 'renter');
  }

  @Post('withdraw')
  @ApiOperation({ summary: 'Withdraw a bill that isn’t charged yet' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam())
  async withdrawBill(viewer, bookingId) {
    await this.withdrawals.withdrawBill(bookingId, viewer.id);
    return this.reader.readLatestBill(bookingId, 'owner');
  }

  @Post('dispute')
  @ApiOperation({ summary: 'Dispute a bill, which an agent then decides' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: billDisputeSchema }))
  async disputeBill(viewer, bookingId, input) {
    await this.disputes.disputeBill(bookingId, viewer.id, input);
    return this.reader.readLatestBill(bookingId, 'renter');
  }
}
