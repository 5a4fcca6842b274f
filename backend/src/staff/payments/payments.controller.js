import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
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
  @Bind(Query({ schema: pageQuerySchema }))
  listFailed(page) {
    return this.failed.list(page);
  }

  @Action('retry')
  retry(staffEmail, id) {
    return this.failed.retry(staffEmail, id);
  }
}
