// Apart from Help's index, so that the server doesn't load the assistant.
export { default as PRIVACY_POLICY } from '../help/legal/privacy.js';
export { default as TERMS_OF_USE } from '../help/legal/terms.js';
