import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { StaffOnly } from '../../http/access.js';
import { TripReader } from './tripReader.js';

@Controller('staff/disputes')
@StaffOnly()
@Dependencies(TripReader)
export class StaffDisputesController {
  constructor(reader) {
    this.reader = reader;
  }

  @Get()
  @ApiOperation({ summary: 'List undecided disputes' })
  @Bind(Query({ schema: pageQuerySchema }))
  list(page) {
    return this.reader.listDisputes(page);
  }
}
