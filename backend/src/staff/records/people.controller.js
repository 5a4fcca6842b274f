import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { peopleListSchema } from '../dto/staffRequests.js';
import { Directory } from './directory.js';
import { RecordReader } from './recordReader.js';
import { Suspensions } from './suspensions.js';

@Controller('staff/people')
@StaffOnly()
@Dependencies(Directory, RecordReader, Suspensions)
export class StaffPeopleController {
  constructor(directory, reader, suspensions) {
    Object.assign(this, { directory, reader, suspensions });
  }

  @Get()
  @Bind(Query({ schema: peopleListSchema }))
  list(query) {
    return this.directory.people(query);
  }

  @Get(':id')
  @Bind(IdParam())
  read(id) {
    return this.reader.person(id);
  }

  @Action('suspend', staffReasonSchema)
  suspend(staffEmail, id, { reason }) {
    return this.suspensions.suspend(staffEmail, id, reason);
  }

  @Action('reinstate', staffReasonSchema)
  reinstate(staffEmail, id, { reason }) {
    return this.suspensions.reinstate(staffEmail, id, reason);
  }
}
