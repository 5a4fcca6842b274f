export * from './articles/index.js';
export * from './assistant.js';
export { MAX_QUESTION_LENGTH } from './matching/index.js';
export { prepareHelpMatcher } from './helpMatcher.js';
export { searchHelp } from './search.js';
