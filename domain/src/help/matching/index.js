import { findAskingClauses } from './clauses.js';
import { ExampleIndex } from './exampleIndex.js';
import { extractFeatures, getBroadTerm } from './features.js';
import { createSpeller } from './spelling.js';
import { splitWords, tokenizeWords, UNKNOWN_WORD } from './tokens.js';

export const MAX_QUESTION_LENGTH = 500;

// Fitted by softmax regression on questions that were not yet among the examples.
const SIGNAL_WEIGHTS = {
  likelihood: 1.05,
  similarity: 4.4,
  askedSimilarity: 2.9,
  coverage: 1.7,
  frequency: 1.1,
};

const getBody = ({ text = '', steps = [], points = [] }) => [text, ...steps, ...points].join(' ');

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

const weighSignals = (signals) =>
  Object.entries(SIGNAL_WEIGHTS).reduce((sum, [name, weight]) => sum + weight * signals[name], 0);

/** Sorts by `score`, and adds each match's softmax `probability`. */
function rankMatches(matches) {
  matches.sort((a, b) => b.score - a.score);
  const odds = matches.map(({ score }) => Math.exp(score - matches[0].score));
  const total = odds.reduce((sum, value) => sum + value);
  return matches.map((match, index) => ({ ...match, probability: odds[index] / total }));
}

/**
 * Indexes `passages`, yielding after each small step. Returns a function from a question to
 * `{ tokens, matches }`, where `matches` has every passage (none if no word is known), most probable first, as
 * `{ passage, probability, similarity, coverage, sharedTermCount }`. `coverage` is the weighted share of the question's content words that
 * the passage or its examples use. `getBias(passage)` is added to a passage's log-odds.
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
    learnWords(getBody(passage), classIndex);
    for (const question of [passage.heading, ...passage.asks].filter(Boolean)) {
      index.addExample(extractFeatures(learnWords(question, classIndex)), classIndex);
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

  /** Each class's similarity to `question` without its background, or null if it has none. */
  function scoreAskingClauses(question) {
    const tokens = readTokens(findAskingClauses(question));
    const hasSubject = tokens.some(({ role, term }) => role === 'content' && term !== UNKNOWN_WORD);
    return hasSubject ? index.scoreSimilarity(extractFeatures(tokens)) : null;
  }

  return (text, { isPartial = false, getBias = () => 0 } = {}) => {
    const question = text.slice(0, MAX_QUESTION_LENGTH);
    const tokens = readTokens(question, isPartial);
    const contentTerms = weighContentTerms(tokens, vocabularies);
    if (tokens.every(({ term }) => term === UNKNOWN_WORD)) return { tokens, matches: [] };
    const features = extractFeatures(tokens);
    const likelihoods = index.scoreLikelihood(features);
    const similarities = index.scoreSimilarity(features);
    const askedSimilarities = scoreAskingClauses(question) ?? similarities;
    const matches = passages.map((passage, classIndex) => {
      const sharedTerms = contentTerms.filter(({ term }) => vocabularies[classIndex].has(term));
      const signals = {
        likelihood: likelihoods[classIndex],
        similarity: similarities[classIndex],
        askedSimilarity: askedSimilarities[classIndex],
        coverage: contentTerms.length ? sumWeights(sharedTerms) / sumWeights(contentTerms) : 1,
        frequency: Math.log(index.classSizes[classIndex]),
      };
      const score = weighSignals(signals) + getBias(passage);
      return { passage, ...signals, sharedTermCount: sharedTerms.length, score };
    });
    return { tokens, matches: rankMatches(matches) };
  };
}
