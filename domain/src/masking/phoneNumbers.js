const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const DIGIT_WORD = new RegExp(`${DIGIT_WORDS.join('|')}|oh|o`, 'g');

// Figures that people really trade. They are blanked first, so they can't join a number beside them.
const FIGURES = new RegExp(
  [
    /\b20\d\d-[01]\d-[0-3]\d\b/, // 2027-01-09
    /\b[01]?\d[/-][0-3]?\d[/-]20\d\d\b/, // 1/9/2027
    /\b[01]?\d\/[0-3]?\d ?- ?[01]?\d\/[0-3]?\d\b/, // 2/15 - 2/18
    /\b[0-2]?\d:[0-5]\d(?!\d)/, // 09:00
    /\b\d{1,3},\d{3}\b(?!,\d{4})/, // 4,200
    /\$\d{1,4}(?:,\d{3})?(?:\.\d\d)?(?!\d)/, // $1,250.00
    /\b\d{5}-\d{4}\b/, // 78701-1234
    /\d{3}\/\d\d[ /-]?[rd]?1\d\b/, // 205/75-15
    /(?<![\d.])\d{1,4}\.\d\d(?!\.?\d)/, // 299.99
    /\b[0-3]?\d, ?20[23]\d\b/, // Jan 23, 2027
    /\b[1-9]\d{0,4} ?(?:lbs?|pounds?|ft|feet|foot|inch|inches|psi|tons?|gvwr?)\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const SEPARATOR = /^(?:[\s().,_*/|~•·[\]-]{0,4}| (?:dash|dot) )$/;
const LOCAL_SEPARATOR = /^(?: ?[.-] ?| )$/;
const MOST_DIGITS = 15;

/** "fivefive" and the "o" of "555-o142" count; any other word is no digits. */
function digitsOf(word) {
  const digits = word.replace(DIGIT_WORD, (name) => Math.max(0, DIGIT_WORDS.indexOf(name)));
  return /^\d+$/.test(digits) ? digits : undefined;
}

function digitGroups(text) {
  const groups = [];
  for (const { 0: word, index: start } of text.matchAll(/\d+|[a-z]+/g)) {
    const digits = digitsOf(word);
    if (!digits) continue;
    const before = text.slice(groups.at(-1)?.end ?? 0, start);
    groups.push({ digits, before, start, end: start + word.length, spelled: digits !== word });
  }
  return groups;
}

/** Seven digits are weak evidence, so they must also be laid out like a phone number. */
function isLocalNumber(groups) {
  const [first, second] = groups;
  const isSerialNumber = /[a-z#]$/.test(first.before);
  if (groups.length === 1) return !isSerialNumber;
  if (groups.length === 7) return true;
  if (groups.some(({ spelled }) => spelled)) return groups.length > 3;
  const isRoundRange = /[05]0$/.test(first.digits) && /^[1-9]\d[05]0$/.test(second.digits);
  const isThreeAndFour = first.digits.length === 3 && groups.length === 2;
  return isThreeAndFour && LOCAL_SEPARATOR.test(second.before) && !isRoundRange;
}

const isListOfFigures = (groups, digits) =>
  groups.filter(({ before, spelled }, index) => index > 0 && before === ', ' && !spelled).length >
    2 && digits.length > groups.length;

function isPhoneNumber(groups, digits) {
  if (isListOfFigures(groups, digits)) return false;
  if (/^1?[2-9]\d{9}$/.test(digits)) {
    // Two figures side by side, like "3500 7000 16", don't break where an area code ends.
    const lead = groups.find((group) => group.digits !== '1').digits.replace(/^1/, '');
    return lead.length !== 4 && lead.length !== 5;
  }
  if (groups[0].before.endsWith('+') && digits.length >= 10) return true;
  return /^[2-9]\d{6}$/.test(digits) && isLocalNumber(groups);
}

/** How many groups, from `first` on, make the longest phone number. Looks at 15 digits at most. */
function numberLength(groups, first) {
  let longest = 0;
  let digits = '';
  for (let next = first; next < groups.length; next += 1) {
    digits += groups[next].digits;
    if (digits.length > MOST_DIGITS) break;
    if (next > first && !SEPARATOR.test(groups[next].before)) break;
    if (isPhoneNumber(groups.slice(first, next + 1), digits)) longest = next + 1 - first;
  }
  return longest;
}

/** The `{ start, end }` of each phone number in lowercase text. */
export function findPhoneNumbers(text) {
  const groups = digitGroups(text.replace(FIGURES, (figure) => '='.repeat(figure.length)));
  const found = [];
  for (let first = 0; first < groups.length; first += 1) {
    const length = numberLength(groups, first);
    if (!length) continue;
    const { start, before } = groups[first];
    first += length - 1;
    const { end } = groups[first];
    const opensBracket = before.endsWith('(') && text.slice(start, end).includes(')');
    found.push({ start: opensBracket || before.endsWith('+') ? start - 1 : start, end });
  }
  return found;
}
