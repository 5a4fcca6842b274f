export * from './classifiedAd.js';
export * from './paths.js';

export const SIGN_FILE_NAME = 'towfolk-sign.pdf';
