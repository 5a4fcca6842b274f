import editDistance from 'damerau-levenshtein';
import { stemmer } from 'stemmer';
import { STOP_WORDS, WEAK_WORDS } from './lexicon.js';
import { splitWords } from './reading.js';
import { SYNONYMS } from './synonyms.js';

// A short word is one slip away from too many others.
const slipsAllowedIn = ({ length }) => (length < 4 ? 0 : length < 7 ? 1 : 2);

// Trading a letter of a short word usually gives another real word, which is no slip at all.
const couldBeSlipOf = (known, word) =>
  known[0] === word[0] && (word.length > 5 || [...word].every((letter) => known.includes(letter)));

/** A speller that knows the words of `texts` and of the lexicon. */
export function createSpeller(texts) {
  const counts = new Map();
  const everyText = [...texts, ...Object.values(SYNONYMS), ...STOP_WORDS, ...WEAK_WORDS];
  for (const word of everyText.flatMap(splitWords)) counts.set(word, (counts.get(word) ?? 0) + 1);
  const commonestFirst = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
  const stems = new Set(commonestFirst.map(stemmer));
  const knows = (word) => stems.has(stemmer(word));

  /** The nearest known word with the same first letter, or the word as it is. */
  function correct(word) {
    if (knows(word) || /\d/.test(word)) return word;
    let nearest = { word, steps: slipsAllowedIn(word) + 1 };
    for (const known of commonestFirst) {
      if (Math.abs(known.length - word.length) >= nearest.steps || !couldBeSlipOf(known, word))
        continue;
      const { steps } = editDistance(word, known);
      if (steps < nearest.steps) nearest = { word: known, steps };
    }
    return nearest.word;
  }

  /** The likeliest ending of a word that is still being typed. */
  const complete = (start) =>
    counts.has(start) ? start : (commonestFirst.find((word) => word.startsWith(start)) ?? start);

  return { correct, complete, knows };
}
