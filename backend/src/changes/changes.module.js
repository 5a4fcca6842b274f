import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { ChangeAnswers } from './changeAnswers.js';
import { ChangeProposals } from './changeProposals.js';
import { ChangeQuotes } from './changeQuotes.js';
import { ChangesController } from './changes.controller.js';
import { ChangeSettlements } from './changeSettlements.js';

@Module({
  imports: [AvailabilityModule, BookingsModule, ChatModule, PaymentsModule, PayoutsModule],
  controllers: [ChangesController],
  providers: [ChangeAnswers, ChangeProposals, ChangeQuotes, ChangeSettlements],
})
export class ChangesModule {}
