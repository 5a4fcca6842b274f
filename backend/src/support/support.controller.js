import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { ticketRequestSchema } from '@towfolk/domain/support';
import { Viewer } from '../http/access.js';
import { TicketRequests } from './ticketRequests.js';

@Controller('support')
@Dependencies(TicketRequests)
export class SupportController {
  constructor(requests) {
    this.requests = requests;
  }

  @Post('tickets')
  @ApiOperation({ summary: 'Open a support ticket' })
  @Bind(Viewer(), Body({ schema: ticketRequestSchema }))
  async openTicket(viewer, request) {
    const { id, conversationId } = await this.requests.file(viewer.id, request);
    return { id, conversationId };
  }
}
