import { OUT_OF_SCOPE } from './helpMatcher.js';
import { UNKNOWN_WORD } from './matching/tokens.js';

const MIN_ANSWER_CONFIDENCE = 0.75;
const HIGH_CONFIDENCE = 0.85;
const LOW_COVERAGE = 0.45;
const LOW_SIMILARITY = 0.3;
const MIN_CANDIDATE_CONFIDENCE = 0.2;
const MIN_THIRD_CANDIDATE_PROBABILITY = 0.02;

function getRequiredConfidence({ coverage, similarity, sharedTermCount }, askedTokens) {
  const restsOnOneWord = sharedTermCount <= 1 && coverage < LOW_COVERAGE;
  // The scores ignore an unknown word, which may be the question's subject.
  if (askedTokens.some(({ term }) => term === UNKNOWN_WORD)) {
    return restsOnOneWord ? Infinity : HIGH_CONFIDENCE;
  }
  return restsOnOneWord && similarity < LOW_SIMILARITY ? HIGH_CONFIDENCE : MIN_ANSWER_CONFIDENCE;
}

/** The probability that `passage` answers the question: its own, and that of the passages it covers. */
const sumConfidence = (passage, matches) =>
  matches
    .filter((match) => match.passage === passage || passage.covers?.includes(match.passage.id))
    .reduce((sum, { probability }) => sum + probability, 0);

/**
 * From ranked `matches`: `{ answer }` when one passage is sure; else `{ candidates }`, which has two or
 * three passages, or none when nothing is close.
 */
export function decideOutcome({ askedTokens, matches }) {
  const best = matches[0]?.passage;
  if (!best || best === OUT_OF_SCOPE) return { candidates: [] };

  const sureMatch = matches
    .filter(({ probability }) => probability >= MIN_CANDIDATE_CONFIDENCE)
    .find(
      (match) => sumConfidence(match.passage, matches) >= getRequiredConfidence(match, askedTokens),
    );
  if (sureMatch) return { answer: sureMatch.passage };
  if (sumConfidence(best, matches) < MIN_CANDIDATE_CONFIDENCE) return { candidates: [] };

  const shown = matches.filter(({ passage }) => passage !== OUT_OF_SCOPE);
  const count = shown[2].probability >= MIN_THIRD_CANDIDATE_PROBABILITY ? 3 : 2;
  return { candidates: shown.slice(0, count).map(({ passage }) => passage) };
}
