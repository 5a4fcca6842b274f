import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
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
import { BookingsPresenter } from './bookings.presenter.js';
import { Cancellations } from './cancellations.js';

@Controller('bookings')
@Dependencies(BookingRequests, Acceptances, Cancellations, BookingReader, BookingsPresenter)
export class BookingsController {
  constructor(requests, acceptances, cancellations, reader, presenter) {
    Object.assign(this, { requests, acceptances, cancellations, reader, presenter });
  }

  @Post()
  @ApiOperation({ summary: 'Request a booking and authorize the card; idempotent by id' })
  @VerifiedOnly()
  @Bind(Viewer(), Body({ schema: bookingRequestSchema }))
  async request(viewer, request) {
    return this.presenter.one(await this.requests.make(viewer.id, request), viewer.id);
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
  async read(viewer, id) {
    const { booking } = await this.reader.findAsParty(id, viewer.id);
    return this.presenter.one(booking, viewer.id);
  }

  @Post(':id/accept')
  @ApiOperation({ summary: 'Accept a request and capture its payment' })
  @HttpCode(200)
  @VerifiedOnly()
  @Bind(Viewer(), IdParam())
  async accept(viewer, id) {
    return this.presenter.one(await this.acceptances.accept(id, viewer.id), viewer.id);
  }

  @Post(':id/decline')
  @ApiOperation({ summary: 'Decline a request and void its authorization' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: declineSchema }))
  async decline(viewer, id, answer) {
    return this.presenter.one(await this.cancellations.decline(id, viewer.id, answer), viewer.id);
  }

  @Post(':id/cancel')
  @ApiOperation({ summary: 'Withdraw a request, or cancel and refund an accepted booking' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: cancelSchema }))
  async cancel(viewer, id, terms) {
    return this.presenter.one(await this.cancellations.cancel(id, viewer.id, terms), viewer.id);
  }
}
