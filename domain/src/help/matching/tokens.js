import { stemmer } from 'stemmer';
import { CONCEPTS, PARENT_CONCEPTS } from './concepts.js';
import {
  FILLER_WORDS,
  NUMBER_WORDS,
  SHORTHAND,
  STOP_WORDS,
  UNSTEMMED_WORDS,
  WEAK_WORDS,
} from './lexicon.js';

/** Replaces a word that Help never uses. An example may hold it too: "does it have a ___". */
export const UNKNOWN_WORD = '___';

const MAX_PHRASE_LENGTH = 3;

/** `[pattern, replacement]`, applied in order to lowercase text. */
const REWRITES = [
  // Without its apostrophe, "I'd" would read as "ID".
  [/\bi['‘’]d\b|\bid(?= (?:like|rather|love)\b)/g, 'i would'],
  [/[\u0300-\u036f'‘’]/g, ''],
  [/\be-mail/g, 'email'],
  [/\badd[ -]ons\b|\b(?:an|the) add[ -]on\b/g, 'addon'],
  // The stemmer would reduce these to "ad".
  [/\badd(?:ed|ing)\b/g, 'add'],
  // Digits for words, and homophones, which the speller takes for correct words.
  [/\b(any|some|sum|every)1\b/g, '$1one'],
  [/\b1[ -]way\b/g, 'one way'],
  [/\b(how|where|able) 2(?= [a-z])/g, '$1 to'],
  [/^were(?= (?:do|does|can|is|are)\b)/, 'where'],
  [/\b(have|has|got|need|electric|surge|hydraulic|with|any) breaks\b/g, '$1 brakes'],
  [/\d ?[ap]\.?m\b/g, '0 oclock'],
  [/\d["”]/g, '0 inch '],
  [/\d ?min\b/g, '0 minutes'],
  [/%/g, ' percent '],
  [/\$/g, ' dollar '],
  // "A 1500" is a truck.
  [/\b(a|my) [123]500?\b(?! ?(?:lb|pound|mile))/g, '$1 truck'],
  [/\bmy pickup(?= (?:has|have|can|tows?|pulls?|handle|is rated)\b)/g, 'my truck'],
  [/\b(?:kind|type|sort|style) of /g, ''],
  // Only a renter is billed, so the pronoun marks a host's question.
  [/\b((?:bill|charg)(?:e|ed|ing)?) (?:him|her|them)\b/g, '$1 renter'],
  // One word, since it marks a host's question.
  [
    /\b(?:my|our) (?:(?:own|old|utility|dump|enclosed|horse|boat|car|cargo|equipment) )?(?:trailers?|hauler|flatbed)\b/g,
    'mytrailer',
  ],
  [/\bthis (?:(?:car )?hauler|flatbed|(?:dump|horse|boat|utility) trailer)\b/g, 'it'],
  [/\b(?:(?:the|that) trailer|this(?: trailer| one| thing| unit)?)\b/g, 'it'],
];

/** Lowercase words, with shorthand spelled out and every number as `#`. */
export function splitWords(text) {
  const normalized = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKD').toLowerCase(),
  );
  return (normalized.match(/\bb4\b|___|[a-z]+|\d+(?:[.,:]\d+)*/g) ?? []).flatMap((word) => {
    const isNumber = NUMBER_WORDS.has(word) || (/^\d/.test(word) && word !== '1099');
    return isNumber ? '#' : (SHORTHAND.get(word) ?? word);
  });
}

const stemsByWord = new Map(
  [...UNSTEMMED_WORDS].flatMap((word) => [word, `${word}s`].map((form) => [form, word])),
);

export function getStem(word) {
  if (!stemsByWord.has(word)) stemsByWord.set(word, stemmer(word));
  return stemsByWord.get(word);
}

function indexConcepts() {
  const entries = Object.entries(CONCEPTS).flatMap(([concept, phrases]) =>
    phrases.split(/,\s+/).map((phrase) => [phrase.split(' ').map(getStem).join(' '), concept]),
  );
  const prefixes = entries.flatMap(([phrase]) =>
    phrase.split(' ').map((_, index, stems) => stems.slice(0, index + 1).join(' ')),
  );
  return { conceptsByPhrase: new Map(entries), prefixes: new Set(prefixes) };
}

let conceptIndex;

/** The longest phrase that begins at `start`, as `{ concept, end }`, or null. */
function matchPhrase(words, start) {
  const { conceptsByPhrase, prefixes } = (conceptIndex ??= indexConcepts());
  const lastIndex = Math.min(words.length - 1, start + MAX_PHRASE_LENGTH);
  let match = null;
  let phrase = '';
  for (let index = start; index <= lastIndex; index += 1) {
    const extended = `${phrase} ${getStem(words[index])}`.trim();
    if (prefixes.has(extended)) {
      phrase = extended;
      const concept = conceptsByPhrase.get(phrase);
      if (concept) match = { concept, end: index + 1 };
    } else if (!phrase || !STOP_WORDS.has(words[index])) {
      break;
    }
  }
  return match;
}

function getWordRole(word) {
  if (STOP_WORDS.has(word)) return 'stop';
  return WEAK_WORDS.has(word) || word.length === 1 ? 'weak' : 'content';
}

/**
 * Groups words into `{ term, stems, role, parent? }`. `term` is `~concept`, or else the word's stem,
 * and `role` is 'stop', 'weak' or 'content'.
 */
export function tokenizeWords(allWords) {
  const words = allWords.filter((word) => !FILLER_WORDS.has(word));
  const tokens = [];
  for (let start = 0; start < words.length;) {
    const { concept, end } = matchPhrase(words, start) ?? { end: start + 1 };
    const stems = words.slice(start, end).map(getStem);
    const parent = PARENT_CONCEPTS[concept];
    tokens.push(
      concept
        ? { term: `~${concept}`, stems, role: 'content', parent: parent && `~${parent}` }
        : { term: stems[0], stems, role: getWordRole(words[start]) },
    );
    start = end;
  }
  return tokens;
}

export const tokenizeText = (text) => tokenizeWords(splitWords(text));
