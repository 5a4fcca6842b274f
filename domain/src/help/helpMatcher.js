import { HELP_TOPICS, PASSAGES } from './articles/index.js';
import { buildMatcher } from './matching/index.js';
import { OUT_OF_SCOPE_QUESTIONS } from './outOfScope.js';

const STEPS_PER_SLICE = 50;
// In log-odds. Out-of-scope questions are too varied for their examples to score as well as others.
const BIASES = { outOfScope: 1.4, likelyInContext: 1.4, unlikelyInContext: -0.9 };

/** Competes with the passages, and is never shown. */
export const OUT_OF_SCOPE = { asks: OUT_OF_SCOPE_QUESTIONS };

const hostingPassages = new Set(
  HELP_TOPICS.find(({ id }) => id === 'hosting').articles.flatMap(({ passages }) => passages),
);

/** On a trailer's page, a question is more likely about that trailer, and less about hosting. */
function getContextBias(passage, hasListing) {
  if (passage === OUT_OF_SCOPE) return BIASES.outOfScope;
  if (passage.forTrailer) return hasListing ? BIASES.likelyInContext : BIASES.unlikelyInContext;
  return hasListing && hostingPassages.has(passage) ? BIASES.unlikelyInContext : 0;
}

const buildSteps = buildMatcher([...PASSAGES, OUT_OF_SCOPE]);
let matcher;

/** Does a few milliseconds of indexing, and says whether the index is complete. */
export function prepareHelpMatcher() {
  for (let step = 0; step < STEPS_PER_SLICE && !matcher; step += 1) {
    matcher = buildSteps.next().value;
  }
  return Boolean(matcher);
}

/** Completes the index, then ranks the passages as `buildMatcher` describes. */
export function matchQuestion(question, { hasListing = false, isPartial = false } = {}) {
  while (!matcher) prepareHelpMatcher();
  return matcher(question, {
    isPartial,
    getBias: (passage) => getContextBias(passage, hasListing),
  });
}
