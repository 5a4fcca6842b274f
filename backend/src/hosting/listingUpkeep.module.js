import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { DroppedPhotos } from './droppedPhotos.js';
import { ListingSchedule } from './listingSchedule.js';
import { ListingTrips } from './listingTrips.js';
import { ListingUpkeepController } from './listingUpkeep.controller.js';

/** The parts of keeping a listing that must know of its bookings. */
@Module({
  imports: [AvailabilityModule, ListingsModule],
  controllers: [ListingUpkeepController],
  providers: [DroppedPhotos, ListingSchedule, ListingTrips],
})
export class ListingUpkeepModule {}
