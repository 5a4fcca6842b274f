import { listDays } from '../dates/index.js';
import { occupiedDays } from '../trips/index.js';

export const FLEET_CALENDAR_DAYS = 7;

// A request holds no days, so a booking or a block shows over it.
function describeDay(day, { trips, blockedDays }) {
  const covering = trips.filter((trip) => occupiedDays(trip).includes(day));
  const booked = covering.find(({ status }) => status !== 'requested');
  if (booked) return { state: 'booked', trip: booked };
  if (blockedDays.includes(day)) return { state: 'blocked' };
  return covering.length ? { state: 'requested', trip: covering[0] } : { state: 'free' };
}

/** A trailer's week as runs of `{ state, days, trip? }`. Each free day stands alone. */
export function weekSpans(trailer) {
  const spans = [];
  for (const day of listDays(trailer.firstDay, FLEET_CALENDAR_DAYS)) {
    const { state, trip } = describeDay(day, trailer);
    const last = spans.at(-1);
    if (state !== 'free' && last?.state === state && last.trip === trip) last.days.push(day);
    else spans.push({ state, trip, days: [day] });
  }
  return spans;
}
