import { findReplyProblems } from '../../../domain/test/replyProblems.js';

/** Throws if a successful JSON reply differs from the schema of `call`, such as 'GET /me'. */
export function assertValidReply(call, { status, type, body }) {
  if (status >= 300 || type !== 'application/json') return;
  const problems = findReplyProblems(call, body);
  if (problems.length > 0) {
    throw new Error(
      `A reply differs from its schema in domain/src/replies:\n${problems.join('\n')}`,
    );
  }
}
