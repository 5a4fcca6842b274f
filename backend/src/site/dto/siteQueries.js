import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { pageQuerySchema } from '@towfolk/domain/input';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { BROWSER_APP_PATH } from '@towfolk/domain/site';
import { z } from 'zod';

export const findQuerySchema = z.object({
  q: z.string().trim().max(MAX_PLACE_TEXT).catch(''),
  type: z.enum(TRAILER_TYPE_IDS).optional().catch(undefined),
});

export const cityQuerySchema = pageQuerySchema.pick({ cursor: true });

export const needsScriptsQuerySchema = z.object({
  from: z.string().startsWith(`${BROWSER_APP_PATH}/`).catch(`${BROWSER_APP_PATH}/`),
});

const fileCountField = z
  .string()
  .regex(/^[1-9]\d{0,4}$/)
  .transform(Number);

export const sitemapFileSchema = z
  .object({ fileNumber: fileCountField, fileCount: fileCountField })
  .refine(({ fileNumber, fileCount }) => fileNumber <= fileCount);
