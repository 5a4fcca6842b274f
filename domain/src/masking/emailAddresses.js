import { findAddressWords } from './addressWords.js';
import { isHandle, isMailbox } from './mailboxEvidence.js';
import { CONTEXT_LENGTH, createWordSet } from './words.js';

const AT_JOINERS = createWordSet('atSign looseAtSign atWord');
const DOT_JOINERS = createWordSet('dot looseDot dotWord');
const MAILBOX_JOINERS = createWordSet('dot dotWord hyphen');

// Endings that are no English word, so they can follow a full stop or a comma too.
const CERTAIN_ENDINGS = createWordSet('com org edu');
const USUAL_ENDINGS = createWordSet('com org edu net gov mil io co biz info us me');
const PRONOUN_ENDINGS = createWordSet('us me');
const PROVIDERS = createWordSet('gmail yahoo ymail hotmail icloud aol protonmail sbcglobal');
// Also the names of other things, so they count only after "@" or before an ending.
const AMBIGUOUS_PROVIDERS = createWordSet('outlook comcast msn live proton');
const PROVIDER = `(?:${[...PROVIDERS].join('|')})`;
const UNSPACED_ADDRESS = new RegExp(`.at${PROVIDER}(?:dotcom)?$`);
const PROVIDER_LABEL = new RegExp(`\\b${PROVIDER}(?: address| account)?(?: is|:) $`);

const MAX_PART_WORDS = 12;

const isProvider = ({ text }) => PROVIDERS.has(text) || AMBIGUOUS_PROVIDERS.has(text);

/** The index of the last word of the domain that starts at `firstIndex`, if it has an ending. */
function findDomainEnd(words, firstIndex) {
  // After a bare "@", any ending counts, but "pickup@9.am" is a time.
  let acceptsAnyEnding = words[firstIndex].joiner === 'atSign' && /\D/.test(words[firstIndex].text);
  let endIndex;
  const limit = Math.min(words.length, firstIndex + MAX_PART_WORDS);
  for (let index = firstIndex + 1; index < limit; index += 1) {
    const { text, joiner } = words[index];
    if (joiner === 'hyphen') continue;
    if (!DOT_JOINERS.has(joiner)) {
      const isLooseEnding = ['punctuation', 'space'].includes(joiner) && CERTAIN_ENDINGS.has(text);
      return endIndex ?? (isLooseEnding ? index : undefined);
    }
    acceptsAnyEnding &&= joiner === 'dot';
    if (USUAL_ENDINGS.has(text) || (acceptsAnyEnding && /^[a-z]{2}/.test(text))) endIndex = index;
  }
  return endIndex;
}

const continuesMailbox = ({ joiner, isSpaced }) =>
  MAILBOX_JOINERS.has(joiner) || (isSpaced && joiner === 'looseDot');

function findMailboxStart(words, lastIndex, earliestIndex) {
  const limit = Math.max(earliestIndex, lastIndex - MAX_PART_WORDS);
  let index = lastIndex;
  while (index > limit && continuesMailbox(words[index])) index -= 1;
  return index;
}

/** "At" is also a plain word, so "<mailbox> at <domain>" takes more evidence than "@" does. */
function isSpelledAddress(text, { mailbox, before }, domain) {
  const [site, ending] = [domain[0], domain.at(-1)];
  if (isProvider(site) || site.isSpaced) return true;
  if (site.text === 'www' || text[ending.end] === '/') return false;
  if (ending.joiner === 'dotWord') return true;
  if (PRONOUN_ENDINGS.has(ending.text) && text[ending.end] === ' ') return false;
  return isMailbox(mailbox, { before, siteName: site.text });
}

/** The `[firstIndex, lastIndex]` of the address whose domain starts at the word at `index`. */
function matchAddress(text, words, index, earliestIndex) {
  const word = words[index];
  const hasAt = AT_JOINERS.has(word.joiner);
  const namesProvider = PROVIDERS.has(word.text) || (word.joiner === 'atSign' && isProvider(word));
  if (UNSPACED_ADDRESS.test(word.text)) {
    return [findMailboxStart(words, index, earliestIndex), findDomainEnd(words, index) ?? index];
  }
  if (index === earliestIndex || !(hasAt || namesProvider)) return undefined;

  const endIndex = findDomainEnd(words, index);
  if (!endIndex && !isProvider(word)) return undefined;
  // "sam on gmail.com"
  const skipsPreposition = !hasAt && words[index - 1].text === 'on' && index - 1 > earliestIndex;
  const mailboxEndIndex = index - (skipsPreposition ? 2 : 1);
  const startIndex = findMailboxStart(words, mailboxEndIndex, earliestIndex);
  const mailbox = text.slice(words[startIndex].start, words[mailboxEndIndex].end);
  const before = text.slice(0, words[startIndex].start);
  if (!endIndex && !namesProvider) return isHandle(mailbox) ? [startIndex, index] : undefined;
  const isAddress = namesProvider
    ? hasAt || endIndex || isHandle(mailbox)
    : word.joiner !== 'atWord' ||
      isSpelledAddress(text, { mailbox, before }, words.slice(index, endIndex + 1));
  return isAddress ? [startIndex, endIndex ?? index] : undefined;
}

/** The `[firstIndex, lastIndex]` of a mailbox that starts at `index`, as in "my gmail is sam62". */
function matchMailboxAfterProvider(text, words, index) {
  const { start } = words[index];
  if (!PROVIDER_LABEL.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start)))
    return undefined;
  let lastIndex = index;
  while (lastIndex < index + MAX_PART_WORDS && MAILBOX_JOINERS.has(words[lastIndex + 1]?.joiner)) {
    lastIndex += 1;
  }
  const hasDomain = words[lastIndex + 1] && matchAddress(text, words, lastIndex + 1, index);
  const mailbox = text.slice(start, words[lastIndex].end);
  return !hasDomain && isHandle(mailbox) ? [index, lastIndex] : undefined;
}

/** The `{ start, end }` of each address in normalized text. Each word gets bounded work. */
export function findEmailAddresses(text) {
  const words = findAddressWords(text);
  const found = [];
  let earliestIndex = 0;
  for (let index = 0; index < words.length; index += 1) {
    const match =
      matchAddress(text, words, index, earliestIndex) ??
      matchMailboxAfterProvider(text, words, index);
    if (!match) continue;
    const [firstIndex, lastIndex] = match;
    found.push({ start: words[firstIndex].start, end: words[lastIndex].end });
    index = lastIndex;
    earliestIndex = lastIndex + 1;
  }
  return found;
}
