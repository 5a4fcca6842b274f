export const createWordSet = (words) => new Set(words.trim().split(/\s+/));

/** White space that stands between consecutive messages when they are scanned as one text. */
export const MESSAGE_BOUNDARY = '\u2029';

export const CONTEXT_LENGTH = 48;
const SENTENCE_END = /(?<!\bno)[.!?]\s/;

/** The last words of the unfinished sentence that `text` ends with, nearest first. */
export const getPrecedingWords = (text) =>
  (
    text
      .slice(-CONTEXT_LENGTH)
      .split(SENTENCE_END)
      .at(-1)
      .match(/[a-z]+|#/g) ?? []
  ).reverse();

export const splitClauses = (text) => text.split(/[,.:;!?\n]/);

/** Words that can stand between a cue and its subject, as in "call ME BACK AT". */
export const FILLER_WORDS = createWordSet(`
  a an any anytime are at back directly end ending ends her here him in is it its just me my no now
  on or our please pls s that the them this time to today us was with`);
