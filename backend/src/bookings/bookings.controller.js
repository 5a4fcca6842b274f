import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { paymentSourceSchema } from '@towfolk/domain/payments';
import {
  bookingListSchema,
  bookingRequestSchema,
  cancelSchema,
  declineSchema,
} from '@towfolk/domain/trips';
import { VerifiedOnly, Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { Acceptances } from './acceptances.js';
import { BookingReader } from './bookingReader.js';
import { BookingRequests } from './bookingRequests.js';
import { BookingViews } from './bookingViews.js';
import { Cancellations } from './cancellations.js';
import { CardReplacements } from './cardReplacements.js';
import { FailedCollections } from './failedCollections.js';

@Controller('bookings')
@Dependencies(
  BookingRequests,
  Acceptances,
  Cancellations,
  CardReplacements,
  FailedCollections,
  BookingReader,
  BookingViews,
)
export class BookingsController {
  constructor(requests, acceptances, cancellations, replacements, collections, reader, views) {
    Object.assign(this, {
      requests,
      acceptances,
      cancellations,
      replacements,
      collections,
      reader,
      views,
    });
  }

  @Post()
  @ApiOperation({ summary: 'Request a booking and authorize the card; idempotent by id' })
  @VerifiedOnly()
  @Bind(Viewer(), Body({ schema: bookingRequestSchema }))
  async request(viewer, request) {
    await this.requests.createRequest(viewer.id, request);
    return this.views.readForParty(request.id, viewer.id);
  }

  @Get()
  @ApiOperation({ summary: 'List the caller’s bookings' })
  @Bind(Viewer(), Query({ schema: bookingListSchema }))
  list(viewer, query) {
    return this.reader.listFor(viewer.id, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a booking with the actions open to the caller' })
  @Bind(Viewer(), IdParam())
  read(viewer, id) {
    return this.views.readForParty(id, viewer.id);
  }

  @Post(':id/card')
  @ApiOperation({ summary: 'Move a request whose charge failed to another card' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: paymentSourceSchema }))
  async replaceCard(viewer, id, source) {
    await this.replacements.replaceCard(id, viewer.id, source);
    return this.views.readForParty(id, viewer.id);
  }

  @Post(':id/accept')
  @ApiOperation({ summary: 'Accept a request and capture its payment' })
  @HttpCode(200)
  @VerifiedOnly()
  @Bind(Viewer(), IdParam())
  async accept(viewer, id) {
    await this.acceptances.acceptRequest(id, viewer.id);
    return this.views.readForParty(id, viewer.id);
  }

  @Post(':id/decline')
  @ApiOperation({ summary: 'Decline a request and void its authorization' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: declineSchema }))
  async decline(viewer, id, answer) {
    await this.cancellations.declineRequest(id, viewer.id, answer);
    return this.views.readForParty(id, viewer.id);
  }

  @Post(':id/failed-collection')
  @ApiOperation({ summary: 'Report that a delivered trailer isn’t ready to collect; idempotent' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam())
  async reportFailedCollection(viewer, id) {
    await this.collections.reportFailure(id, viewer.id);
    return this.views.readForParty(id, viewer.id);
  }

  @Post(':id/cancel')
  @ApiOperation({ summary: 'Withdraw a request, or cancel and refund an accepted booking' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: cancelSchema }))
  async cancel(viewer, id, terms) {
    await this.cancellations.cancelBooking(id, viewer.id, terms);
    return this.views.readForParty(id, viewer.id);
  }
}
