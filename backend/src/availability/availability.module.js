import { Module } from '@nestjs/common';
import { Availability } from './availability.js';
import { OwnerBlocks } from './ownerBlocks.js';
import { Reservations } from './reservations.js';

@Module({
  providers: [Availability, OwnerBlocks, Reservations],
  exports: [Availability, OwnerBlocks, Reservations],
})
export class AvailabilityModule {}
