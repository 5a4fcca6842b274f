import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';
import { pageQuerySchema } from '@towfolk/domain/input';
import { agentReplySchema, outreachSchema, ticketClosingSchema } from '@towfolk/domain/support';
import { MessageHistory } from '../../chat/messageHistory.js';
import { StaffEmail, StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { assignmentSchema, ticketListSchema } from '../dto/staffRequests.js';
import { TicketDesk } from './ticketDesk.js';
import { TicketReader } from './ticketReader.js';

@Controller('staff/tickets')
@StaffOnly()
@Dependencies(TicketReader, TicketDesk, MessageHistory)
export class StaffTicketsController {
  constructor(reader, desk, history) {
    Object.assign(this, { reader, desk, history });
  }

  @Get()
  @Bind(StaffEmail(), Query({ schema: ticketListSchema }))
  list(staffEmail, query) {
    return this.reader.list(staffEmail, query);
  }

  @Post()
  @Bind(StaffEmail(), Body({ schema: outreachSchema }))
  reachOut(staffEmail, outreach) {
    return this.desk.reachOut(staffEmail, outreach);
  }

  @Get(':id')
  @Bind(IdParam())
  read(id) {
    return this.reader.read(id);
  }

  @Get(':id/messages')
  @Bind(IdParam(), Query({ schema: pageQuerySchema }))
  async listMessages(id, page) {
    return this.history.page((await this.reader.read(id)).conversationId, page);
  }

  @Action('answer', agentReplySchema)
  answer(staffEmail, id, reply) {
    return this.desk.answer(staffEmail, id, reply);
  }

  @Action('assign', assignmentSchema)
  assign(staffEmail, id, assignment) {
    return this.desk.assign(staffEmail, id, assignment);
  }

  @Action('close', ticketClosingSchema)
  close(staffEmail, id, closing) {
    return this.desk.close(staffEmail, id, closing);
  }

  @Action('reopen')
  reopen(staffEmail, id) {
    return this.desk.reopen(staffEmail, id);
  }
}
