import { findDigitGroups } from './digitGroups.js';

// Figures that people really trade. They are blanked first, so they can't join a number beside them.
const FIGURES = new RegExp(
  [
    /\b20\d\d-[01]\d-[0-3]\d\b/, // 2027-01-09
    /\b[01]?\d[/-][0-3]?\d[/-]20\d\d\b/, // 1/9/2027
    /(?<![\d/])[01]?\d\/[0-3]?\d\/[23]\d(?![\d/])/, // 2/20/27
    /\b[01]?\d\/[0-3]?\d ?- ?[01]?\d\/[0-3]?\d\b/, // 2/15 - 2/18
    /\b[0-2]?\d:[0-5]\d(?!\d)/, // 09:00
    /\b\d{1,3},\d{3}\b(?!,\d{4})/, // 4,200
    /\$\d{1,4}(?:,\d{3})?(?:\.\d\d)?(?!\d)/, // $1,250.00
    /\b\d{5}-\d{4}\b/, // 78701-1234
    /\d{3}\/\d\d[ /-]?[rd]?1\d\b/, // 205/75-15
    /(?<![\d.])\d{1,4}\.\d\d(?!\.?\d)/, // 299.99
    /(?<![\d.])1?\d\d\.\d{4,7}(?![\d.])/, // 30.267153
    /\b[0-3]?\d, ?20[23]\d\b/, // Jan 23, 2027
    // 7000 lb, but not the end of "512-555-1234 Ft Worth"
    /\b(?<!\d{3}[).-] ?\d{3}[ .-])[1-9]\d{0,4} ?(?:lbs?|pounds?|ft|feet|foot|inch|inches|psi|tons?|gvwr?)\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const SEPARATOR =
  /^(?:[\s().,:;_*/\\|~•·[\]\p{Extended_Pictographic}-]{0,4}|,? (?:dash|dot|then) )$/u;
const LOCAL_SEPARATOR = /^(?: ?[.-] ?| )$/;
const MOST_DIGITS = 15;

const SERIAL_NUMBER_PREFIX = /(?:[a-z#]|\b(?:usdot|vin|serial|order|policy|confirmation):? )$/;
const MAX_PREFIX_LENGTH = 20;
const MODEL_YEAR = /^(?:19[5-9]|20[0-3])\d$/;
const ROUND_RANGE = /^\d[05]0-[1-9]\d[05]0$/; // 800-1200
const TIME_RANGE = /^[5-9](?:00|15|30|45)-1\d(?:00|15|30|45)$/; // 930-1130

/** Seven digits are weak evidence, so they must also be formatted like a phone number. */
function isLocalNumber(groups) {
  const [first, second] = groups;
  if (groups.length === 1)
    return !SERIAL_NUMBER_PREFIX.test(first.before.slice(-MAX_PREFIX_LENGTH));
  if (groups.length === 7) return true;
  if (groups.some(({ spelled }) => spelled)) return groups.length > 3;
  if (groups.length > 2 || first.digits.length !== 3) return false;

  const pair = `${first.digits}-${second.digits}`;
  const isRange = ROUND_RANGE.test(pair) || TIME_RANGE.test(pair);
  const isModelAndYear = second.before === ' ' && MODEL_YEAR.test(second.digits); // F-350 2019
  return LOCAL_SEPARATOR.test(second.before) && !isRange && !isModelAndYear;
}

/** Whether the groups are ascending days of a month, like "20 21 22 27 28". */
const isListOfDays = (groups) =>
  groups.every(
    ({ digits }, index) =>
      Number(digits) <= 31 && (index === 0 || Number(digits) > Number(groups[index - 1].digits)),
  );

const isListOfFigures = (groups, digits) =>
  groups.filter(({ before, spelled }, index) => index > 0 && before === ', ' && !spelled).length >
    2 && digits.length > groups.length;

function isPhoneNumber(groups, digits) {
  if (isListOfFigures(groups, digits) || isListOfDays(groups)) return false;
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
  const groups = findDigitGroups(text.replace(FIGURES, (figure) => '='.repeat(figure.length)));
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
