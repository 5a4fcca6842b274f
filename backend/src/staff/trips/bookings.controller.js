import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { claimDecisionSchema } from '@towfolk/domain/claims';
import { pageQuerySchema } from '@towfolk/domain/input';
import {
  disputeSchema,
  handoverConfirmationSchema,
  handoverRecordSchema,
  refundSchema,
  staffCancellationSchema,
  staffReasonSchema,
} from '@towfolk/domain/staff';
import { StaffEmail, StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { AuditLog } from '../audit/auditLog.js';
import { tripListSchema } from '../dto/staffRequests.js';
import { Directory } from '../records/directory.js';
import { TripDesk } from './tripDesk.js';
import { TripReader } from './tripReader.js';

@Controller('staff/bookings')
@StaffOnly()
@Dependencies(Directory, TripReader, TripDesk, AuditLog)
export class StaffBookingsController {
  constructor(directory, reader, desk, audit) {
    Object.assign(this, { directory, reader, desk, audit });
  }

  @Get()
  @ApiOperation({ summary: 'Look up bookings' })
  @Bind(Query({ schema: tripListSchema }))
  list(query) {
    return this.directory.trips(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a booking with its inspections, claim and payments' })
  @Bind(IdParam())
  read(id) {
    return this.reader.read(id);
  }

  @Get(':id/messages')
  @ApiOperation({ summary: 'List the messages between a booking’s parties; audited' })
  @Bind(StaffEmail(), IdParam(), Query({ schema: pageQuerySchema }))
  async listMessages(staffEmail, id, page) {
    const messages = await this.reader.listMessages(id, page);
    await this.audit.recordConversationRead(staffEmail, { bookingId: id });
    return messages;
  }

  @Action('confirm', handoverConfirmationSchema)
  @ApiOperation({ summary: 'Confirm a pickup or return for a party who hasn’t' })
  confirmHandover(staffEmail, id, confirmation) {
    return this.desk.confirmHandover(staffEmail, id, confirmation);
  }

  @Action('record', handoverRecordSchema)
  @ApiOperation({ summary: 'Record a pickup or return that neither party recorded' })
  recordHandover(staffEmail, id, record) {
    return this.desk.recordHandover(staffEmail, id, record);
  }

  @Action('cancel', staffCancellationSchema)
  @ApiOperation({ summary: 'Cancel a booking on behalf of either party' })
  cancel(staffEmail, id, cancellation) {
    return this.desk.cancel(staffEmail, id, cancellation);
  }

  @Action('refund', refundSchema)
  @ApiOperation({ summary: 'Refund the renter at Towfolk’s cost' })
  refund(staffEmail, id, refund) {
    return this.desk.refund(staffEmail, id, refund);
  }

  @Action('dispute', disputeSchema)
  @ApiOperation({
    summary: 'Dispute an active booking whose trailer is missing, wrecked or stolen',
  })
  openDispute(staffEmail, id, report) {
    return this.desk.openDispute(staffEmail, id, report);
  }

  @Action('withdraw-dispute', staffReasonSchema)
  @ApiOperation({
    summary: 'Withdraw a dispute opened before the return; the booking is active again',
  })
  withdrawDispute(staffEmail, id, withdrawal) {
    return this.desk.withdrawDispute(staffEmail, id, withdrawal);
  }

  @Action('decide', claimDecisionSchema)
  @ApiOperation({ summary: 'Decide a dispute, which completes the booking' })
  decide(staffEmail, id, decision) {
    return this.desk.decide(staffEmail, id, decision);
  }
}
