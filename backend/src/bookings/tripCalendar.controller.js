import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { Viewer } from '../http/access.js';
import { createICalendarDownload } from '../http/iCalendar.js';
import { IdParam } from '../http/validation.js';
import { TripCalendar } from './tripCalendar.js';

@Controller('bookings/:id/calendar-event')
@Dependencies(TripCalendar)
export class TripCalendarController {
  constructor(calendar) {
    this.calendar = calendar;
  }

  @Get()
  @ApiOperation({ summary: 'Download an accepted trip as an iCalendar event' })
  @ApiProduces('text/calendar')
  @ApiOkResponse({ description: 'The event.', schema: { type: 'string' } })
  @Bind(Viewer(), IdParam())
  async downloadEvent(viewer, bookingId) {
    return createICalendarDownload(
      'trip.ics',
      await this.calendar.formatDownload(bookingId, viewer.id),
    );
  }
}
