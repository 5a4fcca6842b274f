import { findAskingClauses } from './clauses.js';
import { ExampleIndex, scoreSimilarity } from './exampleIndex.js';
import { extractFeatures, getBroadTerm } from './features.js';
import { rankMatches, rerankMatches } from './ranking.js';
import { createSpeller } from './spelling.js';
import { splitWords, tokenizeWords, UNKNOWN_WORD } from './tokens.js';

export const MAX_QUESTION_LENGTH = 500;

// A shorter clause, such as "is that ok", leaves its subject in the background.
const MIN_ASKED_TOKEN_COUNT = 4;

/** A passage's own sentences count as examples, since people quote the screens that they describe. */
const listExamples = ({ heading, asks, text = '', steps = [], points = [] }) =>
  [heading, ...asks, ...text.split(/[.;:] /), ...steps, ...points].filter(Boolean);

const sumWeights = (terms) => terms.reduce((sum, { weight }) => sum + weight, 0);

/** The content terms of `tokens`. The fewer passages use a term, the more it weighs. */
const weighContentTerms = (tokens, vocabularies) =>
  tokens
    .filter(({ role }) => role === 'content')
    .map(getBroadTerm)
    .map((term) => {
      const passageCount = vocabularies.filter((vocabulary) => vocabulary.has(term)).length;
      return { term, weight: Math.log((vocabularies.length + 2) / (passageCount + 1)) };
    });

/**
 * Indexes `passages`, yielding after each small step. Returns a function from a question to
 * `{ tokens, askedTokens, matches }`. `askedTokens` leaves out clauses that only give background.
 * `matches` has the likeliest passages (none if no word is known), best first, as
 * `{ passage, probability, similarity, coverage, sharedTermCount }`. `coverage` is the weighted share of
 * the question's content words that the passage or its examples use. `getBias(passage)` is added to a
 * passage's log-odds. With `isPartial`, the last word is completed and `matches` has every passage,
 * without `probability`.
 */
export function* buildMatcher(passages) {
  const index = new ExampleIndex(passages.length);
  const vocabularies = passages.map(() => new Set());
  const allWords = [];

  function learnWords(text, classIndex) {
    const words = splitWords(text);
    const tokens = tokenizeWords(words);
    allWords.push(...words);
    for (const token of tokens) vocabularies[classIndex].add(getBroadTerm(token));
    return tokens;
  }

  for (const [classIndex, passage] of passages.entries()) {
    for (const example of listExamples(passage)) {
      index.addExample(extractFeatures(learnWords(example, classIndex)), classIndex);
      yield;
    }
  }
  yield* index.measureExamples();
  const speller = createSpeller(allWords);

  function readTokens(text, isPartial = false) {
    const words = splitWords(text);
    if (isPartial && words.length) words.push(speller.completeWord(words.pop()));
    return tokenizeWords(words.map(speller.correctWord));
  }

  /** The tokens of `question` without its background, or null if it has none. */
  function readAskedTokens(question) {
    const tokens = readTokens(findAskingClauses(question));
    return tokens.length >= MIN_ASKED_TOKEN_COUNT ? tokens : null;
  }

  return (text, { isPartial = false, getBias = () => 0 } = {}) => {
    const question = text.slice(0, MAX_QUESTION_LENGTH);
    const tokens = readTokens(question, isPartial);
    const contentTerms = weighContentTerms(tokens, vocabularies);
    if (tokens.every(({ term }) => term === UNKNOWN_WORD)) return { tokens, matches: [] };
    const features = extractFeatures(tokens);
    const likelihoods = index.scoreLikelihood(features);
    const askedTokens = readAskedTokens(question) ?? tokens;
    const askedLikelihoods =
      askedTokens === tokens ? likelihoods : index.scoreLikelihood(extractFeatures(askedTokens));
    const vector = index.buildVector(features);
    const neighborsByClass = index.findNeighbors(vector);
    const matches = rankMatches(
      passages.map((passage, classIndex) => {
        const sharedTerms = contentTerms.filter(({ term }) => vocabularies[classIndex].has(term));
        return {
          passage,
          bias: getBias(passage),
          neighbors: neighborsByClass[classIndex],
          sharedTermCount: sharedTerms.length,
          likelihood: likelihoods[classIndex],
          askedLikelihood: askedLikelihoods[classIndex],
          similarity: scoreSimilarity(neighborsByClass[classIndex]),
          coverage: contentTerms.length ? sumWeights(sharedTerms) / sumWeights(contentTerms) : 1,
          frequency: Math.log(index.classSizes[classIndex]),
        };
      }),
    );
    return { tokens, askedTokens, matches: isPartial ? matches : rerankMatches(matches, vector) };
  };
}
