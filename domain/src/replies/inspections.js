import { z } from 'zod';
import { INSPECTION_KINDS } from '../inspections/index.js';
import {
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  party,
  photoSchema,
  text,
} from './common.js';

const checklist = z.record(text, flag);

const photos = z.array(
  defineComponent('InspectionPhoto', {
    ...photoSchema.shape,
    side: text,
    by: party,
    source: text.nullable(),
  }),
);

export const inspectionSchema = defineComponent('Inspection', {
  id,
  bookingId: id,
  kind: z.enum(INSPECTION_KINDS),
  revision: integer,
  photoIds: z.array(id),
  photos,
  checklist,
  markedBy: z.record(text, z.array(party)),
  notes: text,
  renterNotes: text,
  ownerNotes: text,
  revisions: z.array(
    z.strictObject({
      revision: integer,
      by: party.nullable(),
      at: instant,
      photoCount: integer,
      checklist,
      renterNotes: text,
      ownerNotes: text,
    }),
  ),
  addenda: z.array(
    z.strictObject({
      by: party,
      at: instant,
      recordedAt: instant.nullable(),
      notes: text,
      checklist,
      photos,
    }),
  ),
  autoConfirmed: flag,
  staffConfirmedFor: z.array(party),
  ...makeNullable({
    renterConfirmedAt: instant,
    ownerConfirmedAt: instant,
    staffReason: text,
    setAsideAt: instant,
    recordedAt: instant,
  }),
  createdAt: instant,
  updatedAt: instant,
});

export const INSPECTION_REPLIES = {
  'GET /inspections': definePage(inspectionSchema, { setAside: z.array(inspectionSchema) }),
  'POST /inspections': inspectionSchema,
  'POST /inspections/{id}/confirm': inspectionSchema,
  'POST /inspections/{id}/not-returned': inspectionSchema,
};
