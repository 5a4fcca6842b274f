import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { MessageHistory } from '../../chat/messageHistory.js';
import { StaffOnly } from '../../http/access.js';
import { notFound } from '../../http/refusal.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { reportListSchema } from '../dto/staffRequests.js';
import { ReportDesk } from './reportDesk.js';

@Controller('staff/reports')
@StaffOnly()
@Dependencies(ReportDesk, MessageHistory)
export class StaffReportsController {
  constructor(desk, history) {
    Object.assign(this, { desk, history });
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
  @ApiOperation({ summary: 'List the messages of a reported conversation' })
  @Bind(IdParam(), Query({ schema: pageQuerySchema }))
  async listMessages(id, page) {
    const { conversationId } = await this.desk.read(id);
    if (!conversationId) throw notFound('conversation');
    return this.desk.restoreMessages(await this.history.pageForStaff(conversationId, page));
  }

  @Action('close', staffReasonSchema)
  @ApiOperation({ summary: 'Close a report' })
  close(staffEmail, id, outcome) {
    return this.desk.close(staffEmail, id, outcome);
  }
}
