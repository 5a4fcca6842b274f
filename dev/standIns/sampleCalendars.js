import { CalendarError } from '@towfolk/backend/calendars/calendarError.js';
import { addDays, dayIn } from '@towfolk/domain/dates';
import { formatSiteFeed } from './calendarSites.js';

const ORIGIN = 'https://haulshare.test';
const FIRST_DAY_KEY = 'sampleCalendarDay';
// `[first day, day after the last]`, in days from the feed's first fetch.
const STAYS = [
  [8, 11],
  [17, 19],
  [33, 38],
];

export const SAMPLE_CALENDAR_URLS = {
  feed: `${ORIGIN}/calendar.ics`,
  signInPage: `${ORIGIN}/login`,
};

/** A `calendarFetcher` that serves SAMPLE_CALENDAR_URLS itself and leaves other sites to `realFetcher`. */
export function createSampleCalendarFetcher({ clock, state, realFetcher }) {
  async function renderFeed() {
    const firstDay = (await state.get(FIRST_DAY_KEY)) ?? dayIn(clock.now(), 'America/Chicago');
    await state.set(FIRST_DAY_KEY, firstDay);
    return formatSiteFeed(
      STAYS.map((offsets) => offsets.map((offset) => addDays(firstDay, offset))),
    );
  }

  return {
    async fetchText(url) {
      if (new URL(url).origin !== ORIGIN) return realFetcher.fetchText(url);
      if (url === SAMPLE_CALENDAR_URLS.feed) return renderFeed();
      if (url === SAMPLE_CALENDAR_URLS.signInPage) return '<!doctype html><title>Sign in</title>';
      throw new CalendarError('not_found');
    },
  };
}
