import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  balanceListSchema,
  balancePaymentSchema,
  balanceWaiverSchema,
} from '@towfolk/domain/balances';
import { BookingViews } from '../bookings/bookingViews.js';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { BalancePayments } from './balancePayments.js';
import { Balances } from './balances.js';

@Controller()
@Dependencies(Balances, BalancePayments, BookingViews)
export class BalancesController {
  constructor(balances, payments, views) {
    Object.assign(this, { balances, payments, views });
  }

  @Get('balances')
  @ApiOperation({ summary: 'List the unpaid balances that the caller owes or is owed' })
  @Bind(Viewer(), Query({ schema: balanceListSchema }))
  listDue(viewer, query) {
    return this.balances.listDueFor(viewer.id, query);
  }

  @Post('bookings/:id/balance/pay')
  @ApiOperation({ summary: 'Pay all that the renter owes on a booking' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: balancePaymentSchema }))
  async payBalance(viewer, bookingId, payment) {
    await this.payments.payBalance(bookingId, viewer.id, payment);
    return this.views.readForParty(bookingId, viewer.id);
  }

  @Post('balances/:id/waive')
  @ApiOperation({ summary: 'Waive the owner’s share of an unpaid balance' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam(), Body({ schema: balanceWaiverSchema }))
  waiveOwnerShare(viewer, id, waiver) {
    return this.balances.waiveOwnerShare(id, viewer.id, waiver);
  }
}
