import { Bind, Controller, Dependencies, Get, Res, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { findUnbookableReason } from '@towfolk/domain/listings';
import { getSharePath, SIGN_FILE_NAME } from '@towfolk/domain/site';
import { Database } from '../database/database.js';
import { OpenToGuests, Viewer } from '../http/access.js';
import { conflict } from '../http/refusal.js';
import { IdParam } from '../http/validation.js';
import { Listings } from '../listings/listings.js';
import { ListingsPresenter } from '../listings/listings.presenter.js';
import { PDF_RATE } from '../pdf/pdfRate.js';
import { ReviewReader } from '../reviews/reviewReader.js';
import { HostListings } from '../search/hostListings.js';
import { renderErrorPage } from './pages/messagePages.js';
import { renderTrailerPage } from './pages/trailerPage.js';
import { SiteLinks } from './siteLinks.js';

const REVIEW_COUNT = 4;
const OTHER_LISTING_COUNT = 3;

const TRAILER_GONE = {
  title: 'This trailer isn’t available',
  message: 'Its host may have paused or removed the listing. There may be another near you.',
};

@Controller()
@Dependencies(Database, Listings, ListingsPresenter, ReviewReader, HostListings, SiteLinks)
export class ShareController {
  constructor({ db }, listings, presenter, reviews, hostListings, links) {
    Object.assign(this, { db, listings, presenter, reviews, hostListings, links });
  }

  @Get('share/:id')
  @OpenToGuests()
  @ApiOperation({ summary: 'Get the web page behind a shared listing link' })
  @ApiProduces('text/html')
  @ApiOkResponse({ description: 'A page that links into the app.', schema: { type: 'string' } })
  @Bind(IdParam(), Res({ passthrough: true }))
  async getTrailerPage(id, response) {
    try {
      const [{ listing, owner }, reviews, others] = await Promise.all([
        this.listings.findVisible(this.db, id),
        this.reviews.listListingReviews(id, { limit: REVIEW_COUNT }),
        this.hostListings.listOthers(id),
      ]);
      return renderTrailerPage(this.links, this.presenter.public(listing, owner), {
        reviews: reviews.items,
        otherCards: others.items.slice(0, OTHER_LISTING_COUNT),
      });
    } catch (error) {
      if (error.status !== 404) throw error;
      response.status(404);
      return renderErrorPage(this.links, TRAILER_GONE);
    }
  }

  @Get('listings/:id/sign')
  @Throttle(PDF_RATE)
  @ApiOperation({ summary: 'Download a printable sign whose QR code opens the listing’s page' })
  @ApiProduces('application/pdf')
  @ApiOkResponse({ description: 'The sign.', schema: { type: 'string', format: 'binary' } })
  @Bind(Viewer(), IdParam())
  async downloadSign(viewer, id) {
    const listing = await this.listings.findOwn(this.db, id, viewer.id);
    if (findUnbookableReason(listing, viewer)) {
      throw conflict('listing_hidden', 'Renters can’t see this listing, so it has no sign yet.');
    }
    // Imported on first use: pdfkit and its fonts would slow every boot.
    const { renderSign } = await import('./renderSign.js');
    return new StreamableFile(await renderSign(listing, this.links.toAbsolute(getSharePath(id))), {
      type: 'application/pdf',
      disposition: `attachment; filename="${SIGN_FILE_NAME}"`,
    });
  }
}
