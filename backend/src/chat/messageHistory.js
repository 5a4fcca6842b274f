import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { messages } from '../database/schema/chat.js';
import { ChatPresenter } from './chat.presenter.js';

@Injectable()
@Dependencies(Database, ChatPresenter)
export class MessageHistory {
  constructor(database, presenter) {
    Object.assign(this, { database, presenter });
  }

  /** Newest first, back to `afterSeq`. The caller has checked who may read. */
  page(conversationId, query) {
    return this.#fetchPage(conversationId, query, (row) => this.presenter.message(row));
  }

  pageForStaff(conversationId, query) {
    return this.#fetchPage(conversationId, query, (row) => this.presenter.messageForStaff(row));
  }

  #fetchPage(conversationId, { afterSeq = 0, ...query }, present) {
    return fetchPage(this.database.db.select().from(messages), query, {
      where: and(eq(messages.conversationId, conversationId), gt(messages.seq, afterSeq)),
      by: [messages.seq],
      keyOf: ({ seq }) => [seq],
      present,
    });
  }
}
