import { Bind, Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pickupDenialSchema } from '@towfolk/domain/trips';
import { BookingsPresenter } from '../bookings/bookings.presenter.js';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { PickupDenials } from './pickupDenials.js';

@Controller('bookings')
@Dependencies(PickupDenials, BookingsPresenter)
export class PickupDenialsController {
  constructor(denials, presenter) {
    Object.assign(this, { denials, presenter });
  }

  @Post(':id/deny-pickup')
  @ApiOperation({ summary: 'Tell support that the renter never took the trailer; idempotent' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: pickupDenialSchema }))
  async denyPickup(viewer, id, denial) {
    return this.presenter.one(await this.denials.deny(id, viewer.id, denial), viewer.id);
  }
}
