import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../accounts/index.js';
import { idField, normalizeNumericText, textField } from '../input/index.js';
import { hasContacts } from '../masking/index.js';
import { towVehicleSchema } from '../towing/index.js';

const PHONE_MESSAGE = 'Enter a 10-digit US phone number.';

const PHONE_PUNCTUATION = /[ ()[\]./-]/g;
// Ten digits, with an optional label ("tel:"), country code, extension ("x12") and note ("cell").
const PHONE_NUMBER = /^[^\d+]*(?:\+1|0111|1)?1?([2-9]\d{9})(?:e?[x#,;~]\D*\d{1,9})?\D*$/i;

/** "+15125550142" from a US number however it was typed, or undefined. */
export function parsePhone(typed) {
  const compactText = normalizeNumericText(typed).replace(PHONE_PUNCTUATION, '');
  const [, nationalNumber] = compactText.match(PHONE_NUMBER) ?? [];
  return nationalNumber && `+1${nationalNumber}`;
}

export const personalDetailsSchema = z.object({
  name: textField({ max: MAX_NAME_LENGTH, required: 'Enter your name as it is on your ID.' })
    .refine((name) => /\p{L}/u.test(name), 'Enter your name as it is on your ID.')
    .refine(
      (name) => !hasContacts(name),
      'Leave phone numbers and e-mail addresses out of your name.',
    )
    .overwrite((name) => name.normalize().replace(/\s+/g, ' ')),
  phone: textField({ max: 30, required: PHONE_MESSAGE })
    .refine(parsePhone, PHONE_MESSAGE)
    .transform(parsePhone),
});

export const profileChangesSchema = personalDetailsSchema
  .extend({ photoId: idField.nullable(), towVehicle: towVehicleSchema.nullable() })
  .partial();
