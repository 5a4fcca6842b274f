import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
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
  @ApiOperation({ summary: 'Look up people' })
  @Bind(Query({ schema: peopleListSchema }))
  list(query) {
    return this.directory.people(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a person’s account' })
  @Bind(IdParam())
  read(id) {
    return this.reader.person(id);
  }

  @Action('suspend', staffReasonSchema)
  @ApiOperation({ summary: 'Suspend an account' })
  suspend(staffEmail, id, { reason }) {
    return this.suspensions.suspend(staffEmail, id, reason);
  }

  @Action('reinstate', staffReasonSchema)
  @ApiOperation({ summary: 'Reinstate a suspended account' })
  reinstate(staffEmail, id, { reason }) {
    return this.suspensions.reinstate(staffEmail, id, reason);
  }
}
