import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { PlacesModule } from '../places/places.module.js';
import { Deliveries } from './deliveries.js';
import { FleetSettingsController } from './fleetSettings.controller.js';
import { FleetSettings } from './fleetSettings.js';
import { ListingAreas } from './listingAreas.js';
import { ListingEdits } from './listingEdits.js';
import { Listings } from './listings.js';
import { ListingsPresenter } from './listings.presenter.js';
import { ListingStatus } from './listingStatus.js';
import { OwnListingsController } from './ownListings.controller.js';
import { Quotes } from './quotes.js';
import { TrailerPageController } from './trailerPage.controller.js';

@Module({
  imports: [AvailabilityModule, PlacesModule],
  controllers: [FleetSettingsController, OwnListingsController, TrailerPageController],
  providers: [
    Deliveries,
    FleetSettings,
    Listings,
    ListingAreas,
    ListingEdits,
    ListingStatus,
    ListingsPresenter,
    Quotes,
  ],
  exports: [Deliveries, Listings, ListingEdits, ListingStatus, ListingsPresenter, Quotes],
})
export class ListingsModule {}
