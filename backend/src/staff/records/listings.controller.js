import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { StaffOnly } from '../../http/access.js';
import { IdParam } from '../../http/validation.js';
import { Action } from '../action.js';
import { listingListSchema } from '../dto/staffRequests.js';
import { Directory } from './directory.js';
import { RecordReader } from './recordReader.js';
import { Takedowns } from './takedowns.js';

@Controller('staff/listings')
@StaffOnly()
@Dependencies(Directory, RecordReader, Takedowns)
export class StaffListingsController {
  constructor(directory, reader, takedowns) {
    Object.assign(this, { directory, reader, takedowns });
  }

  @Get()
  @ApiOperation({ summary: 'Look up listings' })
  @Bind(Query({ schema: listingListSchema }))
  list(query) {
    return this.directory.listings(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a listing with its private fields' })
  @Bind(IdParam())
  read(id) {
    return this.reader.listing(id);
  }

  @Action('take-down', staffReasonSchema)
  @ApiOperation({ summary: 'Take a listing down' })
  takeDown(staffEmail, id, { reason }) {
    return this.takedowns.takeDown(staffEmail, id, reason);
  }

  @Action('restore', staffReasonSchema)
  @ApiOperation({ summary: 'Restore a listing that was taken down' })
  restore(staffEmail, id, { reason }) {
    return this.takedowns.restore(staffEmail, id, reason);
  }
}
