import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { cityAlertSchema } from '@towfolk/domain/cityAlerts';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { CityAlerts } from './cityAlerts.js';

@Controller('city-alerts')
@Dependencies(CityAlerts)
export class CityAlertsController {
  constructor(alerts) {
    this.alerts = alerts;
  }

  @Get()
  @ApiOperation({ summary: 'List the cities where the caller waits for a listing' })
  @Bind(Viewer())
  listAlerts(viewer) {
    return this.alerts.listAlerts(viewer.id);
  }

  @Post()
  @ApiOperation({ summary: 'Ask for one notification when a trailer is listed near a city' })
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: cityAlertSchema }))
  addAlert(viewer, { city }) {
    return this.alerts.addAlert(viewer.id, city);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Cancel a city alert' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  removeAlert(viewer, alertId) {
    return this.alerts.removeAlert(viewer.id, alertId);
  }
}
