import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { OpenToGuests } from '../http/access.js';
import { pinsQuerySchema, priceHelpQuerySchema, searchQuerySchema } from './dto/searchQueries.js';
import { PriceHelp } from './priceHelp.js';
import { TopCities } from './topCities.js';
import { TrailerSearch } from './trailerSearch.js';

@Controller()
@OpenToGuests()
@Dependencies(TrailerSearch, TopCities, PriceHelp)
export class SearchController {
  constructor(search, topCities, priceHelp) {
    Object.assign(this, { search, topCities, priceHelp });
  }

  @Get('listings')
  @Bind(Query({ schema: searchQuerySchema }))
  findNearest(query) {
    return this.search.findNearest(query);
  }

  @Get('map/pins')
  @Bind(Query({ schema: pinsQuerySchema }))
  findPins(query) {
    return this.search.findPins(query);
  }

  @Get('map/listings')
  @Bind(Query({ schema: searchQuerySchema }))
  findAtPin(query) {
    return this.search.findAtPin(query);
  }

  @Get('top-cities')
  listTopCities() {
    return this.topCities.list();
  }

  @Get('price-help')
  @Bind(Query({ schema: priceHelpQuerySchema }))
  comparePrices(query) {
    return this.priceHelp.around(query);
  }
}
