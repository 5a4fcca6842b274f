import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { claimDecisionSchema } from '@towfolk/domain/claims';
import { pageQuerySchema } from '@towfolk/domain/input';
import {
  handoverConfirmationSchema,
  refundSchema,
  staffCancellationSchema,
  staffReasonSchema,
} from '@towfolk/domain/staff';
import { StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { tripListSchema } from '../dto/staffRequests.js';
import { Directory } from '../records/directory.js';
import { TripDesk } from './tripDesk.js';
import { TripReader } from './tripReader.js';

@Controller('staff/bookings')
@StaffOnly()
@Dependencies(Directory, TripReader, TripDesk)
export class StaffBookingsController {
  constructor(directory, reader, desk) {
    Object.assign(this, { directory, reader, desk });
  }

  @Get()
  @Bind(Query({ schema: tripListSchema }))
  list(query) {
    return this.directory.trips(query);
  }

  @Get(':id')
  @Bind(IdParam())
  read(id) {
    return this.reader.read(id);
  }

  @Get(':id/messages')
  @Bind(IdParam(), Query({ schema: pageQuerySchema }))
  listMessages(id, page) {
    return this.reader.listMessages(id, page);
  }

  @Action('confirm', handoverConfirmationSchema)
  confirmHandover(staffEmail, id, confirmation) {
    return this.desk.confirmHandover(staffEmail, id, confirmation);
  }

  @Action('cancel', staffCancellationSchema)
  cancel(staffEmail, id, cancellation) {
    return this.desk.cancel(staffEmail, id, cancellation);
  }

  @Action('refund', refundSchema)
  refund(staffEmail, id, refund) {
    return this.desk.refund(staffEmail, id, refund);
  }

  @Action('dispute', staffReasonSchema)
  openDispute(staffEmail, id, report) {
    return this.desk.openDispute(staffEmail, id, report);
  }

  @Action('decide', claimDecisionSchema)
  decide(staffEmail, id, decision) {
    return this.desk.decide(staffEmail, id, decision);
  }
}
