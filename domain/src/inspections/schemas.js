import { z } from 'zod';
import { choiceField, idField, textField } from '../input/index.js';
import { INSPECTION_KINDS, SIDES } from './handover.js';
import { missingSides, PHOTO_SOURCE_NAMES } from './photos.js';

export const MAX_INSPECTION_PHOTOS = 40;
export const MAX_INSPECTION_NOTES = 2000;
/** How many revisions, and how many addenda, each party can add to one inspection. */
export const MAX_ENTRIES_PER_PARTY = 20;
export const PHOTOS_REQUIRED_MESSAGE = `${SIDES.length} photos required`;
export const TOO_MANY_PHOTOS_MESSAGE = `An inspection holds at most ${MAX_INSPECTION_PHOTOS} photos.`;

const MAX_CHECKLIST_ITEMS = 40;
const CHECKLIST_MESSAGE = `Send the checklist as up to ${MAX_CHECKLIST_ITEMS} items, each true or false.`;

// Items aren't tied to today's catalog: a recording may wait on a phone across a release.
const checklistSchema = z
  .record(z.string().regex(/^[a-z][\w -]{0,39}$/i), z.boolean({ error: CHECKLIST_MESSAGE }), {
    error: CHECKLIST_MESSAGE,
  })
  .refine((items) => Object.keys(items).length <= MAX_CHECKLIST_ITEMS, CHECKLIST_MESSAGE);

const REVISION_MESSAGE = 'Name the revision of the inspection that you saw.';
export const revisionField = z.int32({ error: REVISION_MESSAGE }).min(0, REVISION_MESSAGE);

// Empty only for a note on a handover that an agent recorded, which the server checks.
const photoIdsField = z
  .array(idField, { error: PHOTOS_REQUIRED_MESSAGE })
  .max(MAX_INSPECTION_PHOTOS, TOO_MANY_PHOTOS_MESSAGE)
  .refine((ids) => ids.length === 0 || ids.length >= SIDES.length, PHOTOS_REQUIRED_MESSAGE)
  .refine((ids) => new Set(ids).size === ids.length, 'Use each photo only once.');

const PHOTO_SOURCES_MESSAGE = 'Send each photo’s source by its id, as camera or library.';
const photoSourcesField = z.record(
  idField,
  choiceField(Object.keys(PHOTO_SOURCE_NAMES), PHOTO_SOURCES_MESSAGE),
  { error: PHOTO_SOURCES_MESSAGE },
);

const RECORDED_AT_MESSAGE = 'Send the time of recording as an ISO 8601 timestamp.';
const recordedAtField = z.iso
  .datetime({ offset: true, error: RECORDED_AT_MESSAGE })
  .refine((timestamp) => timestamp.startsWith('20'), RECORDED_AT_MESSAGE);

const notesField = textField({ max: MAX_INSPECTION_NOTES });

/** What the app checks while the photos are still on the phone. */
export const recordingSchema = z.object({
  photos: z
    .array(z.object({ side: z.string() }))
    .max(MAX_INSPECTION_PHOTOS, TOO_MANY_PHOTOS_MESSAGE)
    .refine((photos) => missingSides(photos).length === 0, PHOTOS_REQUIRED_MESSAGE),
  notes: notesField,
});

export const noteOnlySchema = recordingSchema.pick({ notes: true });

export const submissionSchema = z.object(
  {
    bookingId: idField,
    kind: choiceField(INSPECTION_KINDS, 'Choose pickup or return.'),
    photoIds: photoIdsField,
    photoSources: photoSourcesField.optional(),
    recordedAt: recordedAtField.optional(),
    notes: notesField.optional(),
    checklist: checklistSchema.default({}),
    submissionId: idField.optional(),
    seenRevision: revisionField.optional(),
    confirm: z.boolean({ error: 'Send “confirm” as true or false.' }).default(false),
  },
  { error: 'Send the inspection as JSON.' },
);

export const confirmationSchema = z.object(
  { revision: revisionField },
  { error: REVISION_MESSAGE },
);

export const notReturnedSchema = z
  .object({ text: notesField.optional() }, { error: 'Send any details as JSON.' })
  .default({});
