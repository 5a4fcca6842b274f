import { ARTICLES, findArticle } from './articles/index.js';
import { createMatcher } from './matching/index.js';
import { TRAILER_FACTS } from './trailerFacts.js';

const SURE_ENOUGH = 0.51;
const WORTH_SUGGESTING = 0.35;
// As shares of the best match's score.
const FACT_PREFERRED_WITHIN = 0.8;
const RESULT_SHOWN_WITHIN = 0.6;
const SUGGESTION_COUNT = 3;
const SEARCH_RESULT_COUNT = 6;

const COMMON_ARTICLES = [
  'requesting',
  'cancellations-and-refunds',
  'coverage',
  'can-i-tow-it',
  'listing-a-trailer',
];

const COURTESIES = [
  [
    /^\W*(hi|hello|hey|howdy|good (morning|afternoon|evening))( there)?\W*$/i,
    'Hi! What would you like to know?',
  ],
  [
    /^\W*((ok|okay|great|cool|perfect|got it|thanks?( you)?( so much| a lot)?|thx|ty)\W*){1,3}$/i,
    'Glad to help. Is there anything else?',
  ],
];

const NO_ANSWER =
  'I don’t have a good answer for that. Our support team can help, and people answer seven days a week.';

const matchArticles = createMatcher(ARTICLES);
// On a trailer's page, each of its facts competes as one more passage of the article it links to.
const matchArticlesAndFacts = createMatcher(
  ARTICLES.map((article) => ({
    ...article,
    passages: [...TRAILER_FACTS.filter(({ slug }) => slug === article.slug), ...article.passages],
  })),
);

const closeToBest = (matches, share) =>
  matches.filter(({ score }) => score >= share * matches[0].score);

const headingsOf = (passages) => passages.map(({ heading }) => heading);

const othersAmong = (passages, answered) =>
  headingsOf(passages.filter((passage) => passage !== answered));

/** Questions to start from, about a trailer if one is given. */
export const openingQuestions = (listing) =>
  headingsOf(
    listing
      ? TRAILER_FACTS.slice(0, COMMON_ARTICLES.length)
      : COMMON_ARTICLES.map((slug) => findArticle(slug).passages[0]),
  );

function findReply(question, listing) {
  const courtesy = COURTESIES.find(([pattern]) => pattern.test(question));
  if (courtesy)
    return { kind: 'courtesy', text: courtesy[1], suggestions: openingQuestions(listing) };

  const matches = (listing ? matchArticlesAndFacts : matchArticles)(question);
  const [best] = matches;
  const fact = closeToBest(matches, FACT_PREFERRED_WITHIN).find(({ passage }) => passage.answer);
  if (fact?.confidence >= Math.max(SURE_ENOUGH, best.confidence)) {
    const { answer, slug } = fact.passage;
    return {
      kind: 'trailer',
      ...answer(listing),
      article: findArticle(slug),
      suggestions: othersAmong(TRAILER_FACTS, fact.passage),
    };
  }
  if (best.confidence >= SURE_ENOUGH) {
    const { asks, ...shown } = best.passage;
    const article = findArticle(best.article.slug);
    return {
      kind: 'article',
      ...shown,
      article,
      suggestions: othersAmong(article.passages, best.passage),
    };
  }
  const near = matches.filter((match) => match.confidence >= WORTH_SUGGESTING);
  return { kind: 'none', text: NO_ANSWER, suggestions: near.map(({ passage }) => passage.heading) };
}

/**
 * `{ kind, heading?, text, steps?, points?, article?, suggestions }`. `kind` is 'article', 'trailer'
 * (from the facts of `listing`), 'courtesy' or 'none'. Nothing `askedBefore` is suggested again.
 */
export function replyTo(question, { listing, askedBefore = [] } = {}) {
  const reply = findReply(question, listing);
  const fresh = reply.suggestions.filter((suggestion) => !askedBefore.includes(suggestion));
  return { ...reply, suggestions: fresh.slice(0, SUGGESTION_COUNT) };
}

/** The articles for what is being typed, each with its best passage, as `{ article, passage }`. */
export function searchHelp(text) {
  const matches = closeToBest(
    matchArticles(text, { stillTyping: true }),
    RESULT_SHOWN_WITHIN,
  ).filter(({ confidence }) => confidence >= WORTH_SUGGESTING);
  return matches
    .filter((match) => match === matches.find(({ article }) => article === match.article))
    .slice(0, SEARCH_RESULT_COUNT);
}

/** A reply as plain text, for a support ticket. */
export const replyAsText = ({ heading, text, steps = [], points = [] }) =>
  [
    heading,
    text,
    ...steps.map((step, index) => `${index + 1}. ${step}`),
    ...points.map((point) => `• ${point}`),
  ]
    .filter(Boolean)
    .join('\n');
