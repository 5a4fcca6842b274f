import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { CalendarFeeds } from './calendarFeeds.js';
import { CalendarImports } from './calendarImports.js';
import { CalendarReader } from './calendarReader.js';
import { CalendarsController } from './calendars.controller.js';
import { CalendarSync } from './calendarSync.js';

@Module({
  imports: [AvailabilityModule, ListingsModule],
  controllers: [CalendarsController],
  providers: [CalendarFeeds, CalendarImports, CalendarReader, CalendarSync],
  exports: [CalendarFeeds, CalendarImports],
})
export class CalendarsModule {}
