import { tokenizeText } from '../matching/tokens.js';

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

export const describeUnlisted = (subject) =>
  `The host hasn’t listed ${subject}, so message them to be sure.`;

/** `sentence` about this trailer, followed by the general passage. Null without a sentence. */
export const prependToPassage = (sentence, { text, points }) =>
  sentence ? { text: `${sentence}\n\n${text}`, points } : null;

export const splitLines = (text) =>
  (text ?? '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

const splitSentences = (text) => splitLines(text?.replace(/([.!?]) /g, '$1\n'));

/** A quotation of the sentences of `text` that have a token for which `isRelevant` holds, or null. */
export function quoteSentences(introduction, text, isRelevant) {
  const sentences = splitSentences(text).filter((one) => tokenizeText(one).some(isRelevant));
  const quotation = sentences.map((one) => (/[.!?]$/.test(one) ? one : `${one}.`)).join(' ');
  return quotation ? `${introduction}: “${quotation}”` : null;
}

export const quoteRules = ({ rules }, terms) =>
  quoteSentences('The host’s rules say', rules, ({ term }) => terms.includes(term));
