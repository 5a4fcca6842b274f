import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { agentReplySchema, outreachSchema, ticketClosingSchema } from '@towfolk/domain/support';
import { MessageHistory } from '../../chat/messageHistory.js';
import { StaffEmail, StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { AuditLog } from '../audit/auditLog.js';
import { assignmentSchema, ticketListSchema } from '../dto/staffRequests.js';
import { TicketDesk } from './ticketDesk.js';
import { TicketReader } from './ticketReader.js';

@Controller('staff/tickets')
@StaffOnly()
@Dependencies(TicketReader, TicketDesk, MessageHistory, AuditLog)
export class StaffTicketsController {
  constructor(reader, desk, history, audit) {
    Object.assign(this, { reader, desk, history, audit });
  }

  @Get()
  @ApiOperation({ summary: 'List tickets' })
  @Bind(StaffEmail(), Query({ schema: ticketListSchema }))
  list(staffEmail, query) {
    return this.reader.list(staffEmail, query);
  }

  @Post()
  @ApiOperation({ summary: 'Open a ticket with a message to a person' })
  @Bind(StaffEmail(), Body({ schema: outreachSchema }))
  reachOut(staffEmail, outreach) {
    return this.desk.reachOut(staffEmail, outreach);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a ticket' })
  @Bind(IdParam())
  read(id) {
    return this.reader.read(id);
  }

  @Get(':id/messages')
  @ApiOperation({ summary: 'List a ticket’s messages; audited' })
  @Bind(StaffEmail(), IdParam(), Query({ schema: pageQuerySchema }))
  async listMessages(staffEmail, id, page) {
    const { conversationId, person } = await this.reader.read(id);
    await this.audit.recordConversationRead(staffEmail, { userId: person.id, ticketId: id });
    return this.history.pageForStaff(conversationId, page);
  }

  @Action('answer', agentReplySchema)
  @ApiOperation({ summary: 'Answer a ticket' })
  answer(staffEmail, id, reply) {
    return this.desk.answer(staffEmail, id, reply);
  }

  @Action('assign', assignmentSchema)
  @ApiOperation({ summary: 'Assign or unassign a ticket' })
  assign(staffEmail, id, assignment) {
    return this.desk.assign(staffEmail, id, assignment);
  }

  @Action('close', ticketClosingSchema)
  @ApiOperation({ summary: 'Close a ticket' })
  close(staffEmail, id, closing) {
    return this.desk.close(staffEmail, id, closing);
  }

  @Action('reopen')
  @ApiOperation({ summary: 'Reopen a closed ticket' })
  reopen(staffEmail, id) {
    return this.desk.reopen(staffEmail, id);
  }
}
