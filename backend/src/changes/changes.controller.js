import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { changeQuoteSchema, changeRequestSchema } from '@towfolk/domain/changes';
import { declineSchema } from '@towfolk/domain/trips';
import { BookingViews } from '../bookings/bookingViews.js';
import { VerifiedOnly, Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { ChangeAnswers } from './changeAnswers.js';
import { ChangeProposals } from './changeProposals.js';
import { ChangeQuotes } from './changeQuotes.js';

@Controller('bookings/:id')
@Dependencies(ChangeQuotes, ChangeProposals, ChangeAnswers, BookingViews)
export class ChangesController {
  constructor(quotes, proposals, answers, views) {
    Object.assign(this, { quotes, proposals, answers, views });
  }

  @Get('change-options')
  @ApiOperation({ summary: 'List a trip’s priced extensions, and the calendar for other changes' })
  @Bind(Viewer(), IdParam())
  readOptions(viewer, id) {
    return this.quotes.readOptions(id, viewer.id);
  }

  @Get('change-quote')
  @ApiOperation({ summary: 'Price other dates or times for a trip, at its frozen rates' })
  @Bind(Viewer(), IdParam(), Query({ schema: changeQuoteSchema }))
  readQuote(viewer, id, requested) {
    return this.quotes.readQuote(id, viewer.id, requested);
  }

  @Post('changes')
  @ApiOperation({ summary: 'Propose a change and hold what it adds; idempotent by id' })
  @VerifiedOnly()
  @Bind(Viewer(), IdParam(), Body({ schema: changeRequestSchema }))
  async proposeChange(viewer, id, request) {
    await this.proposals.proposeChange(id, viewer.id, request);
    return this.views.readForParty(id, viewer.id);
  }

  @Post('changes/:changeId/accept')
  @ApiOperation({ summary: 'Accept a change, and capture or refund its difference' })
  @HttpCode(200)
  @VerifiedOnly()
  @Bind(Viewer(), IdParam(), IdParam('changeId'))
  async acceptChange(viewer, bookingId, changeId) {
    await this.answers.acceptChange({ bookingId, changeId, userId: viewer.id });
    return this.views.readForParty(bookingId, viewer.id);
  }

  @Post('changes/:changeId/decline')
  @ApiOperation({ summary: 'Decline a change and void its hold' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), IdParam('changeId'), Body({ schema: declineSchema }))
  async declineChange(viewer, bookingId, changeId, answer) {
    await this.answers.declineChange({ bookingId, changeId, userId: viewer.id }, answer);
    return this.views.readForParty(bookingId, viewer.id);
  }

  @Post('changes/:changeId/withdraw')
  @ApiOperation({ summary: 'Withdraw a change and void its hold' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), IdParam('changeId'))
  async withdrawChange(viewer, bookingId, changeId) {
    await this.answers.withdrawChange({ bookingId, changeId, userId: viewer.id });
    return this.views.readForParty(bookingId, viewer.id);
  }
}
