import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.js';
import { StuckTrips } from './stuckTrips.js';
import { SupportController } from './support.controller.js';
import { TicketRequests } from './ticketRequests.js';
import { Tickets } from './tickets.js';

@Module({
  imports: [ChatModule],
  controllers: [SupportController],
  providers: [Tickets, TicketRequests, StuckTrips],
  exports: [Tickets],
})
export class SupportModule {}
