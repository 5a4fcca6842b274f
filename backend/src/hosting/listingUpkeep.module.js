import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { DroppedPhotos } from './droppedPhotos.js';
import { ListingRemoval } from './listingRemoval.js';
import { ListingSchedule } from './listingSchedule.js';
import { ListingTrips } from './listingTrips.js';
import { ListingUpkeepController } from './listingUpkeep.controller.js';

/** The parts of keeping a listing that must know of its bookings. */
@Module({
  imports: [AvailabilityModule, ListingsModule, BookingsModule],
  controllers: [ListingUpkeepController],
  providers: [DroppedPhotos, ListingRemoval, ListingSchedule, ListingTrips],
  exports: [ListingRemoval],
})
export class ListingUpkeepModule {}
