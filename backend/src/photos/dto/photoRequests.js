import { allowNumericText, choiceField } from '@towfolk/domain/input';
import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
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
      description: `JPEG, PNG or WebP, up to ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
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
