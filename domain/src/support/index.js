import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, messageTextField } from '../chat/index.js';
import { choiceField, idField, textField } from '../input/index.js';

export * from './retries.js';
export * from './trouble.js';

/** `waiting` is support's turn; `answered` is the person's. */
export const TICKET_STATUSES = ['waiting', 'answered', 'closed'];

const MAX_SUBJECT_LENGTH = 120;
export const MAX_TRANSCRIPT_TURNS = 40;
export const MAX_WAITING_TICKETS = 10;
export const MAX_TICKET_PHOTOS = 6;
const GENERAL_SUBJECT = 'Question for support';

const subjectField = (required) => textField({ max: MAX_SUBJECT_LENGTH, required });
const writtenField = textField({ max: MAX_MESSAGE_LENGTH, required: 'Write a message.' });

const TRANSCRIPT_MESSAGE = `A transcript is at most ${MAX_TRANSCRIPT_TURNS} turns, each from the person or the assistant.`;

const PHOTOS_MESSAGE = `Attach at most ${MAX_TICKET_PHOTOS} photos.`;

const turnSchema = z.object(
  { from: choiceField(['person', 'assistant'], TRANSCRIPT_MESSAGE), text: writtenField },
  { error: TRANSCRIPT_MESSAGE },
);

export const ticketRequestSchema = z.object(
  {
    id: idField.optional(),
    subject: subjectField().optional(),
    text: messageTextField.optional(),
    transcript: z
      .array(turnSchema, { error: TRANSCRIPT_MESSAGE })
      .max(MAX_TRANSCRIPT_TURNS)
      .default([]),
    listingId: idField.nullish(),
    bookingId: idField.nullish(),
    isUrgent: z.boolean({ error: 'Say whether it is urgent.' }).default(false),
    photoIds: z.array(idField, { error: PHOTOS_MESSAGE }).max(MAX_TICKET_PHOTOS).default([]),
  },
  { error: 'Send what you need help with.' },
);

/** The app's form, which has no transcript to speak for it. */
export const supportMessageSchema = z.object({ text: writtenField });

/** An agent's first message to someone who hasn't written. */
export const outreachSchema = z.object(
  {
    id: idField.optional(),
    userId: idField,
    bookingId: idField.optional(),
    subject: subjectField('Give the message a subject.'),
    text: writtenField,
  },
  { error: 'Send the person, a subject and a message.' },
);

export const agentReplySchema = z.object(
  { id: idField.optional(), text: writtenField, seenSeq: seenSeqField() },
  { error: 'Write a message.' },
);

/** A `reply` is sent as the ticket's last answer. */
export const ticketClosingSchema = z
  .object(
    { seenSeq: seenSeqField(), reply: agentReplySchema.omit({ seenSeq: true }).optional() },
    { error: 'Send a JSON object, or no body.' },
  )
  .prefault({});

/** The last message on the agent's screen, so that a newer one is never passed over. */
function seenSeqField() {
  return z.int32({ error: 'Name the last message that you saw by its number.' }).min(0).optional();
}

/** The subject that was given, or else what the person asked. */
export function ticketSubject({ subject, text, transcript }) {
  const lastQuestion = transcript.findLast(({ from }) => from === 'person')?.text;
  const characters = [...(subject || lastQuestion || text || GENERAL_SUBJECT).replace(/\s+/g, ' ')];
  if (characters.length <= MAX_SUBJECT_LENGTH) return characters.join('');
  return `${characters
    .slice(0, MAX_SUBJECT_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}
