import { replyTo } from '../../src/help/index.js';

/** Counts only, so that a set which is kept out of tuning never shows its misses. */
export function scoreAssistant(questions) {
  const tally = (group) => ({
    right: group.filter(({ question, article }) => {
      const reply = replyTo(question);
      return article ? reply.article?.slug === article : reply.kind === 'none';
    }).length,
    of: group.length,
  });
  return {
    onTopic: tally(questions.filter(({ article }) => article)),
    offTopic: tally(questions.filter(({ article }) => !article)),
  };
}
