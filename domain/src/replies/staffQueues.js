import { z } from 'zod';
import { ID_STATUSES } from '../accounts/index.js';
import { REPORT_REASONS } from '../chat/index.js';
import { TICKET_STATUSES } from '../support/index.js';
import { billRecordSchema } from './bills.js';
import { messageSchema } from './chat.js';
import { claimSchema } from './claims.js';
import {
  day,
  defineComponent,
  defineKeyEnum,
  definePage,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  photoSchema,
  text,
} from './common.js';
import {
  operationSchema,
  staffPersonSchema,
  SUBJECTS,
  tripWithPartiesSchema,
} from './staffRecords.js';

const idCheckSchema = defineComponent('IdCheck', {
  id,
  status: z.enum(ID_STATUSES),
  submittedAt: instant,
  ...makeNullable({ pickupDate: day, expiresOn: day, isAdult: flag }),
  person: staffPersonSchema,
});

const reportSchema = defineComponent('Report', {
  id,
  reason: defineKeyEnum(REPORT_REASONS),
  details: text,
  createdAt: instant,
  ...makeNullable({ conversationId: id, resolvedAt: instant, resolvedBy: text, resolution: text }),
  reporter: staffPersonSchema,
  ...SUBJECTS,
});

const snapshotSchema = z.strictObject({
  name: text,
  photo: photoSchema.nullable(),
  listing: z
    .strictObject({
      title: text,
      description: text,
      rules: text,
      photoIds: z.array(id),
      photos: z.array(photoSchema),
    })
    .nullable(),
});

const ticketSchema = defineComponent('Ticket', {
  id,
  number: integer,
  status: z.enum(TICKET_STATUSES),
  since: instant,
  conversationId: id,
  isUrgent: flag,
  ...makeNullable({ assignee: text, subject: text, preview: text }),
  ...SUBJECTS,
});

export const STAFF_QUEUE_REPLIES = {
  'GET /staff/queues': z.record(
    text,
    z.strictObject({ count: integer, oldestAt: instant.nullable() }),
  ),
  'GET /staff/ids': definePage(idCheckSchema),
  'GET /staff/ids/{id}': idCheckSchema.extend({
    rejections: z.array(z.strictObject({ id, submittedAt: instant, reason: text })),
  }),
  'GET /staff/ids/{id}/photos': z.strictObject({ front: photoSchema, selfie: photoSchema }),
  'GET /staff/tickets': definePage(ticketSchema),
  'POST /staff/tickets': z.strictObject({ id }),
  'GET /staff/tickets/{id}': ticketSchema,
  'GET /staff/tickets/{id}/messages': definePage(messageSchema),
  'GET /staff/reports': definePage(reportSchema),
  'GET /staff/reports/{id}': reportSchema.extend({ snapshot: snapshotSchema.nullable() }),
  'GET /staff/reports/{id}/messages': definePage(messageSchema),
  'GET /staff/disputes': definePage(tripWithPartiesSchema.extend({ claim: claimSchema })),
  'GET /staff/bills': definePage(tripWithPartiesSchema.extend({ bill: billRecordSchema })),
  'GET /staff/payments': definePage(operationSchema.extend(SUBJECTS)),
};
