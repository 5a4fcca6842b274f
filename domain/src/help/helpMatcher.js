import { HELP_TOPICS, PASSAGES } from './articles/index.js';
import { buildMatcher } from './matching/index.js';
import { OUT_OF_SCOPE_QUESTIONS } from './outOfScope.js';

const STEPS_PER_SLICE = 50;
// In log-odds. Out-of-scope questions are too varied for their examples to score as well as others.
const BIASES = {
  outOfScope: { withListing: 0.4, withoutListing: 0.8 },
  aboutOneTrailer: { withListing: 2, withoutListing: -2.4 },
  hasTrailerAnswer: { withListing: 1.3, withoutListing: -0.5 },
  forHosts: { withListing: -2.8, withoutListing: 0 },
  general: { withListing: 0, withoutListing: 0 },
};

/** Competes with the passages, and is never shown. */
export const OUT_OF_SCOPE = { asks: OUT_OF_SCOPE_QUESTIONS };

const getTopicPassages = (topicId) =>
  new Set(
    HELP_TOPICS.find(({ id }) => id === topicId).articles.flatMap(({ passages }) => passages),
  );

const hostingPassages = getTopicPassages('hosting');
const choosingPassages = getTopicPassages('choosing');

/** On a trailer's page, a question is more likely about that trailer, and less about hosting. */
function findBiases(passage) {
  if (passage === OUT_OF_SCOPE) return BIASES.outOfScope;
  if (passage.isForHosts || hostingPassages.has(passage)) return BIASES.forHosts;
  if (!passage.forTrailer) return BIASES.general;
  return choosingPassages.has(passage) ? BIASES.aboutOneTrailer : BIASES.hasTrailerAnswer;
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
    getBias: (passage) => findBiases(passage)[hasListing ? 'withListing' : 'withoutListing'],
  });
}
