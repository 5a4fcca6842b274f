import { computeSoftmax, trainClassifier } from './classifier.js';
import { buildExampleVector } from './exampleIndex.js';

const SHORTLIST_LENGTH = 6;
const SAMPLES_PER_PASSAGE = 16;

// Both were fitted by softmax regression on questions that were not among the examples.
const RANK_WEIGHTS = { likelihood: 1.05, similarity: 7.3, coverage: 1.7, frequency: 1.1 };
const RERANK_WEIGHTS = {
  likelihood: 0.45,
  askedLikelihood: 0.2,
  coverage: 1.6,
  frequency: 0.2,
  logOdds: 0.7,
};

const sortByScore = (matches, weights) =>
  matches
    .map((match) => ({
      ...match,
      score: Object.keys(weights).reduce(
        (sum, name) => sum + weights[name] * match[name],
        match.bias,
      ),
    }))
    .sort((a, b) => b.score - a.score);

export const rankMatches = (matches) => sortByScore(matches, RANK_WEIGHTS);

/** Each match's nearest examples, labelled with its index. The nearest come last, so they weigh most. */
const selectSamples = (shortlist) =>
  shortlist
    .flatMap(({ neighbors }, label) =>
      [...neighbors]
        .sort((a, b) => b.cosine - a.cosine)
        .slice(0, SAMPLES_PER_PASSAGE)
        .map(({ example, cosine }) => ({ vector: buildExampleVector(example), cosine, label })),
    )
    .sort((a, b) => a.cosine - b.cosine);

/**
 * The first few of the ranked `matches`, each with its `probability`. Ranking scores each passage alone,
 * so words that they all use count as much as the one that tells them apart. A classifier trained on
 * their examples nearest to the question learns which one that is.
 */
export function rerankMatches(matches, vector) {
  const shortlist = matches.slice(0, SHORTLIST_LENGTH);
  const computeLogOdds = trainClassifier(selectSamples(shortlist), shortlist.length);
  const logOdds = computeLogOdds(vector);
  const reranked = sortByScore(
    shortlist.map((match, label) => ({ ...match, logOdds: logOdds[label] })),
    RERANK_WEIGHTS,
  );
  const probabilities = computeSoftmax(reranked.map(({ score }) => score));
  return reranked.map((match, index) => ({ ...match, probability: probabilities[index] }));
}
