import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { billDecisionSchema } from '@towfolk/domain/bills';
import { pageQuerySchema } from '@towfolk/domain/input';
import { StaffOnly } from '../../http/access.js';
import { Action } from '../action.js';
import { BillDesk } from './billDesk.js';

@Controller('staff/bills')
@StaffOnly()
@Dependencies(BillDesk)
export class StaffBillsController {
  constructor(desk) {
    this.desk = desk;
  }

  @Get()
  @ApiOperation({ summary: 'List the bookings whose bills wait for a decision' })
  @Bind(Query({ schema: pageQuerySchema }))
  listBills(page) {
    return this.desk.listBillsInReview(page);
  }

  @Action('decide', billDecisionSchema)
  @ApiOperation({ summary: 'Decide the bill of the booking with this id' })
  decideBill(staffEmail, bookingId, decision) {
    return this.desk.decideBill(staffEmail, bookingId, decision);
  }
}
