import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { pageQuerySchema } from '@towfolk/domain/input';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { z } from 'zod';

export const findQuerySchema = z.object({
  q: z.string().trim().max(MAX_PLACE_TEXT).catch(''),
  type: z.enum(TRAILER_TYPE_IDS).optional().catch(undefined),
});

export const cityQuerySchema = pageQuerySchema.pick({ cursor: true });

const fileCountField = z
  .string()
  .regex(/^[1-9]\d{0,4}$/)
  .transform(Number);

export const sitemapFileSchema = z
  .object({ fileNumber: fileCountField, fileCount: fileCountField })
  .refine(({ fileNumber, fileCount }) => fileNumber <= fileCount);
