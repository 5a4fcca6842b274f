import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Database } from '../database/database.js';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { ConversationOpening } from './conversationOpening.js';
import { Conversations } from './conversations.js';
import {
  conversationsQuerySchema,
  historyQuerySchema,
  openConversationSchema,
} from './dto/chatRequests.js';
import { Inbox } from './inbox.js';
import { MessageHistory } from './messageHistory.js';

@Controller('conversations')
@Dependencies(Database, Conversations, ConversationOpening, Inbox, MessageHistory)
export class ConversationsController {
  constructor(database, conversations, opening, inbox, history) {
    Object.assign(this, { database, conversations, opening, inbox, history });
  }

  @Post()
  @ApiOperation({ summary: 'Find or create the conversation with a listing’s owner' })
  @Bind(Viewer(), Body({ schema: openConversationSchema }))
  async open(viewer, { listingId }) {
    const id = await this.opening.aboutListing(viewer, listingId);
    return this.inbox.conversation(viewer.id, id);
  }

  @Get()
  @ApiOperation({ summary: 'List the caller’s conversations' })
  @Bind(Viewer(), Query({ schema: conversationsQuerySchema }))
  list(viewer, query) {
    return this.inbox.conversations(viewer.id, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a conversation' })
  @Bind(Viewer(), IdParam())
  read(viewer, id) {
    return this.inbox.conversation(viewer.id, id);
  }

  @Get(':id/messages')
  @ApiOperation({ summary: 'List a conversation’s messages' })
  @Bind(Viewer(), IdParam(), Query({ schema: historyQuerySchema }))
  async listMessages(viewer, id, query) {
    await this.conversations.find(this.database.db, id, viewer.id);
    return this.history.page(id, query);
  }
}
