import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Put, Query } from '@nestjs/common';
import { pageQuerySchema } from '@towfolk/domain/input';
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
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  list(viewer, query) {
    return this.saved.page(viewer.id, query);
  }

  @Get('ids')
  @Bind(Viewer())
  async ids(viewer) {
    return { ids: await this.saved.idsOf(viewer.id) };
  }

  @Put(':id')
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  add(viewer, listingId) {
    return this.saved.add(viewer.id, listingId);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  remove(viewer, listingId) {
    return this.saved.remove(viewer.id, listingId);
  }
}
