import { Bind, Controller, Dependencies, Get, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { OpenToGuests } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { PhotoLinks } from '../photos/photoLinks.js';
import { Listings } from './listings.js';
import { renderGonePage, renderSharePage } from './renderSharePage.js';

@Controller('share')
@OpenToGuests()
@Dependencies(Database, Listings, PhotoLinks, SETTINGS)
export class ShareController {
  constructor({ db }, listings, photoLinks, { APP_URL }) {
    Object.assign(this, { db, listings, photoLinks, appUrl: APP_URL });
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get the web page behind a shared listing link' })
  @ApiProduces('text/html')
  @ApiOkResponse({ description: 'A page that links into the app.', schema: { type: 'string' } })
  @Bind(IdParam(), Res({ passthrough: true }))
  async page(id, response) {
    try {
      const { listing } = await this.listings.findVisible(this.db, id);
      const photoUrl = this.photoLinks.public(listing.photoIds[0]).cardUrl;
      return renderSharePage(listing, { photoUrl, appUrl: `${this.appUrl}trailers/${id}` });
    } catch (error) {
      // A person is reading this, so an old link gets a page and not JSON.
      if (error.status !== 404) throw error;
      response.status(404);
      return renderGonePage(this.appUrl);
    }
  }
}
