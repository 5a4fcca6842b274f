import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { StaffOnly } from '../../http/access.js';
import { Action } from '../action.js';
import { FailedPayments } from './failedPayments.js';

@Controller('staff/payments')
@StaffOnly()
@Dependencies(FailedPayments)
export class StaffPaymentsController {
  constructor(failed) {
    this.failed = failed;
  }

  @Get()
  @ApiOperation({ summary: 'List failed payments and payouts' })
  @Bind(Query({ schema: pageQuerySchema }))
  listFailed(page) {
    return this.failed.list(page);
  }

  @Action('retry')
  @ApiOperation({ summary: 'Retry a failed payment or payout' })
  retry(staffEmail, id) {
    return this.failed.retry(staffEmail, id);
  }
}
