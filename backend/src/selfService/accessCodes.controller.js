import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { AccessCodes } from './accessCodes.js';

@Controller('bookings/:id/access-code')
@Dependencies(AccessCodes)
export class AccessCodesController {
  constructor(accessCodes) {
    this.accessCodes = accessCodes;
  }

  @Post()
  @ApiOperation({ summary: 'Open a self-service trip’s access code, which ends cancelling' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam())
  openAccessCode(viewer, bookingId) {
    return this.accessCodes.openAccessCode(bookingId, viewer);
  }
}
