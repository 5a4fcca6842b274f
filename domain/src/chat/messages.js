import { z } from 'zod';
import { idField, textField } from '../input/index.js';
import { getVisibleText } from './contactPolicy.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const UNREAD_MAIL_MINUTES = 15;
export const SUPPORT_NAME = 'Towfolk Support';

const PREVIEW_LENGTH = 140;

export const messageTextField = textField({ max: MAX_MESSAGE_LENGTH });

export const messageSchema = z
  .object(
    {
      id: idField,
      conversationId: idField,
      text: messageTextField.default(''),
      photoId: idField.nullish(),
    },
    { error: 'Send a message with an id, a conversation and text.' },
  )
  .refine(({ text, photoId }) => text || photoId, {
    path: ['text'],
    error: 'Write a message or add a photo.',
  });

/** Without `seq`, everything so far is read. */
export const readMarkSchema = z.object(
  {
    conversationId: idField,
    seq: z.int32({ error: 'Name a message by its number.' }).min(0).optional(),
  },
  { error: 'Name the conversation that was read.' },
);

/** One line that stands for a message in the inbox, a notification or a mail. */
export function previewOf(message) {
  const text = getVisibleText(message);
  if (!text) return message.photoId ? 'Sent a photo' : 'Message removed';
  const characters = [...text.replace(/\s+/g, ' ')];
  const ending = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ending;
}

/** Why a person can't write in a thread, or null. A trip under way keeps it open. */
export function whyClosed({ tripUnderWay, otherHasLeft, blockedByViewer, blockedByOther }) {
  if (otherHasLeft) return 'This person has closed their account.';
  if (tripUnderWay) return null;
  if (blockedByViewer) return 'You blocked this person. Unblock them to write again.';
  return blockedByOther ? 'This person isn’t taking messages from you.' : null;
}
