import { ExampleIndex } from './exampleIndex.js';
import { extractFeatures, getBroadTerm } from './features.js';
import { createSpeller } from './spelling.js';
import { splitWords, tokenizeWords, UNKNOWN_WORD } from './tokens.js';

export const MAX_QUESTION_LENGTH = 500;

// Fitted by softmax regression on questions that were not yet among the examples.
const SIGNAL_WEIGHTS = { likelihood: 1, similarity: 11, keyword: 2, coverage: 3, frequency: 1.85 };

const getBody = ({ text = '', steps = [], points = [] }) => [text, ...steps, ...points].join(' ');

const measureCoverage = (terms, vocabulary) =>
  terms.length ? terms.filter((term) => vocabulary.has(term)).length / terms.length : 1;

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
 * `{ passage, probability, coverage }`. `coverage` is the share of the question's content words that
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

  return (question, { isPartial = false, getBias = () => 0 } = {}) => {
    const words = splitWords(question.slice(0, MAX_QUESTION_LENGTH));
    if (isPartial && words.length) words.push(speller.completeWord(words.pop()));
    const tokens = tokenizeWords(words.map(speller.correctWord));
    const contentTokens = tokens.filter(({ role }) => role === 'content');
    const contentTerms = contentTokens.map(getBroadTerm);
    const keywordShares = index.scoreKeywords(contentTokens.map(({ term }) => term));
    if (tokens.every(({ term }) => term === UNKNOWN_WORD)) return { tokens, matches: [] };
    const features = extractFeatures(tokens);
    const likelihoods = index.scoreLikelihood(features);
    const similarities = index.scoreSimilarity(features);
    const matches = passages.map((passage, classIndex) => {
      const signals = {
        likelihood: likelihoods[classIndex],
        similarity: similarities[classIndex],
        keyword: keywordShares[classIndex],
        coverage: measureCoverage(contentTerms, vocabularies[classIndex]),
        frequency: Math.log(index.classSizes[classIndex]),
      };
      return { passage, ...signals, score: weighSignals(signals) + getBias(passage) };
    });
    return { tokens, matches: rankMatches(matches) };
  };
}
