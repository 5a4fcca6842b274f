import { choiceField, idField, pageQuerySchema } from '@towfolk/domain/input';
import { z } from 'zod';

const NAME_ONE = 'Name the trailer or the trip that this is about.';

export const openConversationSchema = z
  .object({ listingId: idField.optional(), bookingId: idField.optional() }, { error: NAME_ONE })
  .refine(({ listingId, bookingId }) => listingId || bookingId, NAME_ONE);

export const conversationsQuerySchema = pageQuerySchema.extend({
  groupId: idField.optional(),
  role: choiceField(['renter', 'owner'], 'Choose renter or owner.').optional(),
  unread: z.stringbool({ error: 'Use true or false.' }).optional(),
});

export const historyQuerySchema = pageQuerySchema.extend({
  afterSeq: z.coerce
    .number({ error: 'Name a message by its number.' })
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .optional(),
});
