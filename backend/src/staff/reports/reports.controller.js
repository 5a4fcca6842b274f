import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { MessageHistory } from '../../chat/messageHistory.js';
import { StaffEmail, StaffOnly } from '../../http/access.js';
import { notFound } from '../../http/refusal.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { AuditLog } from '../audit/auditLog.js';
import { reportListSchema } from '../dto/staffRequests.js';
import { ReportDesk } from './reportDesk.js';

@Controller('staff/reports')
@StaffOnly()
@Dependencies(ReportDesk, MessageHistory, AuditLog)
export class StaffReportsController {
  constructor(desk, history, audit) {
    Object.assign(this, { desk, history, audit });
  }

  @Get()
  @ApiOperation({ summary: 'List reports' })
  @Bind(Query({ schema: reportListSchema }))
  list(query) {
    return this.desk.list(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a report' })
  @Bind(IdParam())
  read(id) {
    return this.desk.read(id);
  }

  @Get(':id/messages')
  @ApiOperation({ summary: 'List the messages of a reported conversation; audited' })
  @Bind(StaffEmail(), IdParam(), Query({ schema: pageQuerySchema }))
  async listMessages(staffEmail, id, page) {
    const { conversationId, person } = await this.desk.read(id);
    if (!conversationId) throw notFound('conversation');
    await this.audit.recordConversationRead(staffEmail, {
      userId: person.id,
      note: `Report ${id}`,
    });
    return this.desk.restoreMessages(await this.history.pageForStaff(conversationId, page));
  }

  @Action('close', staffReasonSchema)
  @ApiOperation({ summary: 'Close a report' })
  close(staffEmail, id, outcome) {
    return this.desk.close(staffEmail, id, outcome);
  }
}
