import { z } from 'zod';
import { digitsField } from '../input/index.js';
import { staffEmailField } from './agents.js';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const CODES_PER_HOUR = 5;

const CODE_MESSAGE = `Enter the ${CODE_DIGITS} digits from the e-mail.`;

export const codeRequestSchema = z.object(
  { email: staffEmailField },
  { error: 'Enter your e-mail address.' },
);

export const codeEntrySchema = codeRequestSchema.extend({
  code: digitsField(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_MESSAGE),
});
