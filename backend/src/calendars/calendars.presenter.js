import { CALENDAR_FAILURES } from '@towfolk/domain/calendars';

export const getSiteName = (url) => new URL(url).hostname.replace(/^www\./, '');

/** The URL is a credential for the other site, so only its host name is sent. */
export function presentCalendarImport(row, today) {
  const { id, name, syncedAt, failureCode, failingSince } = row;
  return {
    id,
    name,
    site: getSiteName(row.url),
    syncedAt,
    days: row.days.filter((day) => day >= today),
    clashDays: row.clashDays.filter((day) => day >= today),
    failure: failureCode && {
      code: failureCode,
      message: CALENDAR_FAILURES[failureCode],
      since: failingSince,
    },
  };
}
