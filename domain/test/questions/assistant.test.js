import { QUESTION_SETS, scoreAssistant } from './score.js';

const TARGET = 0.85;

test.each(QUESTION_SETS)('the assistant reaches its target on the %s questions', (set) => {
  const { onTopic, offTopic } = scoreAssistant(require.resolve(`./${set}.json`));
  expect(onTopic.right / onTopic.of).toBeGreaterThanOrEqual(TARGET);
  expect(offTopic.right / offTopic.of).toBeGreaterThanOrEqual(TARGET);
});
