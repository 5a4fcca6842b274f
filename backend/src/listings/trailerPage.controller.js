import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Availability } from '../availability/availability.js';
import { Database } from '../database/database.js';
import { Viewer, ViewerOptional } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { quoteQuerySchema } from './dto/listingRequests.js';
import { Listings } from './listings.js';
import { ListingsPresenter } from './listings.presenter.js';
import { Quotes } from './quotes.js';

@Controller('listings/:id')
@ViewerOptional()
@Dependencies(Database, Listings, Availability, Quotes, ListingsPresenter)
export class TrailerPageController {
  constructor({ db }, listings, availability, quotes, presenter) {
    Object.assign(this, { db, listings, availability, quotes, presenter });
  }

  @Get()
  @ApiOperation({ summary: 'Get a listing; its owner also gets the private fields' })
  @Bind(Viewer(), IdParam())
  async read(viewer, id) {
    const { listing, owner } = await this.listings.findVisible(this.db, id, viewer);
    if (owner.id === viewer?.id) return this.presenter.own(listing, owner);
    // With the tax rate, the assistant can price a trip without signal.
    return { taxRate: listing.taxRate, ...this.presenter.public(listing, owner) };
  }

  @Get('calendar')
  @ApiOperation({ summary: 'Get a listing’s unavailable dates' })
  @Bind(Viewer(), IdParam())
  async calendar(viewer, id) {
    const { listing } = await this.listings.findVisible(this.db, id, viewer);
    return this.availability.calendar(this.db, listing);
  }

  @Get('quote')
  @ApiOperation({ summary: 'Price a trip, and list its pickup and return times' })
  @Bind(Viewer(), IdParam(), Query({ schema: quoteQuerySchema }))
  async quote(viewer, id, stay) {
    const { listing } = await this.listings.findVisible(this.db, id);
    return this.quotes.price(this.db, listing, stay, viewer?.id);
  }
}
