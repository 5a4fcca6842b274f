import { findContacts } from './contacts.js';
import { findDigitGroups } from './digitGroups.js';
import { findEmailAddresses } from './emailAddresses.js';
import { normalizeText } from './normalizedText.js';
import { CONTEXT_LENGTH, MESSAGE_BOUNDARY } from './words.js';

/** A cue, a country code and nine digits can precede the last digit of a phone number. */
export const MAX_EARLIER_PARTS = 11;

const MIN_LEADING_DIGITS = 3;
const MAX_SHORT_TEXT_LENGTH = 10;
// An address cut before its "@", after it, and before its ending.
const ADDRESS_OPENINGS = ['name1', 'name1@', 'name1@site'];

function startsWithDigits(opening) {
  const groups = findDigitGroups(MESSAGE_BOUNDARY + opening);
  const endIndex = groups.findIndex(({ isJoined }) => !isJoined);
  const leadingGroups = endIndex < 0 ? groups : groups.slice(0, endIndex);
  const digitCount = leadingGroups.reduce((sum, { digits }) => sum + digits.length, 0);
  return digitCount >= (opening.length > MAX_SHORT_TEXT_LENGTH ? MIN_LEADING_DIGITS : 1);
}

const completesAddress = (opening) =>
  ADDRESS_OPENINGS.some(
    (prefix) => findEmailAddresses(prefix + MESSAGE_BOUNDARY + opening)[0]?.start === 0,
  );

/** Whether `text` can be the rest of a contact, so that the messages before it are worth reading. */
export function canContinueContact(text) {
  const { normalized } = normalizeText(text.slice(0, CONTEXT_LENGTH));
  return startsWithDigits(normalized) || completesAddress(normalized);
}

/**
 * For each of one sender's consecutive `texts`, the `{ start, end, mask }` of its parts of the
 * contacts that span several of them.
 */
export function findContactParts(texts) {
  const contacts = findContacts(texts.join(MESSAGE_BOUNDARY));
  let nextOffset = 0;
  return texts.map(({ length }) => {
    const offset = nextOffset;
    nextOffset += length + MESSAGE_BOUNDARY.length;
    return contacts
      .map(({ start, end, mask }) => ({ start: start - offset, end: end - offset, mask }))
      .filter(({ start, end }) => start < length && end > 0 && (start < 0 || end > length))
      .map(({ start, end, mask }) => ({
        start: Math.max(start, 0),
        end: Math.min(end, length),
        mask,
      }));
  });
}
