import { Dependencies, Injectable } from '@nestjs/common';
import { getVisibleText, masksContacts, previewOf, whyClosed } from '@towfolk/domain/chat';
import { mentionsOutsidePayment } from '@towfolk/domain/masking';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { PhotoLinks } from '../photos/photoLinks.js';

const presentTrip = ({ id, status, startDate, endDate }) => ({ id, status, startDate, endDate });

const presentPreview = (message) => ({
  kind: message.kind,
  senderId: message.senderId,
  text: previewOf(message),
  sentAt: message.sentAt,
});

@Injectable()
@Dependencies(AccountsPresenter, PhotoLinks)
export class ChatPresenter {
  constructor(people, photoLinks) {
    Object.assign(this, { people, photoLinks });
  }

  message(message) {
    const { photoId, photoWidth: width, photoHeight: height } = message;
    return {
      id: message.id,
      conversationId: message.conversationId,
      seq: message.seq,
      kind: message.kind,
      senderId: message.senderId,
      senderName: message.senderName,
      text: getVisibleText(message),
      photoId,
      photo: photoId && { ...this.photoLinks.signed(photoId), width, height },
      masked: message.masked,
      paymentReminder: message.kind === 'person' && mentionsOutsidePayment(message.text),
      sentAt: message.sentAt,
    };
  }

  /** Staff read what was typed. `masked` tells them that the parties don't. */
  messageForStaff(message) {
    return { ...this.message(message), text: message.text };
  }

  conversation(row) {
    const { conversation, thread, standing, otherPerson, listing, trip, lastMessage } = row;
    return {
      id: conversation.id,
      kind: conversation.kind,
      listingId: conversation.listingId,
      bookingId: conversation.bookingId,
      participantIds: conversation.participantIds,
      subject: conversation.subject,
      role: thread.role,
      otherPerson: otherPerson && this.people.person(otherPerson),
      trailer: listing && this.#trailer(listing),
      trip: trip && presentTrip(trip),
      lastMessage: lastMessage && presentPreview(lastMessage),
      lastSeq: conversation.lastSeq,
      readSeq: thread.readSeq,
      otherReadSeq: row.otherReadSeq ?? 0,
      unreadCount: thread.unreadCount,
      masksContacts: masksContacts(conversation),
      otherHasLeft: standing.otherHasLeft,
      blockedByViewer: standing.blockedByViewer,
      closedReason: whyClosed({ ...standing, tripUnderWay: conversation.tripUnderWay }),
    };
  }

  /** Support threads form one group, which has no trailer. */
  group({ groupId, threadCount, unreadCount }, rows) {
    const conversations = rows.map((row) => this.conversation(row));
    const [{ kind, role, trailer }] = conversations;
    return {
      id: groupId,
      trailer: kind === 'owner' ? trailer : null,
      role,
      threadCount,
      unreadCount,
      conversations,
    };
  }

  #trailer({ photoIds: [coverId], status, ...details }) {
    return {
      photoUrl: coverId && status !== 'deleted' ? this.photoLinks.public(coverId).thumbUrl : null,
      listed: status === 'active',
      ...details,
    };
  }
}
