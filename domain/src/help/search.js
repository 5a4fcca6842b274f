import { findArticleOf } from './articles/index.js';
import { matchQuestion, OUT_OF_SCOPE } from './helpMatcher.js';
import { tokenizeText } from './matching/tokens.js';

const MAX_RESULT_COUNT = 6;
const MIN_COVERAGE = 0.5;
const MIN_SHARE_OF_BEST_SIMILARITY = 0.4;

const listStems = (tokens) => tokens.flatMap(({ stems }) => stems);

function hasWordsInTitle({ title }, tokens) {
  const titleStems = listStems(tokenizeText(title));
  return listStems(tokens).every((stem) => titleStems.includes(stem));
}

/** The articles for what is being typed, each with its best passage, as `{ article, passage }`. */
export function searchHelp(text) {
  const { tokens, matches } = matchQuestion(text, { isPartial: true });
  const results = matches
    .filter(({ passage, coverage }) => passage !== OUT_OF_SCOPE && coverage >= MIN_COVERAGE)
    .filter(({ similarity }) => similarity > MIN_SHARE_OF_BEST_SIMILARITY * matches[0].similarity)
    .map(({ passage }) => ({ article: findArticleOf(passage), passage }));
  return results
    .filter((result) => result === results.find(({ article }) => article === result.article))
    .sort((a, b) => hasWordsInTitle(b.article, tokens) - hasWordsInTitle(a.article, tokens))
    .slice(0, MAX_RESULT_COUNT);
}
