import { Controller, Dependencies, Get } from '@nestjs/common';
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
  countQueues() {
    return this.counts.read();
  }

  @Get('agents')
  listAgents() {
    return { items: [...new Set(this.settings.STAFF_EMAILS)], nextCursor: null };
  }
}
