import { DEV_LEAD_EMAIL, DEV_STAFF_EMAILS } from '../logins.js';
import { LOCAL_CLIENT_ID } from '../standIns/localIssuer.js';

/** The settings that development and tests share. */
export const LOCAL_ENVIRONMENT = {
  SESSION_SECRET: 'only-for-development-and-tests-0123456789',
  GOOGLE_CLIENT_IDS: LOCAL_CLIENT_ID,
  STAFF_EMAILS: DEV_STAFF_EMAILS.join(),
  STAFF_LEAD_EMAILS: DEV_LEAD_EMAIL,
  MAIL_FROM: 'Towfolk <hello@towfolk.test>',
};
