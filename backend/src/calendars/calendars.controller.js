import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  calendarFeedQuerySchema,
  calendarImportSchema,
  clashDismissalSchema,
} from '@towfolk/domain/calendars';
import { OpenToGuests, Viewer } from '../http/access.js';
import { createICalendarDownload } from '../http/iCalendar.js';
import { IdParam } from '../http/validation.js';
import { CalendarFeeds } from './calendarFeeds.js';
import { CalendarImports } from './calendarImports.js';

@Controller('listings/:id')
@Dependencies(CalendarFeeds, CalendarImports)
export class CalendarsController {
  constructor(feeds, imports) {
    Object.assign(this, { feeds, imports });
  }

  @Get('calendar-feed')
  @ApiOperation({ summary: 'Get the secret link of a listing’s iCalendar feed' })
  @Bind(Viewer(), IdParam())
  getFeedLink(viewer, id) {
    return this.feeds.getLink(viewer.id, id);
  }

  @Post('calendar-feed/reset')
  @ApiOperation({ summary: 'Replace the feed’s link, which disables the old one' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam())
  resetFeedLink(viewer, id) {
    return this.feeds.resetLink(viewer.id, id);
  }

  @Get('calendar.ics')
  @OpenToGuests()
  @ApiOperation({ summary: 'Download a listing’s iCalendar feed' })
  @ApiProduces('text/calendar')
  @ApiOkResponse({
    description: 'Booked and blocked days as all-day events.',
    schema: { type: 'string' },
  })
  @Bind(IdParam(), Query({ schema: calendarFeedQuerySchema }))
  async downloadFeed(id, { key }) {
    return createICalendarDownload('towfolk.ics', await this.feeds.renderFeed(id, key));
  }

  @Get('calendar-imports')
  @ApiOperation({ summary: 'List a listing’s imported calendars' })
  @Bind(Viewer(), IdParam())
  async listImports(viewer, id) {
    return { items: await this.imports.listOwn(viewer.id, id), nextCursor: null };
  }

  @Post('calendar-imports')
  @ApiOperation({ summary: 'Import another site’s iCalendar feed' })
  @Bind(Viewer(), IdParam(), Body({ schema: calendarImportSchema }))
  addImport(viewer, id, fields) {
    return this.imports.addImport(viewer, id, fields);
  }

  @Post('calendar-imports/:importId/sync')
  @ApiOperation({ summary: 'Sync an imported calendar now' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), IdParam('importId'))
  syncImport(viewer, id, importId) {
    return this.imports.syncNow(viewer, id, importId);
  }

  @Post('calendar-imports/:importId/dismiss-clash')
  @ApiOperation({ summary: 'Mark the imported events on a trip’s days as copies of that trip' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), IdParam('importId'), Body({ schema: clashDismissalSchema }))
  dismissClash(viewer, id, importId, fields) {
    return this.imports.dismissClash(viewer.id, id, importId, fields);
  }

  @Delete('calendar-imports/:importId')
  @ApiOperation({ summary: 'Remove an imported calendar and free its days' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam(), IdParam('importId'))
  removeImport(viewer, id, importId) {
    return this.imports.removeImport(viewer.id, id, importId);
  }
}
