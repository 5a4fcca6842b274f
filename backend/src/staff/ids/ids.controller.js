import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { pageQuerySchema } from '@towfolk/domain/input';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { StaffEmail, StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { idApprovalSchema } from '../dto/staffRequests.js';
import { IdDesk } from './idDesk.js';

@Controller('staff/ids')
@StaffOnly()
@Dependencies(IdDesk)
export class StaffIdsController {
  constructor(desk) {
    this.desk = desk;
  }

  @Get()
  @Bind(Query({ schema: pageQuerySchema }))
  list(page) {
    return this.desk.listWaiting(page);
  }

  @Get(':id')
  @Bind(IdParam())
  read(id) {
    return this.desk.read(id);
  }

  @Get(':id/photos')
  @Bind(StaffEmail(), IdParam())
  viewPhotos(staffEmail, id) {
    return this.desk.viewPhotos(staffEmail, id);
  }

  @Action('approve', idApprovalSchema)
  approve(staffEmail, id, approval) {
    return this.desk.approve(staffEmail, id, approval);
  }

  @Action('reject', staffReasonSchema)
  reject(staffEmail, id, rejection) {
    return this.desk.reject(staffEmail, id, rejection);
  }
}
