import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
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
  @Bind(Query({ schema: pageQuerySchema }))
  list(page) {
    return this.reader.listDisputes(page);
  }
}
