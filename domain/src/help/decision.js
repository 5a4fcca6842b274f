import { OUT_OF_SCOPE } from './helpMatcher.js';
import { UNKNOWN_WORD } from './matching/tokens.js';

const MIN_ANSWER_CONFIDENCE = 0.7;
const LOW_COVERAGE = 0.45;
const LOW_SIMILARITY = 0.3;
const MIN_CANDIDATE_CONFIDENCE = 0.2;
const MIN_THIRD_CANDIDATE_PROBABILITY = 0.02;

/**
 * From ranked `matches`: `{ answer }` when one passage is sure; else `{ candidates }`, which has two or
 * three passages, or none when nothing is close.
 */
export function decideOutcome({ tokens, matches }) {
  const [{ passage: best, coverage, similarity, sharedTermCount } = {}] = matches;
  if (!best || best === OUT_OF_SCOPE) return { candidates: [] };

  const confidence = matches
    .filter(({ passage }) => passage === best || best.covers?.includes(passage.id))
    .reduce((sum, { probability }) => sum + probability, 0);
  // Similarity ignores unknown words, so it can't vouch for a question that has one.
  const isNearExample =
    similarity >= LOW_SIMILARITY && !tokens.some(({ term }) => term === UNKNOWN_WORD);
  const restsOnOneWord = sharedTermCount <= 1 && coverage < LOW_COVERAGE && !isNearExample;
  if (confidence >= MIN_ANSWER_CONFIDENCE && coverage > 0 && !restsOnOneWord)
    return { answer: best };
  if (confidence < MIN_CANDIDATE_CONFIDENCE) return { candidates: [] };

  const shown = matches.filter(({ passage }) => passage !== OUT_OF_SCOPE);
  const count = shown[2].probability >= MIN_THIRD_CANDIDATE_PROBABILITY ? 3 : 2;
  return { candidates: shown.slice(0, count).map(({ passage }) => passage) };
}
