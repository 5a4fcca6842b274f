const WORD = /(?:g|hot) mail\b|[\p{L}\d]+/gu;
const SPELLED_SYMBOLS = new Set(['at', 'dot', 'underscore', 'dash']);
const MAX_JOINER_LENGTH = 14;

const bracketed = (symbol) => `\\s*[(\\[{<] ?(?:${symbol}) ?[)\\]}>]\\s*`;
const spelled = (word) => `\\s+${word}\\s+|[_-]${word}[_-]`;

const JOINER_PATTERNS = Object.entries({
  space: ' ',
  atSign: '@',
  looseAtSign: `\\s*@\\s*|${bracketed('at|@')}`,
  atWord: spelled('at'),
  dot: '\\.',
  looseDot: '\\s+\\.\\s*',
  dotWord: `${spelled('dot')}|${bracketed('dot|\\.')}`,
  punctuation: '[.,] ?',
  hyphen: '[_%+.-]+| (?:underscore|dash) ',
}).map(([joiner, pattern]) => [joiner, new RegExp(`^(?:${pattern})$`)]);

const classifyJoiner = (text) =>
  text.length > MAX_JOINER_LENGTH
    ? undefined
    : JOINER_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];

/** The words of normalized text. `joiner` names what ties each to the last, if anything does. */
export function findAddressWords(text) {
  const words = [];
  for (const { 0: word, index: start } of text.matchAll(WORD)) {
    const end = start + word.length;
    // Beside a real symbol these are ordinary words: "dot@example.com", "sam@dot.gov".
    if (SPELLED_SYMBOLS.has(word) && !/[@.]/.test(`${text[start - 1]}${text[end]}`)) continue;
    const joiner = words.length ? classifyJoiner(text.slice(words.at(-1).end, start)) : undefined;
    words.push({ text: word.replace(' ', ''), joiner, start, end });
  }
  return words;
}
