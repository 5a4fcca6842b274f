import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { ReviewPublishing } from './reviewPublishing.js';
import { ReviewReader } from './reviewReader.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsPresenter } from './reviews.presenter.js';
import { ReviewWriting } from './reviewWriting.js';

@Module({
  imports: [BookingsModule, ListingsModule],
  controllers: [ReviewsController],
  providers: [ReviewWriting, ReviewPublishing, ReviewReader, ReviewsPresenter],
  exports: [ReviewReader],
})
export class ReviewsModule {}
