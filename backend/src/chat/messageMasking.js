import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { masksContacts } from '@towfolk/domain/chat';
import {
  canContinueContact,
  findContactParts,
  hasContacts,
  MAX_EARLIER_PARTS,
} from '@towfolk/domain/masking';
import { and, eq, gt } from 'drizzle-orm';
import { messages } from '../database/schema/chat.js';
import { MessageLog } from './messageLog.js';

/** The sender's messages at the end of the conversation, oldest first. */
async function listTrailingMessages(tx, { id, lastSeq }, senderId) {
  const rows = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, id), gt(messages.seq, lastSeq - MAX_EARLIER_PARTS)))
    .orderBy(messages.seq);
  return rows.slice(rows.findLastIndex((row) => row.senderId !== senderId) + 1);
}

@Injectable()
@Dependencies(MessageLog)
export class MessageMasking {
  constructor(log) {
    this.log = log;
  }

  /** The masking columns of a new message. If it completes a contact, the earlier parts are masked. */
  async maskNewMessage(tx, conversation, { senderId, text }) {
    if (!masksContacts(conversation)) return { masked: false };
    if (!canContinueContact(text)) return { masked: hasContacts(text) };

    const earlierRows = await listTrailingMessages(tx, conversation, senderId);
    const partLists = findContactParts([...earlierRows.map((row) => row.text), text]);
    const contactParts = partLists.at(-1);
    if (contactParts.length === 0) return { masked: hasContacts(text) };

    const changes = earlierRows.flatMap((row, index) => {
      const storedParts = row.contactParts ?? [];
      const isNew = (part) => !storedParts.some((stored) => isDeepStrictEqual(stored, part));
      const newParts = partLists[index].filter(isNew);
      return newParts.length > 0 ? { id: row.id, contactParts: [...storedParts, ...newParts] } : [];
    });
    await this.log.maskParts(tx, conversation, changes);
    return { masked: true, contactParts };
  }
}
