import { normalizeNumericText, textField } from '../input/index.js';
import { parsePhone } from '../profiles/index.js';

/** A look-up stops here, so that a common word costs little more than a rare one. */
export const MAX_MATCHES = 100;

const MAX_WORDS = 8;
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;
const TICKET_NUMBER = /^(?:ticket)? ?#? ?(\d{1,9})\.?$/i;
const PHONE_LIKE = /^[\d\s().+-]+$/;
// The index holds runs of three letters or digits, and can't narrow a search that has none.
const INDEXED_RUN = /[\p{L}\d]{3}/u;

function splitWords(typed) {
  const number = normalizeNumericText(typed);
  if (PHONE_LIKE.test(number)) return [(parsePhone(number) ?? number).replace(/\D/g, '')];
  return typed
    .split(/[\s,<>"“”]+/)
    .map((word) => word.replace(/\.$/, ''))
    .filter(Boolean)
    .slice(0, MAX_WORDS);
}

function readLookUp(typed) {
  if (!typed) return undefined;
  const [id] = typed.match(ID) ?? [];
  if (id) return { id: id.toLowerCase() };
  const words = splitWords(typed.normalize());
  const [, digits] = normalizeNumericText(typed).match(TICKET_NUMBER) ?? [];
  return digits ? { words, ticketNumber: Number(digits) } : { words };
}

/**
 * What an agent typed or pasted, as `{ id }` for an id or a link, and otherwise as `{ words }`,
 * with a `ticketNumber` if it could be one.
 */
export const lookUpField = textField({ max: 300 })
  .transform(readLookUp)
  .refine(
    (sought) => !sought?.words || sought.words.some((word) => INDEXED_RUN.test(word)),
    'Type at least three letters or digits in a row.',
  );
