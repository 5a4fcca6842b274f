const TITLE =
  /^(?:mr|mrs|ms|mx|miss|and|sir|dr|doctor|prof|professor|rev|reverend|pastor|father|fr|rabbi|imam|hon|judge|coach|officer|deputy|chief|pvt|pfc|spc|l?cpl|[smt]?sgt|ssg|sfc|sergeant|[12]?lt|ltc|lieutenant|capt|cpt|captain|maj|major|col|colonel|l?cdr|cmdr)\.?$/i;
const ABBREVIATION = /^\p{L}{3,}\.$/u;
const SUFFIX =
  /^(?:jn?r|sn?r|ii|iii|iv|\d(?:nd|rd|th)|md|phd|dds|dmd|dvm|esq|cpa|rn|mba|ret|retired|usa|usaf|usmc|usn|llc|inc)$/i;
// "P.E." or "CFP": a credential if a whole name precedes it, and otherwise someone's initials.
const DOTTED_CREDENTIAL = /^(?:\p{L}\.){2,}$/u;
const CAPITALS = /^[A-Z.-]{2,6}$/;
const BUSINESS_WORD =
  /^(?:owner|manager|president|realtor|attorney|company|hauling|towing|trailers?|rentals?|farms?|ranch|services)$/i;
// A dot also separates the words of "Sam.Rivera", but not the letters of "J.R." or "Ph.D.".
const WORD_SEPARATOR = /[\s_()"“”]+|(?<=\p{L}{2})\.(?=\p{L}{2})|(?<=\p{L}\.)(?=\p{L}{3})/u;

const splitWords = (text) => text.split(WORD_SEPARATOR).filter((word) => /\p{L}/u.test(word));
const isSuffix = (word) => SUFFIX.test(word.replace(/\./g, ''));

/** Drops leading titles, but leaves `minCount` words: "Major Applewhite" has no title. */
function dropTitles(words, minCount) {
  const isTitle = TITLE.test(words[0]) || ABBREVIATION.test(words[0]);
  return isTitle && words.length > minCount ? dropTitles(words.slice(1), minCount) : words;
}

/** Whether the `words` after a comma describe the whole name before it: "Dale Whitlock, CFP". */
function isDescription(words, nameWords) {
  const isMixedCase = nameWords.some((word) => /\p{Ll}/u.test(word));
  const isCredential = (word) =>
    DOTTED_CREDENTIAL.test(word) || (isMixedCase && CAPITALS.test(word));
  const isBusiness = (word) => BUSINESS_WORD.test(word) || nameWords.includes(word);
  return nameWords.length > 1 && (words.every(isCredential) || words.some(isBusiness));
}

function parseName(name) {
  const [leadingWords = [], trailingWords] = name
    .split(',')
    .map((part, partIndex) =>
      splitWords(part).filter((word, index) => (!partIndex && !index) || !isSuffix(word)),
    )
    .filter((words) => words.length);
  const untitledWords = dropTitles(leadingWords, 1);
  if (trailingWords && !isDescription(trailingWords, untitledWords)) {
    return { firstName: dropTitles(trailingWords, 1)[0], lastName: untitledWords[0] };
  }
  const [firstName = '', ...otherNames] = dropTitles(leadingWords, 2);
  const lastName = otherNames.findLast((word) => !DOTTED_CREDENTIAL.test(word)) ?? otherNames[0];
  return { firstName, lastName };
}

/** The first name and last initial: "Sam R." for "Dr. Sam Rivera Jr." and for "Rivera, Sam". */
export function publicName(name) {
  const { firstName, lastName } = parseName(name);
  return lastName ? `${firstName} ${lastName.match(/\p{L}/u)[0].toUpperCase()}.` : firstName;
}
