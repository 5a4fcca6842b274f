import { stemmer } from 'stemmer';
import { SHORTHAND, STOP_WORDS, WEAK_WORDS } from './lexicon.js';
import { EVERYDAY_GROUPS, SYNONYMS } from './synonyms.js';

const LONGEST_PHRASE = 3;
const stopWords = new Set(STOP_WORDS);
const weakWords = new Set(WEAK_WORDS);

/** Plain lowercase words, with shorthand spelled out. */
export const splitWords = (text) =>
  (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'‘’]/g, '')
      .replace(/\be-mail/g, 'email')
      .replace(/%/g, ' percent ')
      .match(/[a-z0-9]+/g) ?? []
  ).flatMap((word) => SHORTHAND.get(word)?.split(' ') ?? word);

const withoutStopWords = (words) => words.filter((word) => !stopWords.has(word));

function indexSynonyms() {
  const groupsByPhrase = new Map();
  for (const [group, phrases] of Object.entries(SYNONYMS)) {
    for (const phrase of phrases.split(', ')) {
      const stems = withoutStopWords(splitWords(phrase)).map(stemmer).join(' ');
      groupsByPhrase.set(stems, new Set(groupsByPhrase.get(stems)).add(group));
    }
  }
  return groupsByPhrase;
}

let groupsByPhrase;

/**
 * Groups words into ideas, `{ terms, weight }`: each is a word or a known phrase, and its terms are
 * its stems and synonym groups. `weight` is 'weak', 'plain', 'topical' for a word of this trade,
 * or 'foreign' for one that isn't known.
 */
export function readIdeas(allWords, isKnown = () => true) {
  groupsByPhrase ??= indexSynonyms();
  const words = withoutStopWords(allWords);
  const stems = words.map(stemmer);
  const groupsAt = (start, length) =>
    groupsByPhrase.get(stems.slice(start, start + length).join(' '));
  const isWeak = (index) => weakWords.has(words[index]) || /^(\d+|.)$/.test(words[index]);
  const plainOrForeign = (index) => (isKnown(words[index]) ? 'plain' : 'foreign');
  const ideas = [];
  for (let start = 0, length; start < words.length; start += length) {
    length = Math.min(LONGEST_PHRASE, words.length - start);
    while (length > 1 && !groupsAt(start, length)) length -= 1;
    const groups = groupsAt(start, length);
    if (groups) {
      const own = stems.slice(start, start + length).filter((_, offset) => !isWeak(start + offset));
      const isEveryday = [...groups].every((group) => EVERYDAY_GROUPS.includes(group));
      const terms = [...own, ...Array.from(groups, (group) => `~${group}`)];
      ideas.push({ terms, weight: isEveryday ? 'plain' : 'topical' });
    } else {
      ideas.push({ terms: [stems[start]], weight: isWeak(start) ? 'weak' : plainOrForeign(start) });
    }
  }
  return ideas;
}

export const termsOf = (text) => readIdeas(splitWords(text)).flatMap((idea) => idea.terms);
