import { Bind, Body, Controller, Dependencies, Get, HttpCode, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Viewer } from '../http/access.js';
import { fleetHoursSchema } from './dto/listingRequests.js';
import { FleetSettings } from './fleetSettings.js';

@Controller('host')
@Dependencies(FleetSettings)
export class FleetSettingsController {
  constructor(settings) {
    this.settings = settings;
  }

  @Get('listing-defaults')
  @ApiOperation({ summary: 'Get the pickup spot and hours that a new listing starts with' })
  @Bind(Viewer())
  readListingDefaults(viewer) {
    return this.settings.readListingDefaults(viewer.id);
  }

  @Put('handover-hours')
  @ApiOperation({ summary: 'Set the handover hours of all the caller’s listings' })
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: fleetHoursSchema }))
  async applyHours(viewer, hours) {
    await this.settings.applyHours(viewer.id, hours);
  }
}
