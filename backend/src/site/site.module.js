import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { PlacesModule } from '../places/places.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { SearchModule } from '../search/search.module.js';
import { AppLinkController } from './appLinks.controller.js';
import { CityTrailers } from './cityTrailers.js';
import { ErrorPages } from './errorPages.js';
import { PagesController } from './pages.controller.js';
import { ShareController } from './share.controller.js';
import { SiteLinks } from './siteLinks.js';
import { SitemapsController } from './sitemaps.controller.js';
import { Sitemaps } from './sitemaps.js';

@Module({
  imports: [ListingsModule, PlacesModule, ReviewsModule, SearchModule],
  controllers: [PagesController, ShareController, SitemapsController, AppLinkController],
  providers: [SiteLinks, CityTrailers, Sitemaps, ErrorPages],
})
export class SiteModule {}
