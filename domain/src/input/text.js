// Soft hyphens, zero-width spaces, direction marks, fillers and byte order marks come along with
// pasted text. The zero-width joiner and non-joiner are kept: emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff\uffa0]/g;
// NUL is kept so that `textField` can refuse it.
const CONTROL_CHARACTERS = /(?![\0\t\n])\p{Cc}/gu;
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Trims `text`, converts its line breaks to `\n`, and removes invisible and control characters. */
export function sanitizeText(text) {
  const sanitized = text
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, '');
  return VISIBLE_CHARACTER.test(sanitized) ? sanitized.trim() : '';
}

const toAscii = (fullWidth) => String.fromCharCode(fullWidth.charCodeAt(0) - FULL_WIDTH_OFFSET);

export const normalizeDashes = (text) => text.replace(DASHES, '-');

/**
 * Prepares a typed number or code for parsing: ASCII digits, dashes and quotes, and single spaces.
 * Full NFKC normalization isn't used, because it would turn "16²" into "162".
 */
export const normalizeNumericText = (text) =>
  normalizeDashes(sanitizeText(text))
    .replace(FULL_WIDTH_CHARACTERS, toAscii)
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/\s+/g, ' ');

/** The length that `textField` limits: code points, not UTF-16 code units. */
export const countCharacters = (text) => [...sanitizeText(text)].length;
