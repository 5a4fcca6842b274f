import { OUT_OF_SCOPE } from './helpMatcher.js';
import { UNKNOWN_WORD } from './matching/tokens.js';

const MIN_ANSWER_CONFIDENCE = 0.66;
const HIGH_CONFIDENCE = 0.85;
const LOW_COVERAGE = 0.45;
const LOW_SIMILARITY = 0.3;
const MIN_CANDIDATE_CONFIDENCE = 0.2;
const MIN_THIRD_CANDIDATE_PROBABILITY = 0.02;

function getRequiredConfidence({ coverage, similarity, sharedTermCount }, tokens) {
  const restsOnOneWord = sharedTermCount <= 1 && coverage < LOW_COVERAGE;
  // The scores ignore an unknown word, which may be the question's subject.
  if (tokens.some(({ term }) => term === UNKNOWN_WORD)) {
    return restsOnOneWord ? Infinity : HIGH_CONFIDENCE;
  }
  return restsOnOneWord && similarity < LOW_SIMILARITY ? HIGH_CONFIDENCE : MIN_ANSWER_CONFIDENCE;
}

/**
 * From ranked `matches`: `{ answer }` when one passage is sure; else `{ candidates }`, which has two or
 * three passages, or none when nothing is close.
 */
export function decideOutcome({ tokens, matches }) {
  const best = matches[0]?.passage;
  if (!best || best === OUT_OF_SCOPE) return { candidates: [] };

  const confidence = matches
    .filter(({ passage }) => passage === best || best.covers?.includes(passage.id))
    .reduce((sum, { probability }) => sum + probability, 0);
  if (confidence >= getRequiredConfidence(matches[0], tokens)) return { answer: best };
  if (confidence < MIN_CANDIDATE_CONFIDENCE) return { candidates: [] };

  const shown = matches.filter(({ passage }) => passage !== OUT_OF_SCOPE);
  const count = shown[2].probability >= MIN_THIRD_CANDIDATE_PROBABILITY ? 3 : 2;
  return { candidates: shown.slice(0, count).map(({ passage }) => passage) };
}
