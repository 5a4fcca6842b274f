import { splitWords, termsOf } from './reading.js';
import { createMeaningScorer, createWordingScorer } from './scorers.js';

const WORDING_BOOST = 2;
const FIT_ELSEWHERE_IN_ARTICLE = 0.6;

export const bodyOf = ({ text = '', steps = [], points = [] }) =>
  [text, ...steps, ...points].join(' ');

export const phrasingsOf = ({ heading, asks }) => [heading, ...asks];

function readArticle(article) {
  const title = termsOf(article.title);
  const parts = article.passages.map((passage) => {
    const phrasings = phrasingsOf(passage).map((text) => ({
      words: splitWords(text),
      asked: termsOf(text),
    }));
    const asked = phrasings.flatMap((phrasing) => phrasing.asked);
    return { passage, phrasings, title, asked, body: termsOf(bodyOf(passage)) };
  });
  const all = (field) => parts.flatMap((part) => part[field]);
  return { article, parts, title, asked: all('asked'), body: all('body') };
}

function fitOf({ terms }, part, whole) {
  const isIn = (...fields) => fields.some((field) => terms.some((term) => field.includes(term)));
  if (isIn(part.asked, part.title)) return 1;
  return isIn(whole.asked, whole.body) ? FIT_ELSEWHERE_IN_ARTICLE : 0;
}

/** Turns a scorer of `documents` into one whose result is looked up by document. */
const byDocument = (documents, scorer) => (query) =>
  new Map(scorer(query).map((score, at) => [documents[at], score]));

/**
 * Gives `(words, ideas) => matches`, one for each passage. A passage is scored in four ways that err
 * differently: by the meaning and the wording of its closest phrasing, as a whole, and by its
 * article. `fit(idea)` is 1 if the passage is asked for in those words, and less if they only occur.
 */
export function createRanker(articles) {
  const wholes = articles.map(readArticle);
  const parts = wholes.flatMap((whole) => whole.parts);
  const phrasings = parts.flatMap((part) => part.phrasings);
  const meaningScorers = [wholes, parts, phrasings].map((level) =>
    byDocument(level, createMeaningScorer(level)),
  );
  const scoreWording = byDocument(
    phrasings,
    createWordingScorer(phrasings.map(({ words }) => words)),
  );

  return (words, ideas) => {
    const [ofWhole, ofPart, ofPhrasing] = meaningScorers.map((score) => score(ideas));
    const ofWording = scoreWording(words);
    return wholes.flatMap((whole) =>
      whole.parts.map((part) => {
        const closest = (scores) => Math.max(...part.phrasings.map((one) => scores.get(one)));
        const likeness = closest(ofWording);
        return {
          article: whole.article,
          passage: part.passage,
          likeness,
          score:
            ofWhole.get(whole) +
            ofPart.get(part) +
            closest(ofPhrasing) +
            WORDING_BOOST * likeness ** 2,
          fit: (idea) => fitOf(idea, part, whole),
        };
      }),
    );
  };
}
