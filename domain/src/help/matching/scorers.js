import MiniSearch from 'minisearch';

const FIELD_BOOSTS = { title: 1.5, asked: 2, body: 0.7 };
const WEAK_WORD_BOOST = 0.3;

/** Indexes documents whose fields are lists of terms. Gives `(ideas) => scores`, the best being 1. */
export function createMeaningScorer(documents) {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    stringifyField: (terms) => terms.join(' '),
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: FIELD_BOOSTS },
  });
  index.addAll(documents.map((fields, id) => ({ ...fields, id })));
  return (ideas) => {
    const scores = documents.map(() => 0);
    for (const { terms, weight } of ideas) {
      const boost = weight === 'weak' ? WEAK_WORD_BOOST : 1;
      for (const { id, score, queryTerms } of index.search(terms.join(' '))) {
        // MiniSearch sums the terms found and multiplies by their number, but these are one idea:
        // finding both the very word and its synonym group should count only a little more.
        scores[id] += (boost * score) / queryTerms.length ** 1.7;
      }
    }
    const best = Math.max(...scores) || 1;
    return scores.map((score) => score / best);
  };
}

function trigramsOf(words) {
  const text = ` ${words.join(' ')} `;
  return new Set(Array.from({ length: text.length - 2 }, (_, at) => text.slice(at, at + 3)));
}

/**
 * Gives `(words) => scores`: the share of letter triples in common with each wording. It sees what
 * meaning alone misses, like the difference between "rent a trailer" and "rent my trailer".
 */
export function createWordingScorer(wordings) {
  const known = wordings.map(trigramsOf);
  return (words) => {
    const asked = [...trigramsOf(words)];
    return known.map(
      (trigrams) =>
        (2 * asked.filter((one) => trigrams.has(one)).length) / (asked.length + trigrams.size),
    );
  };
}
