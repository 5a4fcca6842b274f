/** An expected failure to fetch or parse a calendar. `code` is a key of CALENDAR_FAILURES. */
export class CalendarError extends Error {
  constructor(code) {
    super(`Calendar sync failed with code "${code}"`);
    this.code = code;
  }
}
