import { getHandoverNames } from '../delivery/index.js';
import { formatMoment } from '../format/index.js';
import { formatDue } from './deadlines.js';
import { formatDestination } from './directions.js';

/**
 * A Booking as its viewer's calendar event: `{ summary, description, location, start, end }`.
 * Calendars are often shared, so it holds no pickup notes, access code or phone number.
 */
export function describeCalendarEvent(booking) {
  const { role, status, title, otherPerson, approxCity, startsAt, dueAt, timeZone } = booking;
  const hasHandoverAhead = status === 'accepted' || status === 'active';
  const names = getHandoverNames(booking);
  return {
    summary: role === 'renter' ? `Trailer rental: ${title}` : `${otherPerson.name} rents ${title}`,
    description: [
      `${names.pickup}: ${formatMoment(startsAt, timeZone)}`,
      `${names.return}: ${formatDue(booking)}`,
      `${role === 'renter' ? 'Host' : 'Renter'}: ${otherPerson.name}`,
      `Times are local to ${approxCity}.`,
    ].join('\n'),
    location: hasHandoverAhead ? formatDestination(booking) : approxCity,
    start: new Date(startsAt),
    end: new Date(dueAt),
  };
}
