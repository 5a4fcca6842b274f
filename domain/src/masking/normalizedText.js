import { normalizeDashes } from '../input/index.js';

const MARKS_AND_INVISIBLES = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
// Fractions and ligatures stay whole: decomposed, they would multiply the length to scan.
const MAX_EXPANSION = 2;
const PARENTHESIZED = /^\((.)\)$/;

/** Maps "５", "⑤" and "É" to "5", "5" and "e". The result can be empty or several characters. */
function normalizeCharacter(character) {
  const isAscii = character <= '\x7f';
  if (isAscii) return character.toLowerCase();
  const decomposed = character
    .normalize('NFKD')
    .replace(MARKS_AND_INVISIBLES, '')
    .replace(PARENTHESIZED, '$1');
  return decomposed.length > MAX_EXPANSION ? character : decomposed.toLowerCase();
}

/**
 * `normalized` is `text` in lowercase, without look-alike and invisible characters.
 * `toSourceRange` maps a `{ start, end }` of it back to `text`.
 */
export function normalizeText(text) {
  let normalized = '';
  let offset = 0;
  const offsets = [];
  for (const character of text) {
    normalized += normalizeCharacter(character);
    while (offsets.length < normalized.length) offsets.push(offset);
    offset += character.length;
  }
  offsets.push(offset);
  return {
    normalized: normalizeDashes(normalized),
    toSourceRange: ({ start, end }) => ({ start: offsets[start], end: offsets[end] }),
  };
}
