import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { reviewSchema } from '@towfolk/domain/reviews';
import { OpenToGuests, Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { ReviewReader } from './reviewReader.js';
import { ReviewsPresenter } from './reviews.presenter.js';
import { ReviewWriting } from './reviewWriting.js';

@Controller()
@Dependencies(ReviewWriting, ReviewReader, ReviewsPresenter)
export class ReviewsController {
  constructor(writing, reader, presenter) {
    Object.assign(this, { writing, reader, presenter });
  }

  @Post('reviews')
  @ApiOperation({ summary: 'Review a completed booking' })
  @Bind(Viewer(), Body({ schema: reviewSchema }))
  async submit(author, written) {
    return this.presenter.forParty({
      review: await this.writing.submit(author.id, written),
      author,
    });
  }

  @Get('bookings/:id/reviews')
  @ApiOperation({ summary: 'Get the reviews of a booking that the caller may read' })
  @Bind(Viewer(), IdParam())
  ofTrip(viewer, bookingId) {
    return this.reader.ofTrip(bookingId, viewer.id);
  }

  @Get('listings/:id/reviews')
  @ApiOperation({ summary: 'List a listing’s published reviews' })
  @OpenToGuests()
  @Bind(IdParam(), Query({ schema: pageQuerySchema }))
  ofListing(listingId, query) {
    return this.reader.listListingReviews(listingId, query);
  }

  @Get('people/:id/reviews')
  @ApiOperation({ summary: 'List the published reviews about a person' })
  @OpenToGuests()
  @Bind(IdParam(), Query({ schema: pageQuerySchema }))
  ofPerson(personId, query) {
    return this.reader.ofPerson(personId, query);
  }
}
