export { default as PRIVACY_POLICY } from './privacy.js';
export { default as TERMS_OF_USE } from './terms.js';
