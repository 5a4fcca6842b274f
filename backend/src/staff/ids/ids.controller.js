import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { idApprovalSchema } from '@towfolk/domain/verification';
import { StaffEmail, StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { IdDesk } from './idDesk.js';

@Controller('staff/ids')
@StaffOnly()
@Dependencies(IdDesk)
export class StaffIdsController {
  constructor(desk) {
    this.desk = desk;
  }

  @Get()
  @ApiOperation({ summary: 'List the ID checks that await a decision, soonest pickup first' })
  @Bind(Query({ schema: pageQuerySchema }))
  list(page) {
    return this.desk.listWaiting(page);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get an ID check without its photos' })
  @Bind(IdParam())
  read(id) {
    return this.desk.read(id);
  }

  @Get(':id/photos')
  @ApiOperation({ summary: 'Get signed links to an ID check’s photos; audited' })
  @Bind(StaffEmail(), IdParam())
  viewPhotos(staffEmail, id) {
    return this.desk.viewPhotos(staffEmail, id);
  }

  @Action('approve', idApprovalSchema)
  @ApiOperation({ summary: 'Approve an ID check' })
  approve(staffEmail, id, approval) {
    return this.desk.approve(staffEmail, id, approval);
  }

  @Action('reject', staffReasonSchema)
  @ApiOperation({ summary: 'Reject an ID check' })
  reject(staffEmail, id, rejection) {
    return this.desk.reject(staffEmail, id, rejection);
  }
}
