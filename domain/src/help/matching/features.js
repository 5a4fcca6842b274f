import { UNKNOWN_WORD } from './tokens.js';

const PAIR_WINDOW = 5;

// Each kind's weight in the two scores: similarity finds the subject, likelihood the way of asking.
const FEATURE_KINDS = {
  concept: { similarity: 1.4, likelihood: 0.5 },
  content: { similarity: 1.1, likelihood: 0.55 },
  weak: { similarity: 0.8, likelihood: 0.7 },
  stop: { similarity: 0.5, likelihood: 0.45 },
  wording: { similarity: 0.65, likelihood: 0.4 },
  bigram: { similarity: 0.4, likelihood: 0.4 },
  pair: { similarity: 0.35, likelihood: 0.2 },
};

export const getBroadTerm = ({ term, parent }) => parent ?? term;

/**
 * A map from feature name to its kind's weights. The features are each term, a concept's parent and
 * literal wording, adjacent terms, which keep word order, and nearby terms in any order.
 */
export function extractFeatures(tokens) {
  const features = new Map();
  // An unknown word counts only by its position, in a bigram.
  const knownTokens = tokens.filter(({ term }) => term !== UNKNOWN_WORD);
  for (const { term, parent, role, stems } of knownTokens) {
    const isConcept = term.startsWith('~');
    features.set(term, FEATURE_KINDS[isConcept ? 'concept' : role]);
    if (isConcept) features.set(`=${stems.join(' ')}`, FEATURE_KINDS.wording);
    if (parent) features.set(parent, FEATURE_KINDS.concept);
  }
  tokens.map(getBroadTerm).forEach((term, index, terms) => {
    features.set(`${terms[index - 1] ?? '^'} ${term}`, FEATURE_KINDS.bigram);
  });
  const keyTerms = knownTokens
    .filter(({ role, term }) => role !== 'stop' || term === 'my')
    .map(getBroadTerm);
  keyTerms.forEach((term, index) => {
    for (const other of keyTerms.slice(index + 1, index + 1 + PAIR_WINDOW)) {
      features.set(term < other ? `${term}+${other}` : `${other}+${term}`, FEATURE_KINDS.pair);
    }
  });
  return features;
}
