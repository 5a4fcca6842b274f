import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { pageQuerySchema } from '@towfolk/domain/input';
import { Viewer } from '../http/access.js';
import { Inbox } from './inbox.js';

@Controller('inbox')
@Dependencies(Inbox)
export class InboxController {
  constructor(inbox) {
    this.inbox = inbox;
  }

  @Get()
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  listGroups(viewer, query) {
    return this.inbox.groups(viewer.id, query);
  }

  @Get('unread')
  @Bind(Viewer())
  countUnread(viewer) {
    return this.inbox.countUnread(viewer.id);
  }
}
