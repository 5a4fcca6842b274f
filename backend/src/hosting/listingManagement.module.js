import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { CalendarsModule } from '../calendars/calendars.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MaintenanceModule } from '../maintenance/maintenance.module.js';
import { DroppedPhotos } from './droppedPhotos.js';
import { ListingRemoval } from './listingRemoval.js';
import { ListingSchedule } from './listingSchedule.js';
import { ListingTrips } from './listingTrips.js';
import { ListingManagementController } from './listingManagement.controller.js';

/** The parts of managing a listing that must know of its bookings. */
@Module({
  imports: [AvailabilityModule, ListingsModule, BookingsModule, CalendarsModule, MaintenanceModule],
  controllers: [ListingManagementController],
  providers: [DroppedPhotos, ListingRemoval, ListingSchedule, ListingTrips],
  exports: [ListingRemoval],
})
export class ListingManagementModule {}
