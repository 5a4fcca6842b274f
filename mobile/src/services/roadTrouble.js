import { onlineManager } from '@tanstack/react-query';
import { formatCount } from '@towfolk/domain/format';
import { buildUrgentTicket, formatSharedPosition } from '@towfolk/domain/support';
import { conversationKeys, messageKeys } from '../api/keys';
import { openTicket } from '../api/support';
import { confirm } from '../stores/question';
import { newId } from './ids';
import { keepPhoto } from './keptPhotos';
import { findExactPosition } from './location';
import { sendMessages } from './messages';
import { enqueue } from './outbox';
import { composeTextMessage } from './outsideApps';

export const urgentTicketSender = {
  icon: 'help-buoy-outline',
  photoPurpose: 'chat',
  refreshes: [conversationKeys.subject, messageKeys.subject],
  steps: [
    async ({ payload, photos }) => {
      await openTicket({ ...payload, photoIds: photos.map(({ photoId }) => photoId) });
    },
  ],
};

export const getUrgentTicketLane = (bookingId) => `urgent:${bookingId}`;

/** The photos follow as a second item under the same ticket id, so a weak signal can't delay the text. */
export async function queueUrgentTicket(booking, { pickedPhotos, ...report }) {
  const photos = await Promise.all(pickedPhotos.map(keepPhoto));
  const payload = { id: newId(), ...buildUrgentTicket(booking, report) };
  const item = {
    kind: 'urgentTicket',
    lane: getUrgentTicketLane(booking.id),
    link: `/trips/${booking.id}/trouble`,
    payload,
  };
  await enqueue({ ...item, title: 'Urgent message to support', detail: payload.subject });
  if (photos.length === 0) return;
  const detail = formatCount(photos.length, 'photo');
  await enqueue({ ...item, title: 'Attachment for support', detail, photos });
}

/** Queues the position in the trip's conversation. Offline it also offers SMS, which needs no data. */
export async function sendPositionToHost({ conversationId, otherPerson, timeZone }) {
  const text = formatSharedPosition(await findExactPosition(), timeZone);
  await sendMessages({ id: conversationId, otherPerson }, { text, pickedPhotos: [] });
  if (onlineManager.isOnline() || !otherPerson.phone) return;
  const isTextAccepted = await confirm({
    title: 'Text it too?',
    message: `You’re offline, so ${otherPerson.name} gets your location in Towfolk later. A text message may get through now.`,
    confirmLabel: 'Send by text',
  });
  if (isTextAccepted) await composeTextMessage(otherPerson.phone, text);
}
