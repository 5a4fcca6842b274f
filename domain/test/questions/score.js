import { readFileSync } from 'node:fs';
import { replyTo } from '../../src/help/index.js';

export const QUESTION_SETS = ['tuning', 'heldOut', 'blind'];

function isRight({ question, article }) {
  const reply = replyTo(question);
  return article ? reply.article?.slug === article : reply.kind === 'none';
}

const tally = (questions) => ({ right: questions.filter(isRight).length, of: questions.length });

/** Counts only, so that a set which is kept out of tuning never shows its misses. */
export function scoreAssistant(file) {
  const questions = JSON.parse(readFileSync(file));
  return {
    onTopic: tally(questions.filter(({ article }) => article)),
    offTopic: tally(questions.filter(({ article }) => !article)),
  };
}
