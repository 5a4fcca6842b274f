import { REPLY_SCHEMAS } from '../src/replies/index.js';

const ROUTE_PATTERNS = Object.keys(REPLY_SCHEMAS).map((route) => ({
  route,
  pattern: new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`),
}));

/** Of a union's branches, the one with the fewest issues is reported. */
function flattenIssues(issues, isIgnored, parentPath = []) {
  return issues.flatMap((issue) => {
    if (isIgnored(issue)) return [];
    const path = [...parentPath, ...issue.path];
    if (issue.code !== 'invalid_union') return { ...issue, path };
    const branches = issue.errors.map((branch) => flattenIssues(branch, isIgnored, path));
    return branches.sort((first, second) => first.length - second.length)[0];
  });
}

/**
 * Lists how `body` differs from the reply schema of `call`, such as 'GET /bookings/<id>'.
 * `isIgnored` receives each zod issue.
 */
export function findReplyProblems(call, body, isIgnored = () => false) {
  const route = REPLY_SCHEMAS[call]
    ? call
    : ROUTE_PATTERNS.find(({ pattern }) => pattern.test(call))?.route;
  if (!route) return [`${call} has no reply schema in domain/src/replies`];
  const { error } = REPLY_SCHEMAS[route].safeParse(body, { reportInput: true });
  return flattenIssues(error?.issues ?? [], isIgnored).map(
    ({ path, message }) => `${route}: ${['reply', ...path].join('.')}: ${message}`,
  );
}
