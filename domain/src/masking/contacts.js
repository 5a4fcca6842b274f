import { normalizeDashes } from '../input/index.js';
import { findEmailAddresses } from './emailAddresses.js';
import { findPhoneNumbers } from './phoneNumbers.js';

const HIDDEN_PHONE = '[phone hidden]';
const HIDDEN_EMAIL = '[e-mail hidden]';

const MARKS_AND_INVISIBLES = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;

/** Maps "５", "⑤" and "É" to "5", "5" and "e". The result can be empty or several characters. */
function normalizeCharacter(character) {
  const isAscii = character <= '\x7f';
  if (isAscii) return character.toLowerCase();
  return normalizeDashes(character.normalize('NFKD'))
    .replace(MARKS_AND_INVISIBLES, '')
    .toLowerCase();
}

/** `offsets[index]` is where the normalized text's character at `index` starts in `text`. */
function normalizeWithOffsets(text) {
  let normalized = '';
  let offset = 0;
  const offsets = [];
  for (const character of text) {
    normalized += normalizeCharacter(character);
    while (offsets.length < normalized.length) offsets.push(offset);
    offset += character.length;
  }
  offsets.push(offset);
  return { normalized, offsets };
}

function replaceMatches(text, findMatches, replacement) {
  const { normalized, offsets } = normalizeWithOffsets(text);
  let masked = '';
  let offset = 0;
  for (const { start, end } of findMatches(normalized)) {
    masked += text.slice(offset, offsets[start]) + replacement;
    offset = offsets[end];
  }
  return masked + text.slice(offset);
}

/** Replaces phone numbers and e-mail addresses, obfuscated ones too, in linear time. */
export function maskContacts(text) {
  const withoutAddresses = replaceMatches(text, findEmailAddresses, HIDDEN_EMAIL);
  return replaceMatches(withoutAddresses, findPhoneNumbers, HIDDEN_PHONE);
}

export const hasContacts = (text) => maskContacts(text) !== text;

/** Masked text in parts; those at odd places stand for what was hidden. */
export const splitAtMasks = (text) => text.split(/(\[(?:phone|e-mail) hidden\])/);

export const wasMasked = (text) => splitAtMasks(text).length > 1;
