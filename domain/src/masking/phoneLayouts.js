const PLAIN_SEPARATOR = /^(?:[.-]| - |\s)$/;
const SPACES = /^\s+$/;
const LIST_SEPARATOR = /[,;/] |\sand\s$/;
const COMPACT_LIST_SEPARATOR = /^[,/x]$/;

export const LOCAL_LENGTH = 7;
export const NATIONAL_LENGTH = 10;
// The digit offsets at which the area code and the exchange end.
const PART_OFFSETS = { [LOCAL_LENGTH]: [3], [NATIONAL_LENGTH]: [3, 6] };

function findBreaks(groups) {
  const breaks = [];
  let offset = 0;
  for (const { digits, before } of groups) {
    if (offset && before) breaks.push({ offset, separator: before });
    offset += digits.length;
  }
  return breaks;
}

const isUniform = (breaks) => breaks.every(({ separator }) => separator === breaks[0].separator);
const allMatch = (breaks, pattern) => breaks.every(({ separator }) => pattern.test(separator));

export const isAscending = (groups) =>
  groups.every(({ digits }, index) => !index || Number(digits) > Number(groups[index - 1].digits));

/** For digits that break only where the parts of a phone number end. */
function getRegularLayout(breaks, length) {
  const isLocal = length === LOCAL_LENGTH;
  if (!breaks.length) return isLocal ? 'unbrokenLocal' : 'unbroken';
  if (isLocal) return allMatch(breaks, PLAIN_SEPARATOR) ? 'local' : undefined;
  if (breaks.some(({ separator }) => LIST_SEPARATOR.test(separator))) return 'list';
  if (breaks.some(({ separator }) => COMPACT_LIST_SEPARATOR.test(separator))) return 'unusual';
  if (breaks.length === 1) return 'twoParts';
  return allMatch(breaks, SPACES) ? 'spaced' : 'punctuated';
}

/** How `groups` lay out their `length` digits, or undefined if nobody writes a phone number so. */
export function getLayout(groups, length) {
  const breaks = findBreaks(groups);
  const innerBreaks = breaks.filter(({ offset }) => !PART_OFFSETS[length].includes(offset));
  if (!innerBreaks.length) return getRegularLayout(breaks, length);
  if (isAscending(groups)) return undefined;

  const hasPartBreaks = breaks.length - innerBreaks.length === PART_OFFSETS[length].length;
  const isSpelled = groups.filter(({ spelled }) => spelled).length > 2;
  const isDigitByDigit = groups.length === length && isUniform(innerBreaks);
  if (hasPartBreaks && (isSpelled || isDigitByDigit)) return 'dictated';
  if (length === LOCAL_LENGTH || !isUniform(breaks) || !allMatch(breaks, PLAIN_SEPARATOR)) {
    return undefined;
  }
  return hasPartBreaks && innerBreaks[0].offset > PART_OFFSETS[length][1] ? 'unusual' : 'irregular';
}
