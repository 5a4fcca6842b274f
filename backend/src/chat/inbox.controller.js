import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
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
  @ApiOperation({ summary: 'List the caller’s conversations, grouped by listing' })
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  listGroups(viewer, query) {
    return this.inbox.groups(viewer.id, query);
  }

  @Get('unread')
  @ApiOperation({ summary: 'Count unread messages' })
  @Bind(Viewer())
  countUnread(viewer) {
    return this.inbox.countUnread(viewer.id);
  }
}
