import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { dayChangesSchema } from '@towfolk/domain/listings';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { ListingRemoval } from './listingRemoval.js';
import { ListingSchedule } from './listingSchedule.js';

@Controller('listings/:id')
@Dependencies(ListingSchedule, ListingRemoval)
export class ListingManagementController {
  constructor(schedule, removal) {
    Object.assign(this, { schedule, removal });
  }

  @Delete()
  @ApiOperation({ summary: 'Delete a listing' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  remove(viewer, id) {
    return this.removal.remove(viewer.id, id);
  }

  @Get('schedule')
  @ApiOperation({ summary: 'Get a listing’s blocked dates and trips, as its owner' })
  @Bind(Viewer(), IdParam())
  readSchedule(viewer, id) {
    return this.schedule.read(viewer.id, id);
  }

  @Post('blocked-dates')
  @ApiOperation({ summary: 'Block and free dates' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: dayChangesSchema }))
  changeDays(viewer, id, changes) {
    return this.schedule.changeDays(viewer.id, id, changes);
  }
}
