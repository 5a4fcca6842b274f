import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { PlacesModule } from '../places/places.module.js';
import { EmptySearches } from './emptySearches.js';
import { HostListings } from './hostListings.js';
import { PriceHelp } from './priceHelp.js';
import { SearchController } from './search.controller.js';
import { SearchPresenter } from './search.presenter.js';
import { TopCities } from './topCities.js';
import { TrailerSearch } from './trailerSearch.js';
import { ZoneCalendar } from './zoneCalendar.js';

@Module({
  imports: [ListingsModule, PlacesModule],
  controllers: [SearchController],
  providers: [
    TrailerSearch,
    ZoneCalendar,
    TopCities,
    PriceHelp,
    HostListings,
    EmptySearches,
    SearchPresenter,
  ],
  exports: [TrailerSearch, EmptySearches, TopCities, HostListings, SearchPresenter],
})
export class SearchModule {}
