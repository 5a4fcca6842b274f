import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import {
  reminderKindField,
  reminderSchema,
  returnProblemSchema,
  serviceItemSchema,
} from '@towfolk/domain/maintenance';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { Maintenance } from './maintenance.js';
import { ReturnProblems } from './returnProblems.js';

@Controller()
@Dependencies(Maintenance, ReturnProblems)
export class MaintenanceController {
  constructor(maintenance, returnProblems) {
    Object.assign(this, { maintenance, returnProblems });
  }

  @Get('listings/:id/reminders')
  @ApiOperation({ summary: 'List a listing’s maintenance reminders' })
  @Bind(Viewer(), IdParam())
  async listReminders(viewer, id) {
    return { items: await this.maintenance.listReminders(viewer.id, id), nextCursor: null };
  }

  @Put('listings/:id/reminders/:kind')
  @ApiOperation({ summary: 'Set or clear a maintenance reminder' })
  @HttpCode(204)
  @Bind(
    Viewer(),
    IdParam(),
    Param('kind', { schema: reminderKindField }),
    Body({ schema: reminderSchema }),
  )
  setReminder(viewer, id, kind, { dueOn }) {
    return this.maintenance.setReminder(viewer.id, id, kind, dueOn);
  }

  @Get('listings/:id/service-items')
  @ApiOperation({ summary: 'List a listing’s service log' })
  @Bind(Viewer(), IdParam(), Query({ schema: pageQuerySchema }))
  listServiceItems(viewer, id, query) {
    return this.maintenance.listServiceItems(viewer.id, id, query);
  }

  @Put('listings/:id/service-items/:itemId')
  @ApiOperation({ summary: 'Create or replace a service item' })
  @Bind(Viewer(), IdParam(), IdParam('itemId'), Body({ schema: serviceItemSchema }))
  saveServiceItem(viewer, id, itemId, fields) {
    return this.maintenance.saveServiceItem(viewer.id, id, itemId, fields);
  }

  @Delete('listings/:id/service-items/:itemId')
  @ApiOperation({ summary: 'Delete a service item' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam(), IdParam('itemId'))
  deleteServiceItem(viewer, id, itemId) {
    return this.maintenance.deleteServiceItem(viewer.id, id, itemId);
  }

  @Get('bookings/:id/service-items')
  @ApiOperation({ summary: 'List the service items made from a trip’s return inspection' })
  @Bind(Viewer(), IdParam())
  async listTripServiceItems(viewer, id) {
    return { items: await this.returnProblems.listServiceItems(viewer.id, id), nextCursor: null };
  }

  @Post('bookings/:id/service-items')
  @ApiOperation({ summary: 'Make a service item from a problem marked at the return' })
  @Bind(Viewer(), IdParam(), Body({ schema: returnProblemSchema }))
  createTripServiceItem(viewer, id, { checkId }) {
    return this.returnProblems.createServiceItem(viewer.id, id, checkId);
  }
}
