// "s a m 6 2", but neither the size "5 x 8" nor the "m" of "I'm s a m".
const SPACED_WORD = /(?<!['’])[a-z] [a-z](?: [a-z\d])*(?![\p{L}\d])/u;
const WORD = new RegExp(`(?:g|hot) mail\\b|(${SPACED_WORD.source})|[\\p{L}\\d]+`, 'gu');
const SPELLED_SYMBOLS = new Set(['at', 'dot', 'underscore', 'dash']);
const MAX_JOINER_LENGTH = 14;

const bracketed = (symbol) => `\\s*[(\\[{<] ?(?:${symbol}) ?[)\\]}>]\\s*`;
const spelled = (word) => `\\s+${[...word].join(' ?')}\\s+|[_-]${word}[_-]`;

const JOINER_PATTERNS = Object.entries({
  space: '\\s',
  atSign: '@',
  looseAtSign: `\\s*@\\s*|${bracketed('at|@')}`,
  atWord: spelled('at'),
  dot: '\\.',
  looseDot: '\\s+\\.\\s*',
  dotWord: `${spelled('dot')}|${bracketed('dot|\\.')}`,
  punctuation: '[.,]\\s?',
  hyphen: '[_%+.-]+| (?:underscore|dash) ',
}).map(([joiner, pattern]) => [joiner, new RegExp(`^(?:${pattern})$`)]);

const classifyJoiner = (text) =>
  text.length > MAX_JOINER_LENGTH
    ? undefined
    : JOINER_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];

/** The words of normalized text. `joiner` names what ties each to the last, if anything does. */
export function findAddressWords(text) {
  const words = [];
  for (const { 0: word, 1: spacedWord, index: start } of text.matchAll(WORD)) {
    const end = start + word.length;
    const letters = word.replaceAll(' ', '');
    // Beside a real symbol these are ordinary words: "dot@example.com", "sam@dot.gov".
    if (SPELLED_SYMBOLS.has(letters) && !/[@.]/.test(`${text[start - 1]}${text[end]}`)) continue;
    const joiner = words.length ? classifyJoiner(text.slice(words.at(-1).end, start)) : undefined;
    words.push({ text: letters, isSpaced: Boolean(spacedWord), joiner, start, end });
  }
  return words;
}
