import { z } from 'zod';
import { idField, textField } from '../input/index.js';
import { hasContacts } from '../masking/index.js';
import { towVehicleSchema } from '../towing/index.js';
import { parsePhone } from './person.js';

export const MAX_NAME_LENGTH = 80;

const PHONE_MESSAGE = 'Enter a 10-digit US phone number.';

export const googleSignInSchema = z.object({
  idToken: textField({ max: 8000, required: 'The Google ID token is missing.' }),
});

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
