import { Module } from '@nestjs/common';
import { Availability } from './availability.js';
import { OwnerBlocks } from './ownerBlocks.js';

@Module({ providers: [Availability, OwnerBlocks], exports: [Availability, OwnerBlocks] })
export class AvailabilityModule {}
