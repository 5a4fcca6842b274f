import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { Acceptances } from './acceptances.js';
import { BookingAccounting } from './bookingAccounting.js';
import { BookingCreator } from './bookingCreator.js';
import { BookingReader } from './bookingReader.js';
import { BookingRequests } from './bookingRequests.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsPresenter } from './bookings.presenter.js';
import { BookingTransitions } from './bookingTransitions.js';
import { BookingViews } from './bookingViews.js';
import { Cancellations } from './cancellations.js';
import { CardReplacements } from './cardReplacements.js';
import { ChangeRecords } from './changeRecords.js';
import { FailedCollections } from './failedCollections.js';
import { InstantBookings } from './instantBookings.js';
import { MoneyEffects } from './moneyEffects.js';
import { PickupNotes } from './pickupNotes.js';
import { RecordEffects } from './recordEffects.js';
import { ReplyTimes } from './replyTimes.js';
import { RequestChecks } from './requestChecks.js';
import { RequestClosures } from './requestClosures.js';
import { TrailerIncidents } from './trailerIncidents.js';
import { TripCalendarController } from './tripCalendar.controller.js';
import { TripCalendar } from './tripCalendar.js';
import { TripEffects } from './tripEffects.js';
import { BookingNotifier } from './bookingNotifier.js';
import { TripTimers } from './tripTimers.js';

const SHARED = [
  BookingAccounting,
  BookingReader,
  BookingTransitions,
  BookingViews,
  Cancellations,
  ChangeRecords,
  RequestClosures,
  TrailerIncidents,
  TripEffects,
  BookingNotifier,
];
const EFFECTS = [MoneyEffects, RecordEffects];

@Module({
  imports: [
    AvailabilityModule,
    LedgerModule,
    ListingsModule,
    PaymentsModule,
    PayoutsModule,
    ChatModule,
  ],
  controllers: [BookingsController, TripCalendarController],
  providers: [
    ...SHARED,
    ...EFFECTS,
    Acceptances,
    BookingCreator,
    BookingRequests,
    BookingsPresenter,
    CardReplacements,
    FailedCollections,
    InstantBookings,
    PickupNotes,
    ReplyTimes,
    RequestChecks,
    TripCalendar,
    TripTimers,
  ],
  exports: SHARED,
})
export class BookingsModule {}
