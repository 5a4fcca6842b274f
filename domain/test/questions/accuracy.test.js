import { replyTo } from '../../src/help/index.js';
import { buildListing } from './listings.js';

const MIN_RIGHT_SHARE = 0.85;
const MAX_WRONG_SHARE = 0.03;

// Each key lists the ids of the passages that answer its questions, or is "none".
const { onTrailerPage, elsewhere } = require('./regression.json');

const gradeQuestions = (questionsByIds, listing) =>
  Object.entries(questionsByIds).flatMap(([expectedIds, questions]) =>
    questions.map((question) => {
      const { kind, passageId } = replyTo(question, { listing });
      if (expectedIds.split(' ').includes(passageId ?? kind)) return 'right';
      return passageId ? 'wrong' : 'unanswered';
    }),
  );

const grades = [...gradeQuestions(onTrailerPage, buildListing()), ...gradeQuestions(elsewhere)];
const getShare = (expected) => grades.filter((grade) => grade === expected).length / grades.length;

test('the assistant answers most questions with a right passage', () => {
  expect(getShare('right')).toBeGreaterThanOrEqual(MIN_RIGHT_SHARE);
});

test('the assistant seldom shows a wrong passage', () => {
  expect(getShare('wrong')).toBeLessThanOrEqual(MAX_WRONG_SHARE);
});
