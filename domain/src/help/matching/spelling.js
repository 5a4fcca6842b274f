import editDistance from 'damerau-levenshtein';
import { CONCEPTS } from './concepts.js';
import { FILLER_WORDS, STOP_WORDS, WEAK_WORDS } from './lexicon.js';
import { getStem, splitWords, UNKNOWN_WORD } from './tokens.js';

// A short word is one edit away from too many others.
const getMaxEdits = ({ length }) => (length < 3 ? 0 : length < 8 ? 1 : 2);

const removeVowels = (word) => word.replace(/[aeiouy]/g, '');

const countLettersNotIn = (other, word) =>
  [...word].filter((letter) => !other.includes(letter)).length;

// Replacing a consonant of a short word usually gives another real word, which is no typo.
function isPlausibleTypo(word, known) {
  if (known[0] !== word[0]) return false;
  const strayLetterCount = countLettersNotIn(known, word);
  if (word.length > 6) return strayLetterCount <= getMaxEdits(word);
  return strayLetterCount === 0 || (word.length > 4 && removeVowels(word) === removeVowels(known));
}

/** A speller that knows `words` and the words of the lexicon and the concepts. */
export function createSpeller(words) {
  const counts = new Map();
  const conceptWords = splitWords(Object.values(CONCEPTS).join(' '));
  for (const word of [...words, ...conceptWords, ...FILLER_WORDS, ...STOP_WORDS, ...WEAK_WORDS]) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const wordsByFrequency = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
  const stems = new Set(wordsByFrequency.map(getStem));

  /** The nearest known word with the same first letter, or else UNKNOWN_WORD. */
  function correctWord(word) {
    if (stems.has(getStem(word))) return word;
    const respelled = word.replace(/in$/, 'ing').replace(/z$/, 's');
    if (stems.has(getStem(respelled))) return respelled;
    let nearest = { word: UNKNOWN_WORD, steps: getMaxEdits(word) + 1 };
    for (const known of wordsByFrequency) {
      if (Math.abs(known.length - word.length) >= nearest.steps) continue;
      if (!isPlausibleTypo(word, known)) continue;
      // Each missing letter takes an edit, and counting them is far cheaper than the distance.
      if (countLettersNotIn(word, known) >= nearest.steps) continue;
      const { steps } = editDistance(word, known);
      if (steps < nearest.steps) nearest = { word: known, steps };
    }
    return nearest.word;
  }

  /** The most frequent word that begins with `prefix`. */
  const completeWord = (prefix) =>
    counts.has(prefix)
      ? prefix
      : (wordsByFrequency.find((word) => word.startsWith(prefix)) ?? prefix);

  return { correctWord, completeWord };
}
