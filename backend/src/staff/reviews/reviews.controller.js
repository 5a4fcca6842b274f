import { Controller, Dependencies } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { StaffOnly } from '../../http/access.js';
import { Action } from '../action.js';
import { ReviewModeration } from './reviewModeration.js';

@Controller('staff/reviews')
@StaffOnly()
@Dependencies(ReviewModeration)
export class StaffReviewsController {
  constructor(moderation) {
    this.moderation = moderation;
  }

  @Action('remove-text', staffReasonSchema)
  @ApiOperation({ summary: 'Remove the text of a review' })
  removeText(staffEmail, id, { reason }) {
    return this.moderation.removeText(staffEmail, id, reason);
  }
}
