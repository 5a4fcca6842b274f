import { CalendarError } from '@towfolk/backend/calendars/calendarError.js';
import { formatICalendar } from '@towfolk/backend/http/iCalendar.js';

/** Another site's feed. Each of `stays` is `[firstDay, dayAfterLast]`. */
export const formatSiteFeed = (stays, summary = 'Reserved') =>
  formatICalendar({
    now: new Date(),
    events: stays.map(([start, end]) => ({
      uid: `${start}-${end}@site.test`,
      summary,
      start,
      end,
    })),
  });

/** A `calendarFetcher` that answers from memory and opens no connection. */
export function createCalendarSites() {
  const responses = new Map();
  return {
    serveText: (url, text) => responses.set(url, { text }),
    serveFailure: (url, failureCode) => responses.set(url, { failureCode }),
    async fetchText(url) {
      const { text, failureCode } = responses.get(url) ?? { failureCode: 'not_found' };
      if (failureCode) throw new CalendarError(failureCode);
      return text;
    },
  };
}
