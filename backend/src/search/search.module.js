import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.js';
import { PriceHelp } from './priceHelp.js';
import { SearchController } from './search.controller.js';
import { SearchPresenter } from './search.presenter.js';
import { TopCities } from './topCities.js';
import { TrailerSearch } from './trailerSearch.js';
import { ZoneCalendar } from './zoneCalendar.js';

@Module({
  imports: [PlacesModule],
  controllers: [SearchController],
  providers: [TrailerSearch, ZoneCalendar, TopCities, PriceHelp, SearchPresenter],
  exports: [SearchPresenter],
})
export class SearchModule {}
