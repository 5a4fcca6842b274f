import { QUESTION_SETS, scoreAssistant } from './score.js';

const share = ({ right, of }) => `${right} of ${of}`;

for (const set of QUESTION_SETS) {
  const { onTopic, offTopic } = scoreAssistant(new URL(`${set}.json`, import.meta.url));
  console.log(
    `${set}: right article ${share(onTopic)}, off-topic offered support ${share(offTopic)}`,
  );
}
