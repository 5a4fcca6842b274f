// Every repetition here has an upper bound, so the work at each position is bounded too.
const either = (...patterns) => `(?:${patterns.join('|')})`;
const SPACE = '\\s{1,3}';
const MAYBE_SPACE = '\\s{0,3}';
const bracketed = (word) => `${MAYBE_SPACE}[(\\[{<] ?${word} ?[)\\]}>]${MAYBE_SPACE}`;

const AT_SIGN = either(`${MAYBE_SPACE}@${MAYBE_SPACE}`, bracketed('(?:at|@)'));
const AT_WORD = either(`${SPACE}at${SPACE}`, '[_-]at[_-]');
const DOT_WORD = either(`${SPACE}dot${SPACE}`, '[_-]dot[_-]', bracketed('(?:dot|\\.)'));
const DOT = either('\\.', `${SPACE}\\.${MAYBE_SPACE}`, DOT_WORD);
const LABEL = '[a-z0-9][a-z0-9-]{0,62}';
const HOST = `${LABEL}(?:${DOT}${LABEL}){0,3}`;
const USUAL_ENDING = '(?:com|net|org|edu|gov|mil|us|io|co|me|biz|info)';
const PROVIDER = '(?:g ?mail|yahoo|hotmail|icloud|aol|protonmail)';

// "At" is also a plain word ("the specs are at bigtex.com"), so it takes more evidence than "@".
const FROM_THE_AT = new RegExp(
  either(
    `@(?!\\d{1,5}\\.)(?:${LABEL}\\.){1,4}[a-z]{2,24}`,
    `${AT_SIGN}${HOST}${DOT}${USUAL_ENDING}`,
    `${AT_SIGN}${HOST}[.,] ?(?:com|org|edu)`,
    `${AT_WORD}${HOST}${DOT_WORD}${USUAL_ENDING}`,
    `${either(AT_SIGN, AT_WORD)}${PROVIDER}(?:${either(DOT, '[.,]? ')}com)?`,
    '@(?:outlook|comcast|sbcglobal)',
    `(?:at| on | )${PROVIDER}${either(DOT, 'dot')}com`,
    // Without the endings that are also words, as in "at noon.Me too".
    `(${AT_WORD})(?!www\\.)${HOST}${DOT}(?!us|me)${USUAL_ENDING}(?!/)`,
  ) + '\\b',
  'g',
);
const WORDS_BEFORE_A_WEBSITE =
  /^(is|are|s|it|them|one|look|looked|looking|online|available|listed|found|out|up|more|info|details|specs|manual|work|check|bought|sold|video|reviews)$/;

const LONGEST_MAILBOX = 64;
const MAILBOX_CHARACTER = /[\p{L}\d._%+-]/u;
const SPELLED_JOINER = /\S( (?:dot|underscore|dash) )$/;

function mailboxStart(text, at, earliest) {
  const floor = Math.max(earliest, at - LONGEST_MAILBOX);
  let start = at;
  while (start > floor) {
    const step = MAILBOX_CHARACTER.test(text[start - 1])
      ? 1
      : SPELLED_JOINER.exec(text.slice(floor, start))?.[1].length;
    if (!step) break;
    start -= step;
  }
  return start;
}

/** The `{ start, end }` of each address in lowercase text. */
export function findEmailAddresses(text) {
  const found = [];
  for (const match of text.matchAll(FROM_THE_AT)) {
    const [rest, mayBeWebsite] = match;
    const start = mailboxStart(text, match.index, found.at(-1)?.end ?? 0);
    const mailbox = text.slice(start, match.index);
    if (mailbox && !(mayBeWebsite && WORDS_BEFORE_A_WEBSITE.test(mailbox))) {
      found.push({ start, end: match.index + rest.length });
    }
  }
  return found;
}
