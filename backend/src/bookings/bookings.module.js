import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { Acceptances } from './acceptances.js';
import { BookingReader } from './bookingReader.js';
import { BookingRequests } from './bookingRequests.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsPresenter } from './bookings.presenter.js';
import { BookingTransitions } from './bookingTransitions.js';
import { Cancellations } from './cancellations.js';
import { RequestChecks } from './requestChecks.js';
import { TripEffects } from './tripEffects.js';
import { TripNews } from './tripNews.js';
import { TripTimers } from './tripTimers.js';

const SHARED = [BookingReader, BookingsPresenter, BookingTransitions, Cancellations, TripNews];

@Module({
  imports: [AvailabilityModule, ListingsModule, PaymentsModule, PayoutsModule, ChatModule],
  controllers: [BookingsController],
  providers: [...SHARED, Acceptances, BookingRequests, RequestChecks, TripEffects, TripTimers],
  exports: SHARED,
})
export class BookingsModule {}
