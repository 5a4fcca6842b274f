import { listDays } from '../dates/index.js';
import { listOutDays, occupiedDays } from '../trips/index.js';

export const FLEET_CALENDAR_DAYS = 7;

/** What may fill a trailer's days, as `{ state, trip?, includes(day) }`, most binding first. */
function listEntries({ today, trips, blockedDays, importedDays = [] }) {
  const describeStay = (state) => (trip) => ({
    state,
    trip,
    includes: (day) => occupiedDays(trip).includes(day),
  });
  const describeOverrun = (trip) => ({
    state: 'out',
    trip,
    includes: (day) => day > occupiedDays(trip).at(-1) && day <= listOutDays(today).at(-1),
  });
  const isRequest = ({ status }) => status === 'requested';
  return [
    ...trips.filter(({ isOut }) => isOut).map(describeOverrun),
    ...trips.filter((trip) => !isRequest(trip)).map(describeStay('booked')),
    ...blockedDays.map((blockedDay) => ({
      state: importedDays.includes(blockedDay) ? 'imported' : 'blocked',
      includes: (day) => day === blockedDay,
    })),
    ...trips.filter(isRequest).map(describeStay('requested')),
  ];
}

/** Joins a lane's neighboring days into runs. Each free day stands alone. */
function joinSpans(week, lane, freeDays) {
  const spans = [];
  for (const day of week) {
    const { state = freeDays.includes(day) ? 'free' : 'gap', trip } = lane.get(day) ?? {};
    const last = spans.at(-1);
    if (state !== 'free' && last?.state === state && last.trip === trip) last.days.push(day);
    else spans.push({ state, trip, days: [day] });
  }
  return spans;
}

/**
 * A trailer's week as lanes of `{ state, days, trip? }` spans. Whatever overlaps something more
 * binding goes to a further lane, and leaves a 'gap' beside it. Only the first lane has 'free' days.
 */
export function listWeekLanes(trailer) {
  const week = listDays(trailer.firstDay, FLEET_CALENDAR_DAYS);
  const lanes = [new Map()];
  for (const entry of listEntries(trailer)) {
    const days = week.filter(entry.includes);
    const hasRoom = (lane) => days.every((day) => !lane.has(day));
    if (!lanes.some(hasRoom)) lanes.push(new Map());
    const lane = lanes.find(hasRoom);
    for (const day of days) lane.set(day, entry);
  }
  // A request holds no days.
  const isTaken = (day) =>
    lanes.some((lane) => lane.has(day) && lane.get(day).state !== 'requested');
  const freeDays = week.filter((day) => !isTaken(day));
  return lanes.map((lane, index) => joinSpans(week, lane, index === 0 ? freeDays : []));
}
