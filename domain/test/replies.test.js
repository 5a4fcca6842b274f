import { findReplyProblems } from './replyProblems.js';

test('a reply that matches its schema has no problems', () => {
  expect(findReplyProblems('POST /bookings/1/access-code', { accessCode: '4821' })).toEqual([]);
});

test.each([
  ['an undeclared field', { count: 1, userId: 'sam' }, /Unrecognized key: "userId"/],
  ['a missing field', {}, /reply\.count: .*undefined/],
  ['a field of another type', { count: '1' }, /reply\.count: .*string/],
])('%s is a problem', (_name, body, expectedProblem) => {
  expect(findReplyProblems('GET /notifications/unread', body)).toEqual([
    expect.stringMatching(expectedProblem),
  ]);
});

test('a route without a schema is a problem', () => {
  expect(findReplyProblems('GET /weather', {})).toEqual([
    expect.stringContaining('no reply schema'),
  ]);
});
