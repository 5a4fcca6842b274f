import {
  applyDecorators,
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  Param,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { OpenToGuests } from '../http/access.js';
import { sitemapFileSchema } from './dto/siteQueries.js';
import { SiteLinks } from './siteLinks.js';
import { Sitemaps } from './sitemaps.js';

// A sitemap reads thousands of rows.
const SITEMAP_RATE = { default: { limit: 120 } };

const UNCRAWLED_PATHS = ['/backoffice', '/find', '/open'];

const GetSitemap = (path) =>
  applyDecorators(Get(path), Throttle(SITEMAP_RATE), Header('Content-Type', 'application/xml'));

@Controller()
@ApiExcludeController()
@OpenToGuests()
@Dependencies(Sitemaps, SiteLinks)
export class SitemapsController {
  constructor(sitemaps, links) {
    Object.assign(this, { sitemaps, links });
  }

  @Get('robots.txt')
  @Header('Content-Type', 'text/plain')
  getRobotsFile() {
    return [
      'User-agent: *',
      ...UNCRAWLED_PATHS.map((path) => `Disallow: ${path}`),
      `Sitemap: ${this.links.toAbsolute('/sitemap.xml')}\n`,
    ].join('\n');
  }

  @GetSitemap('sitemap.xml')
  getRoot() {
    return this.sitemaps.renderRoot();
  }

  @GetSitemap('sitemap-:fileNumber-of-:fileCount.xml')
  @Bind(Param({ schema: sitemapFileSchema }))
  getFile(file) {
    return this.sitemaps.renderFile(file);
  }
}
