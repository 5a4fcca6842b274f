import { formatCount } from '../format/index.js';
import { CALENDAR_TIMEOUT_SECONDS, MAX_CALENDAR_MB } from './schemas.js';

/** The host is notified once a calendar has been failing this long, so a brief outage is silent. */
export const CALENDAR_FAILURE_NOTICE_HOURS = 1;

/** The host's message for each failure code of a sync. */
export const CALENDAR_FAILURES = {
  private_address: 'This link is a private network address. Use the calendar’s public link.',
  sign_in_required: 'This link asks for a sign-in. Use the calendar’s export or secret iCal link.',
  web_page:
    'This link opens a sign-in page or another web page, not a calendar. Use the export or secret iCal link.',
  not_found: 'The site has no calendar at this link. It may have been reset, so copy it again.',
  unreachable: 'We couldn’t reach the site at this link.',
  site_error: 'The site answered with an error.',
  timeout: `The site took more than ${CALENDAR_TIMEOUT_SECONDS} seconds to answer.`,
  too_large: `This calendar is larger than ${MAX_CALENDAR_MB} MB. Use one that holds only this trailer’s bookings.`,
  too_complex:
    'This calendar has too many events or repeats. Use one that holds only this trailer’s bookings.',
  unknown_time_zone:
    'This calendar has an event in a time zone that we don’t know. Give it a standard one, like Central Time.',
  unreadable: 'This link doesn’t hold a complete iCal (.ics) calendar.',
};

/** The state of a listing's imports in one line. */
export function summarizeImports(imports = []) {
  const failing = imports.find(({ failure }) => failure);
  if (failing) return `${failing.name} isn’t syncing`;
  return imports.length > 0
    ? `${formatCount(imports.length, 'calendar')} imported`
    : 'Share days with other sites';
}
