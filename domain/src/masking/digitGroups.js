const UNITS = 'zero one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const REPEAT_COUNTS = { double: 2, triple: 3 };

const UNIT = `(?:${UNITS.join('|')}|oh|o)`;
const UNIT_WORDS = new RegExp(UNIT, 'g');
const TOKENS = new RegExp(`\\d+|(?:double|triple|${TENS.join('|')})[ -]${UNIT}\\b|[a-z]+`, 'g');
const SEPARATOR =
  /^(?:[\s().,:;_*/\\|~•·…[\]\p{Extended_Pictographic}-]{0,4}|x|,?\s(?:dash|dot|then|and|and then)\s)$/u;

/** The digits of "42", "fivefive", "forty two", "double five" or the "o" of "555-o142", if any. */
function parseDigits(token) {
  if (/^\d/.test(token)) return token;
  const [word, unitWord] = token.split(/[ -]/);
  if (TEENS.includes(word)) return String(10 + TEENS.indexOf(word));
  if (TENS.includes(word))
    return `${2 + TENS.indexOf(word)}${unitWord ? parseDigits(unitWord) : 0}`;
  if (unitWord) return parseDigits(unitWord).repeat(REPEAT_COUNTS[word]);
  const digits = word.replace(UNIT_WORDS, (name) => Math.max(0, UNITS.indexOf(name)));
  return /^\d+$/.test(digits) ? digits : undefined;
}

/**
 * Each run of digits or number words in lowercase `text`. `before` is the text since the last one,
 * and `isJoined` says that it can stand inside a phone number.
 */
export function findDigitGroups(text) {
  const groups = [];
  for (const { 0: token, index: start } of text.matchAll(TOKENS)) {
    const digits = parseDigits(token);
    if (!digits) continue;
    const before = text.slice(groups.at(-1)?.end ?? 0, start);
    groups.push({
      digits,
      before,
      start,
      end: start + token.length,
      spelled: digits !== token,
      isJoined: SEPARATOR.test(before),
    });
  }
  return groups;
}
