import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { OpenToGuests } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import {
  nearestQuerySchema,
  pinsQuerySchema,
  priceHelpQuerySchema,
  searchQuerySchema,
} from './dto/searchQueries.js';
import { EmptySearches } from './emptySearches.js';
import { HostListings } from './hostListings.js';
import { PriceHelp } from './priceHelp.js';
import { TopCities } from './topCities.js';
import { TrailerSearch } from './trailerSearch.js';

@Controller()
@OpenToGuests()
@Dependencies(TrailerSearch, TopCities, PriceHelp, HostListings, EmptySearches)
export class SearchController {
  constructor(search, topCities, priceHelp, hostListings, emptySearches) {
    Object.assign(this, { search, topCities, priceHelp, hostListings, emptySearches });
  }

  @Get('listings')
  @ApiOperation({ summary: 'Search listings, nearest first' })
  @Bind(Query({ schema: nearestQuerySchema }))
  async findNearest({ isPreview, ...query }) {
    const page = await this.search.findNearest(query);
    if (page.items.length === 0 && !query.cursor && !isPreview) {
      await this.emptySearches.countSearch(query);
    }
    return page;
  }

  @Get('listings/:id/other-listings')
  @ApiOperation({ summary: 'List the newest other listings of a listing’s host' })
  @Bind(IdParam())
  listOtherListings(listingId) {
    return this.hostListings.listOthers(listingId);
  }

  @Get('map/pins')
  @ApiOperation({ summary: 'Get map pins for the matching listings within bounds' })
  @Bind(Query({ schema: pinsQuerySchema }))
  findPins(query) {
    return this.search.findPins(query);
  }

  @Get('map/listings')
  @ApiOperation({ summary: 'List the matching listings at one map pin' })
  @Bind(Query({ schema: searchQuerySchema }))
  findAtPin(query) {
    return this.search.findAtPin(query);
  }

  @Get('top-cities')
  @ApiOperation({ summary: 'List the cities with the most listings' })
  listTopCities() {
    return this.topCities.list();
  }

  @Get('price-help')
  @ApiOperation({ summary: 'Summarize the day prices of one type near a point' })
  @Bind(Query({ schema: priceHelpQuerySchema }))
  comparePrices(query) {
    return this.priceHelp.around(query);
  }
}
