import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { StaffOnly } from '../../http/access.js';
import { auditListSchema } from '../dto/staffRequests.js';
import { AuditReader } from './auditReader.js';

@Controller('staff/audit')
@StaffOnly()
@Dependencies(AuditReader)
export class StaffAuditController {
  constructor(reader) {
    this.reader = reader;
  }

  @Get()
  @ApiOperation({ summary: 'List audit log entries' })
  @Bind(Query({ schema: auditListSchema }))
  list(query) {
    return this.reader.list(query);
  }
}
