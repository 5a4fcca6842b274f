import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { balancePaymentSchema } from '@towfolk/domain/balances';
import { claimAnswerSchema, claimReportSchema } from '@towfolk/domain/claims';
import { BalancePayments } from '../balances/balancePayments.js';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { ClaimReader } from './claimReader.js';
import { ClaimReports } from './claimReports.js';

@Controller('bookings/:id/claim')
@Dependencies(ClaimReader, ClaimReports, BalancePayments)
export class ClaimsController {
  constructor(reader, reports, balances) {
    Object.assign(this, { reader, reports, balances });
  }

  @Get()
  @ApiOperation({ summary: 'Get a booking’s damage claim' })
  @Bind(Viewer(), IdParam())
  read(viewer, bookingId) {
    return this.reader.forParty(bookingId, viewer.id);
  }

  @Post()
  @ApiOperation({ summary: 'Report damage, which makes the booking disputed' })
  @Bind(Viewer(), IdParam(), Body({ schema: claimReportSchema }))
  async report(viewer, bookingId, report) {
    await this.reports.report(bookingId, viewer.id, report);
    return this.read(viewer, bookingId);
  }

  @Post('answer')
  @ApiOperation({ summary: 'Answer a damage claim' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: claimAnswerSchema }))
  async answer(viewer, bookingId, answer) {
    await this.reports.answer(bookingId, viewer.id, answer);
    return this.read(viewer, bookingId);
  }

  @Post('pay')
  @ApiOperation({ summary: 'Pay the renter’s damage balance' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: balancePaymentSchema }))
  async pay(viewer, bookingId, payment) {
    await this.balances.payBalance(bookingId, viewer.id, payment);
    return this.read(viewer, bookingId);
  }
}
