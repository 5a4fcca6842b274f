import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { pageQuerySchema } from '@towfolk/domain/input';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { z } from 'zod';

export const findQuerySchema = z.object({
  q: z.string().trim().max(MAX_PLACE_TEXT).catch(''),
  type: z.enum(TRAILER_TYPE_IDS).optional().catch(undefined),
});

export const cityQuerySchema = pageQuerySchema.pick({ cursor: true });

export const stateCodeField = z
  .string()
  .regex(/^[a-z]{2}$/)
  .toUpperCase();

export const idPrefixField = z.string().regex(/^[\da-f]{1,3}$/);
