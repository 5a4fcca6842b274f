import { Bind, Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pickupDenialSchema } from '@towfolk/domain/trips';
import { BookingViews } from '../bookings/bookingViews.js';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { PickupDenials } from './pickupDenials.js';

@Controller('bookings')
@Dependencies(PickupDenials, BookingViews)
export class PickupDenialsController {
  constructor(denials, views) {
    Object.assign(this, { denials, views });
  }

  @Post(':id/deny-pickup')
  @ApiOperation({ summary: 'Tell support that the renter never took the trailer; idempotent' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: pickupDenialSchema }))
  async denyPickup(viewer, id, denial) {
    await this.denials.deny(id, viewer.id, denial);
    return this.views.readForParty(id, viewer.id);
  }
}
