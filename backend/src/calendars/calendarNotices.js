import { CALENDAR_FAILURES, findClashingTrips } from '@towfolk/domain/calendars';
import { formatDayRange } from '@towfolk/domain/format';

export const buildFailureNotice = ({ id, name, failureCode, failingSince }, listing) => ({
  userId: listing.ownerId,
  kind: 'calendar',
  title: `${name} isn’t syncing`,
  body: [
    `${listing.title}: ${CALENDAR_FAILURES[failureCode]}`,
    'Its days stay blocked, but new bookings there won’t show here.',
    ...(listing.instantBook ? ['Until it syncs, instant bookings come to you as requests.'] : []),
  ].join(' '),
  link: `/host/listings/${listing.id}/calendar-sync`,
  onceKey: `calendar-failure:${id}:${failingSince.toISOString()}`,
});

export function buildClashNotice({ id, name, clashes }, listing, trip) {
  const { titleHash } = clashes.find(({ days }) => findClashingTrips([trip], days).length > 0);
  return {
    userId: listing.ownerId,
    kind: 'calendar',
    title: 'Possible double booking',
    body: `${name} has an event during the ${formatDayRange(trip.startDate, trip.endDate)} trip of ${listing.title}. The Towfolk trip is still booked.`,
    link: `/host/listings/${listing.id}/calendar`,
    // After a dismissal, another event on the same trip is news again.
    onceKey: `calendar-clash:${id}:${trip.id}:${titleHash}`,
  };
}
