import { findArticleOf, findPassage, PASSAGES } from './articles/index.js';
import { decideOutcome } from './decision.js';
import { matchQuestion } from './helpMatcher.js';
import { MAX_QUESTION_LENGTH } from './matching/index.js';

const SUGGESTION_COUNT = 3;
const OPENING_QUESTION_COUNT = 5;
const GENERAL_PASSAGE_IDS = ['book', 'refund', 'coverage-plans', 'tow-vehicle', 'list'];
const TRAILER_PASSAGE_IDS = [
  ...['hitch', 'capacity', 'price', 'equipment', 'rules'],
  ...['size', 'trip-length', 'empty-weight', 'brakes', 'plug', 'location', 'availability'],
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

const UNSURE_TEXT = 'I’m not sure that I understood. Did you mean one of these?';
const NO_ANSWER_TEXT =
  'I don’t have a good answer for that. Our support team can help, and people answer seven days a week.';

const listHeadings = (passages) => passages.map(({ heading }) => heading);

const listCommonPassages = (listing) =>
  (listing ? TRAILER_PASSAGE_IDS : GENERAL_PASSAGE_IDS).map(findPassage);

/** Questions to start from, about a trailer if one is given. */
export const listOpeningQuestions = (listing) =>
  listHeadings(listCommonPassages(listing).slice(0, OPENING_QUESTION_COUNT));

function buildAnswer(passage, context) {
  const { id, forTrailer, asks, covers, ...content } = passage;
  const article = findArticleOf(passage);
  const fact = context.listing && forTrailer?.({ ...context, passage });
  const related = fact ? listCommonPassages(context.listing) : article.passages;
  return {
    ...(fact ? { kind: 'trailer', ...fact } : { kind: 'article', ...content }),
    passageId: id,
    article,
    suggestions: listHeadings(related.filter((other) => other !== passage)),
  };
}

function findReply(question, trailer) {
  const courtesy = COURTESIES.find(([pattern]) => pattern.test(question));
  if (courtesy) {
    const suggestions = listOpeningQuestions(trailer.listing);
    return { kind: 'courtesy', text: courtesy[1], suggestions };
  }
  const suggested = PASSAGES.find(({ heading }) => heading === question);
  if (suggested) return buildAnswer(suggested, { ...trailer, question: '', tokens: [] });

  const { tokens, ...ranking } = matchQuestion(question, { hasListing: Boolean(trailer.listing) });
  const { answer, candidates } = decideOutcome(ranking);
  if (answer) return buildAnswer(answer, { ...trailer, question, tokens });
  if (candidates.length === 0) return { kind: 'none', text: NO_ANSWER_TEXT, suggestions: [] };
  return { kind: 'unsure', text: UNSURE_TEXT, suggestions: listHeadings(candidates) };
}

/**
 * `{ kind, text, suggestions }`, and for an answer `{ passageId, article, heading?, steps?, points? }`.
 * `kind` is 'article' or 'trailer' (from `listing`) for an answer, 'unsure' when `suggestions` are the
 * likeliest meanings, 'none' or 'courtesy'. `dates` is the chosen `{ startDate, endDate }`, and
 * `blocked` and `closedDays` the listing's calendar. No follow-up question repeats one of `askedBefore`.
 */
export function replyTo(question, { listing, dates, blocked, closedDays, askedBefore = [] } = {}) {
  const reply = findReply(question.slice(0, MAX_QUESTION_LENGTH), {
    listing,
    dates,
    blocked,
    closedDays,
  });
  if (reply.kind === 'unsure') return reply;
  const unasked = reply.suggestions.filter((suggestion) => !askedBefore.includes(suggestion));
  return { ...reply, suggestions: unasked.slice(0, SUGGESTION_COUNT) };
}

/** A reply as plain text, for a support ticket. */
export const replyAsText = ({ kind, heading, text, steps = [], points = [], suggestions }) =>
  [
    heading,
    text,
    ...steps.map((step, index) => `${index + 1}. ${step}`),
    ...(kind === 'unsure' ? suggestions : points).map((point) => `• ${point}`),
  ]
    .filter(Boolean)
    .join('\n');
