import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { Blocks } from './blocks.js';
import { ChatPresenter } from './chat.presenter.js';
import { ChatEvents } from './chatEvents.js';
import { ConversationOpening } from './conversationOpening.js';
import { Conversations } from './conversations.js';
import { ConversationsController } from './conversations.controller.js';
import { Inbox } from './inbox.js';
import { InboxController } from './inbox.controller.js';
import { MessageAlerts } from './messageAlerts.js';
import { MessageHistory } from './messageHistory.js';
import { MessageLog } from './messageLog.js';
import { MessageMasking } from './messageMasking.js';
import { MessageSending } from './messageSending.js';
import { ReadMarks } from './readMarks.js';
import { ReportEvidence } from './reportEvidence.js';
import { Reports } from './reports.js';
import { SafetyController } from './safety.controller.js';
import { SupportThreads } from './supportThreads.js';
import { TripThreads } from './tripThreads.js';

const shared = [
  Blocks,
  Conversations,
  MessageHistory,
  ReportEvidence,
  Reports,
  SupportThreads,
  TripThreads,
];

@Module({
  imports: [ListingsModule],
  controllers: [ConversationsController, InboxController, SafetyController],
  providers: [
    ...shared,
    ChatEvents,
    ChatPresenter,
    ConversationOpening,
    Inbox,
    MessageAlerts,
    MessageLog,
    MessageMasking,
    MessageSending,
    ReadMarks,
  ],
  exports: shared,
})
export class ChatModule {}
