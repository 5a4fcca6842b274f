import { previewOf, SUPPORT_NAME } from '@towfolk/domain/chat';
import { deliverMessage } from '../api/conversations';
import { keepPhoto } from './keptPhotos';
import { receiveMessage } from './liveMessages';
import { enqueue } from './outbox';

export const counterpartName = ({ otherPerson }) => otherPerson?.name ?? SUPPORT_NAME;

export const messageSender = {
  icon: 'chatbubble-outline',
  photoPurpose: 'chat',
  steps: [
    // The item's id is the message's, so however often this is repeated, one message arrives.
    ({ id, payload, photos }) =>
      deliverMessage({ id, ...payload, photoId: photos[0]?.photoId }).then(receiveMessage),
  ],
};

function queueMessage(conversation, text, photos) {
  return enqueue({
    kind: 'message',
    lane: conversation.id,
    title: `Message to ${counterpartName(conversation)}`,
    detail: text ? previewOf({ text }) : 'A photo',
    link: `/conversations/${conversation.id}`,
    payload: { conversationId: conversation.id, text },
    photos,
  });
}

/** Queues a message for each picked photo. The text goes with the last one, or alone. */
export async function sendMessages(conversation, { text, pickedPhotos }) {
  const photos = await Promise.all(pickedPhotos.map(keepPhoto));
  await Promise.all([
    ...photos.slice(0, -1).map((photo) => queueMessage(conversation, '', [photo])),
    queueMessage(conversation, text, photos.slice(-1)),
  ]);
}
