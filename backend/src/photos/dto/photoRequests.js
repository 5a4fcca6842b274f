import { allowNumericText, choiceField } from '@towfolk/domain/input';
import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_PURPOSES,
  PHOTO_SIZES,
} from '@towfolk/domain/photos';
import { z } from 'zod';

/** For the OpenAPI document. The file bypasses the body's zod schema, so that can't describe it. */
export const PHOTO_UPLOAD_FORM = {
  type: 'object',
  required: ['file', 'purpose'],
  properties: {
    file: {
      type: 'string',
      format: 'binary',
      description: `JPEG, PNG or WebP, up to ${MAX_PHOTO_MEGABYTES} MB, ${MAX_PHOTO_MEGAPIXELS} megapixels and ${MAX_PHOTO_SIDE_PIXELS} pixels a side. An interlaced or 16-bit PNG, a progressive JPEG or a WebP has a lower limit, which its photo_too_large refusal names.`,
    },
    purpose: { type: 'string', enum: PHOTO_PURPOSES },
  },
};

const error = 'This photo link is damaged.';

export const photoSizeSchema = choiceField(Object.keys(PHOTO_SIZES), error);

export const photoSignatureSchema = z.object({
  expires: allowNumericText(z.int({ error }).min(0)).optional(),
  signature: z.hash('sha256', { error }).optional(),
});
