import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { SearchModule } from '../search/search.module.js';
import { SavedController } from './saved.controller.js';
import { SavedTrailers } from './savedTrailers.js';

@Module({
  imports: [ListingsModule, SearchModule],
  controllers: [SavedController],
  providers: [SavedTrailers],
  exports: [SavedTrailers],
})
export class SavedModule {}
