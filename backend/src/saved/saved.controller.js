import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Put, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { withOptionalDates } from '@towfolk/domain/search';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { SavedTrailers } from './savedTrailers.js';

@Controller('saved-trailers')
@Dependencies(SavedTrailers)
export class SavedController {
  constructor(saved) {
    this.saved = saved;
  }

  @Get()
  @ApiOperation({ summary: 'List the caller’s saved listings' })
  @Bind(Viewer(), Query({ schema: withOptionalDates(pageQuerySchema) }))
  list(viewer, query) {
    return this.saved.page(viewer.id, query);
  }

  @Get('ids')
  @ApiOperation({ summary: 'Get the ids of the caller’s saved listings' })
  @Bind(Viewer())
  async ids(viewer) {
    return { ids: await this.saved.idsOf(viewer.id) };
  }

  @Put(':id')
  @ApiOperation({ summary: 'Save a listing' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  add(viewer, listingId) {
    return this.saved.add(viewer.id, listingId);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Remove a saved listing' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  remove(viewer, listingId) {
    return this.saved.remove(viewer.id, listingId);
  }
}
