import { z } from 'zod';
import { digitsField } from '../input/index.js';
import { staffEmailField } from './agents.js';

export const CODE_DIGITS = 8;
/** Too many to guess, so a code of this length needs no limit on tries. */
export const LONG_CODE_DIGITS = 20;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const CODES_PER_HOUR = 5;

const CODE_PATTERN = new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${LONG_CODE_DIGITS}})$`);

export const codeRequestSchema = z.object(
  { email: staffEmailField },
  { error: 'Enter your e-mail address.' },
);

export const codeEntrySchema = codeRequestSchema.extend({
  code: digitsField(CODE_PATTERN, 'Enter all the digits from the e-mail.'),
});
