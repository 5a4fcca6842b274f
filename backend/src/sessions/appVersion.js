import { unavailable } from '../http/refusal.js';

// The only version of the app that doesn't name itself.
const UNNAMED_APP_VERSION = '1.0.0';
const RETRY_AFTER_SECONDS = 60;

const compareVersions = new Intl.Collator('en', { numeric: true }).compare;

export const isAppOutdated = ({ MIN_APP_VERSION }, appVersion = UNNAMED_APP_VERSION) =>
  Boolean(MIN_APP_VERSION) && compareVersions(appVersion, MIN_APP_VERSION) < 0;

/**
 * A 503, because every version of the app retries that later and leaves its queue, drafts and
 * session alone. It takes a 4xx as final, and a 401 signs the person out.
 */
export const createOutdatedAppRefusal = () =>
  unavailable(
    'app_outdated',
    'Update Towfolk to keep going. Your drafts and anything waiting to send are safe.',
    RETRY_AFTER_SECONDS,
  );
