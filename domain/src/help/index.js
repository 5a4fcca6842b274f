export * from './articles/index.js';
export * from './assistant.js';
export { default as PRIVACY_POLICY } from './legal/privacy.js';
export { default as TERMS_OF_USE } from './legal/terms.js';
export { MAX_QUESTION_LENGTH } from './matching/index.js';
export { prepareHelpMatcher } from './helpMatcher.js';
export { searchHelp } from './search.js';
