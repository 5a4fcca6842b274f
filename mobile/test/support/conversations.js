import { VERIFIED_USER } from './renderApp';

export const HANK = {
  id: '3c9b1c52-6f0e-4c55-8a11-0d6b7f1e2a02',
  name: 'Hank M.',
  photoUrl: null,
  verified: true,
  ratingAvg: null,
  ratingCount: 0,
  tripCount: 4,
  createdAt: '2026-03-01T12:00:00.000Z',
};

const CONVERSATION_ID = '9a4e7d10-2b3c-4d5e-8f60-718293a4b5c6';
const SENT_AT = '2027-01-05T17:00:00.000Z';

export const messageFrom = (sender, seq, text) => ({
  id: `message-${seq}`,
  conversationId: CONVERSATION_ID,
  seq,
  kind: 'person',
  senderId: sender.id,
  text,
  sentAt: SENT_AT,
  ...{ senderName: null, photoId: null, photo: null, masked: false, paymentReminder: false },
});

export const FIRST_MESSAGE = messageFrom(HANK, 1, 'It has a spare');

export const CONVERSATION = {
  id: CONVERSATION_ID,
  kind: 'owner',
  role: 'renter',
  listingId: 'listing-1',
  participantIds: [VERIFIED_USER.id, HANK.id],
  otherPerson: HANK,
  trailer: {
    id: 'listing-1',
    type: 'utility',
    title: '12 ft with ramp gate',
    dayPriceCents: 4000,
    approxCity: 'Austin, TX',
    photoUrl: null,
    listed: true,
  },
  lastMessage: { kind: 'person', senderId: HANK.id, text: FIRST_MESSAGE.text, sentAt: SENT_AT },
  lastSeq: 1,
  readSeq: 0,
  otherReadSeq: 0,
  unreadCount: 1,
  masksContacts: true,
  closedReason: null,
  ...{ bookingId: null, subject: null, trip: null, otherHasLeft: false, blockedByViewer: false },
};
