import { findDigitGroups } from './digitGroups.js';
import { scoreCandidate } from './phoneEvidence.js';
import { getLayout, LOCAL_LENGTH, NATIONAL_LENGTH } from './phoneLayouts.js';

const INTERNATIONAL_LENGTHS = [13, 12, 11];
const PLUS_PREFIX = /[\s(:]\+$/;
const FOLLOWING_LENGTH = 12;

/** The adjacent groups, from `firstIndex` on, that hold exactly `length` digits, if any do. */
function takeDigits(groups, firstIndex, length) {
  let digitCount = 0;
  let index = firstIndex;
  while (digitCount < length && groups[index] && (index === firstIndex || groups[index].isJoined)) {
    digitCount += groups[index].digits.length;
    index += 1;
  }
  return digitCount === length ? groups.slice(firstIndex, index) : undefined;
}

function matchUsNumber(text, allGroups, firstIndex, length) {
  // Neither an area code nor an exchange starts with 0 or 1.
  const groups = allGroups[firstIndex]?.digits >= '2' && takeDigits(allGroups, firstIndex, length);
  const layout = groups && getLayout(groups, length);
  if (!layout) return undefined;
  const { end } = groups.at(-1);
  const after = text.slice(end, end + FOLLOWING_LENGTH);
  const isWholeText = groups[0].start === 0 && !after;
  return scoreCandidate({ groups, length, layout, after, isWholeText }) > 0 ? groups : undefined;
}

const hasPlusPrefix = ({ before, start }) =>
  PLUS_PREFIX.test(before) || (start === 1 && before === '+');

/** The groups of the phone number that starts at `index`, with its country code. */
function matchNumber(text, groups, index) {
  const [first, second] = [groups[index], groups[index + 1]];
  if (first.digits === '1') {
    const isCountryCode = second?.isJoined && first.spelled === second.spelled;
    const national = isCountryCode && matchUsNumber(text, groups, index + 1, NATIONAL_LENGTH);
    return national ? [first, ...national] : undefined;
  }
  const international =
    hasPlusPrefix(first) &&
    INTERNATIONAL_LENGTHS.map((length) => takeDigits(groups, index, length)).find(Boolean);
  return (
    international ||
    matchUsNumber(text, groups, index, NATIONAL_LENGTH) ||
    matchUsNumber(text, groups, index, LOCAL_LENGTH)
  );
}

/** Splits the country code off "15125554142" and off the "1512" of "1512-555-4142". */
function splitCountryCode(group, index, groups) {
  const { digits, start } = group;
  const hasAreaCodeOnly = digits.length === 4 && groups[index + 1]?.digits.length === 3;
  const isUniform = groups[index + 1]?.before === groups[index + 2]?.before;
  const hasCountryCode = digits.length === NATIONAL_LENGTH + 1 || (hasAreaCodeOnly && isUniform);
  if (!digits.startsWith('1') || !hasCountryCode) return group;
  return [
    { ...group, digits: '1', end: start + 1 },
    { ...group, digits: digits.slice(1), start: start + 1, isJoined: true },
  ];
}

/** The `{ start, end }` of each phone number in normalized text. Each group gets bounded work. */
export function findPhoneNumbers(text) {
  const groups = findDigitGroups(text).flatMap(splitCountryCode);
  const found = [];
  for (let index = 0; index < groups.length; index += 1) {
    const number = matchNumber(text, groups, index);
    if (!number) continue;
    index += number.length - 1;
    const [{ start, before }, { end }] = [number[0], number.at(-1)];
    const opensBracket = before.endsWith('(') && text.slice(start, end).includes(')');
    found.push({ start: opensBracket || before.endsWith('+') ? start - 1 : start, end });
  }
  return found;
}
