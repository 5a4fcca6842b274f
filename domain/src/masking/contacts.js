import { findEmailAddresses } from './emailAddresses.js';
import { normalizeText } from './normalizedText.js';
import { findPhoneNumbers } from './phoneNumbers.js';

const HIDDEN_PHONE = '[phone hidden]';
const HIDDEN_EMAIL = '[e-mail hidden]';

/** `ranges` are ordered and don't overlap. */
function replaceRanges(text, ranges, getReplacement) {
  let result = '';
  let offset = 0;
  for (const range of ranges) {
    result += text.slice(offset, range.start) + getReplacement(range);
    offset = range.end;
  }
  return result + text.slice(offset);
}

/** The `{ start, end, mask }` of each phone number and e-mail address, in order, in linear time. */
export function findContacts(text) {
  const { normalized, toSourceRange } = normalizeText(text);
  const addresses = findEmailAddresses(normalized);
  const remainder = replaceRanges(normalized, addresses, ({ start, end }) =>
    '='.repeat(end - start),
  );
  return [
    ...addresses.map((range) => ({ mask: HIDDEN_EMAIL, ...toSourceRange(range) })),
    ...findPhoneNumbers(remainder).map((range) => ({
      mask: HIDDEN_PHONE,
      ...toSourceRange(range),
    })),
  ].sort((a, b) => a.start - b.start);
}

function mergeRanges(ranges) {
  const merged = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && range.start < last.end) last.end = Math.max(last.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** `contactParts` are further ranges to hide, from `findContactParts`. */
export const maskContacts = (text, contactParts) =>
  replaceRanges(
    text,
    mergeRanges([...findContacts(text), ...(contactParts ?? [])]),
    ({ mask }) => mask,
  );

export const hasContacts = (text) => findContacts(text).length > 0;

/** Masked text in parts; those at odd indexes stand for what was hidden. */
export const splitAtMasks = (text) => text.split(/(\[(?:phone|e-mail) hidden\])/);
