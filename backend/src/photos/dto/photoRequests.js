import { choiceField } from '@towfolk/domain/input';
import { PHOTO_SIZES } from '@towfolk/domain/photos';
import { z } from 'zod';

const error = 'This photo link is damaged.';

export const photoSizeSchema = choiceField(Object.keys(PHOTO_SIZES), error);

export const photoSignatureSchema = z.object({
  expires: z.coerce.number({ error }).int().optional(),
  signature: z.hash('sha256', { error }).optional(),
});
