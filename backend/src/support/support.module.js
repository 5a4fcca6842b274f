import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.js';
import { InspectionsModule } from '../inspections/inspections.module.js';
import { ReturnObjectionsController } from './returnObjections.controller.js';
import { ReturnObjections } from './returnObjections.js';
import { StuckTrips } from './stuckTrips.js';
import { SupportController } from './support.controller.js';
import { TicketRequests } from './ticketRequests.js';
import { Tickets } from './tickets.js';

@Module({
  imports: [ChatModule, InspectionsModule],
  controllers: [SupportController, ReturnObjectionsController],
  providers: [Tickets, TicketRequests, ReturnObjections, StuckTrips],
  exports: [Tickets],
})
export class SupportModule {}
