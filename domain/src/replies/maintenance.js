import { z } from 'zod';
import { SERVICE_KIND_IDS } from '../maintenance/index.js';
import { cents, day, defineComponent, definePage, id, makeNullable, text } from './common.js';

const kind = z.enum(SERVICE_KIND_IDS);

const serviceItemSchema = defineComponent('ServiceItem', {
  id,
  listingId: id,
  kind,
  description: text,
  ...makeNullable({ costCents: cents, doneOn: day, bookingId: id, checkId: text }),
});

export const MAINTENANCE_REPLIES = {
  'GET /listings/{id}/reminders': definePage(z.strictObject({ kind, dueOn: day })),
  'GET /listings/{id}/service-items': definePage(serviceItemSchema),
  'PUT /listings/{id}/service-items/{itemId}': serviceItemSchema,
  'GET /bookings/{id}/service-items': definePage(serviceItemSchema),
  'POST /bookings/{id}/service-items': serviceItemSchema,
};
