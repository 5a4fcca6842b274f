import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SETTINGS } from '../../config/parts.js';
import { StaffOnly } from '../../http/access.js';
import { QueueCounts } from './queueCounts.js';

@Controller('staff')
@StaffOnly()
@Dependencies(QueueCounts, SETTINGS)
export class StaffQueuesController {
  constructor(counts, settings) {
    Object.assign(this, { counts, settings });
  }

  @Get('queues')
  @ApiOperation({ summary: 'Get each queue’s count and longest wait' })
  countQueues() {
    return this.counts.read();
  }

  @Get('agents')
  @ApiOperation({ summary: 'List the agents’ addresses' })
  listAgents() {
    return { items: [...new Set(this.settings.STAFF_EMAILS)], nextCursor: null };
  }
}
