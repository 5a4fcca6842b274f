import { Module } from '@nestjs/common';
import { BillsModule } from '../bills/bills.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { InspectionsModule } from '../inspections/inspections.module.js';
import { SelfServiceModule } from '../selfService/selfService.module.js';
import { PickupDenialsController } from './pickupDenials.controller.js';
import { PickupDenials } from './pickupDenials.js';
import { ReturnObjectionsController } from './returnObjections.controller.js';
import { ReturnObjections } from './returnObjections.js';
import { StuckTrips } from './stuckTrips.js';
import { SupportController } from './support.controller.js';
import { TicketRequests } from './ticketRequests.js';
import { Tickets } from './tickets.js';

@Module({
  imports: [SelfServiceModule, BillsModule, BookingsModule, ChatModule, InspectionsModule],
  controllers: [SupportController, PickupDenialsController, ReturnObjectionsController],
  providers: [Tickets, TicketRequests, PickupDenials, ReturnObjections, StuckTrips],
  exports: [Tickets],
})
export class SupportModule {}
