import { bodyOf, createRanker, phrasingsOf } from './ranking.js';
import { readIdeas, splitWords } from './reading.js';
import { createSpeller } from './spelling.js';

export const MAX_QUESTION_LENGTH = 500;

// How much each kind of idea counts in judging whether an answer fits. A word that Help never
// uses is the best sign that a question is about something else.
const IMPORTANCE = { weak: 0, plain: 0.6, topical: 1, foreign: 1.2 };
// A long, chatty question is understood once this much of it is, whatever else it says.
const ENOUGH_EXPLAINED = 5;
const NEARLY_VERBATIM = 0.85;
const CANDIDATE_COUNT = 20;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const importanceOf = ({ weight }) => IMPORTANCE[weight];
const bestFirst = (a, b) => b.score - a.score;

const textsOf = ({ title, passages }) => [
  title,
  ...passages.flatMap(phrasingsOf),
  ...passages.map(bodyOf),
];

/**
 * Gives a function from a question to its likeliest passages, best first, each as
 * `{ article, passage, score, confidence }`. Confidence is the share of the question explained.
 */
export function createMatcher(articles) {
  // Built on the first question, so that they cost nothing at launch.
  let speller, rank;

  return (question, { stillTyping = false } = {}) => {
    speller ??= createSpeller(articles.flatMap(textsOf));
    rank ??= createRanker(articles);
    const typed = splitWords(question.slice(0, MAX_QUESTION_LENGTH));
    if (stillTyping && typed.length) typed.push(speller.complete(typed.pop()));
    const words = typed.map(speller.correct);
    const ideas = readIdeas(words, speller.knows);
    const toExplain = Math.min(ENOUGH_EXPLAINED, sum(ideas.map(importanceOf))) || 1;

    function weigh({ article, passage, score, likeness, fit }) {
      const explained = sum(ideas.map((idea) => importanceOf(idea) * fit(idea))) / toExplain;
      const confidence = likeness >= NEARLY_VERBATIM ? 1 : Math.min(1, explained);
      return { article, passage, confidence, score: score + confidence };
    }
    return rank(words, ideas).sort(bestFirst).slice(0, CANDIDATE_COUNT).map(weigh).sort(bestFirst);
  };
}
