import { allowNumericText, idField, pageQuerySchema } from '@towfolk/domain/input';
import { z } from 'zod';

export const openConversationSchema = z.object(
  { listingId: idField },
  { error: 'Name the trailer that this is about.' },
);

export const conversationsQuerySchema = pageQuerySchema.extend({
  groupId: idField.optional(),
  unread: z.stringbool({ error: 'Use true or false.' }).optional().describe('`true` or `false`.'),
});

export const historyQuerySchema = pageQuerySchema.extend({
  afterSeq: allowNumericText(z.int32({ error: 'Name a message by its number.' }).min(0)).optional(),
});
