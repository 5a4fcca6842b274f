import { z } from 'zod';
import { personSchema } from './accounts.js';
import { TRIP_OUTLINE } from './calendars.js';
import {
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  party,
  sizedPhotoSchema,
  text,
} from './common.js';
import { CITY_AND_PRICE, TRAILER_OUTLINE } from './listings.js';

const MESSAGE_PREVIEW = {
  kind: z.enum(['person', 'agent', 'assistant', 'event']),
  senderId: id.nullable(),
  text,
  sentAt: instant,
};

export const messageSchema = defineComponent('Message', {
  id,
  conversationId: id,
  seq: integer,
  ...MESSAGE_PREVIEW,
  senderName: text.nullable(),
  photoId: id.nullable(),
  photo: sizedPhotoSchema.nullable(),
  masked: flag,
  paymentReminder: flag,
});

const trailer = defineComponent('ConversationTrailer', {
  ...TRAILER_OUTLINE,
  ...CITY_AND_PRICE,
  listed: flag,
}).nullable();

const conversationSchema = defineComponent('Conversation', {
  id,
  kind: z.enum(['owner', 'support']),
  participantIds: z.array(id),
  trailer,
  ...makeNullable({
    listingId: id,
    bookingId: id,
    subject: text,
    role: party,
    otherPerson: personSchema,
    trip: z.strictObject(TRIP_OUTLINE),
    lastMessage: z.strictObject(MESSAGE_PREVIEW),
    closedReason: text,
  }),
  lastSeq: integer,
  readSeq: integer,
  otherReadSeq: integer,
  unreadCount: integer,
  masksContacts: flag,
  otherHasLeft: flag,
  blockedByViewer: flag,
});

const inboxGroupSchema = defineComponent('InboxGroup', {
  id,
  trailer,
  role: party.nullable(),
  threadCount: integer,
  unreadCount: integer,
  conversations: z.array(conversationSchema),
});

export const CHAT_REPLIES = {
  'GET /inbox': definePage(inboxGroupSchema),
  'GET /inbox/unread': z.strictObject({ messages: integer, threads: integer }),
  'GET /conversations': definePage(conversationSchema),
  'POST /conversations': conversationSchema,
  'GET /conversations/{id}': conversationSchema,
  'GET /conversations/{id}/messages': definePage(messageSchema),
  'GET /blocks': definePage(personSchema.extend({ blockedAt: instant })),
  'POST /reports': z.strictObject({ id }),
  'POST /support/tickets': z.strictObject({ id, conversationId: id }),
};
