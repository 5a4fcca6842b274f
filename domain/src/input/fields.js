import { z } from 'zod';
import { formatNumber } from '../format/index.js';
import { normalizeNumericText, sanitizeText } from './text.js';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Sanitized text of at most `max` code points. `required` is the message for an empty value. */
export function textField({ max, required }) {
  const text = z
    .string({ error: required ?? 'Enter text.' })
    .overwrite(sanitizeText)
    .max(max, { error: `Use at most ${formatNumber(max)} characters.`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable character from this text.');
  return required ? text.min(1, required) : text;
}

export const idField = z.uuid({ error: 'This isn’t a valid id.' }).toLowerCase();

export const dayField = z.iso
  .date({ error: 'Enter a real date, like 2027-01-15.', abort: true })
  .refine((day) => day >= '2000' && day < '2100', 'Enter a date between 2000 and 2099.');

export const timeField = z.iso.time({
  precision: -1,
  error: 'Enter a time of day, like 09:00.',
  abort: true,
});

/** One of `values`; `message` says what to choose. */
export const choiceField = (values, message) => z.enum(values, { error: message });

/** A card, bank or postal number or a code, as text. Separators are removed before `pattern` applies. */
export const digitsField = (pattern, message) =>
  z
    .string({ error: message })
    .overwrite((typed) => normalizeNumericText(typed).replace(/[ .-]/g, ''))
    .regex(pattern);
