// Mirrors `canStartOn` and `canEndOn` in domain/src/trips/slots.js. Finding a slot's instant is slow,
// so it is done only for today, on a clock change, and for a listing with a trip on an adjacent day.
import { weekdayOf } from '@towfolk/domain/dates';
import { isClockChangeDay, SLOT_MINUTES } from '@towfolk/domain/trips';

const HAS_NO_HOURS = `handover_hours = '[]'`;

// A day's windows are stored in order.
const FIRST_SLOT = { key: 'from', index: 0, aggregate: 'min' };
const LAST_SLOT = { key: 'to', index: -1, aggregate: 'max' };

/** The instant of a listing's first or last slot on `day`, or null if it has none. */
function selectEdgeSlot({ key, index, aggregate }, day, bind) {
  const date = `${bind(day)}::date`;
  const windows = `case when ${HAS_NO_HOURS}
    then jsonb_build_array(jsonb_build_object('from', handover_time, 'to', handover_time))
    else jsonb_path_query_array(handover_hours, ${bind(`$[*] ? (@.weekday == ${weekdayOf(day)})`)}) end`;
  const time = `(${windows} -> ${index} ->> '${key}')::time`;
  const instant = `((${date} + ${time}) at time zone time_zone)`;
  if (!isClockChangeDay(day)) return instant;
  // Clocks change between 1 and 3 AM. A skipped time is dropped. PostgreSQL reads a repeated one as
  // the second, so `least` takes the first.
  return `case when coalesce(extract(hour from ${time}), 0) not in (1, 2) then ${instant}
    else (select ${aggregate}(least(slot at time zone time_zone,
      (slot - interval '1 hour') at time zone time_zone + interval '1 hour'))
    from jsonb_to_recordset(${windows}) as hours("from" time, "to" time),
      generate_series(${date} + "from", ${date} + "to", '${SLOT_MINUTES} minutes') slot
    where slot at time zone time_zone at time zone time_zone = slot) end`;
}

/** SQL conditions on `listings`: both dates have a slot, and in `todayZones` one is still ahead. */
export function buildSlotConditions({ startDate, endDate, todayZones, now }, bind) {
  const days = [startDate, endDate];
  const weekdays = JSON.stringify(days.map((day) => ({ weekday: weekdayOf(day) })));
  const clockChangeDay = days.find(isClockChangeDay);
  return [
    `(${HAS_NO_HOURS} or handover_hours @> ${bind(weekdays)})`,
    todayZones?.length &&
      `(${HAS_NO_HOURS} or time_zone <> all(${bind(todayZones)})
        or ${selectEdgeSlot(LAST_SLOT, startDate, bind)} >= ${bind(now)})`,
    clockChangeDay && `${selectEdgeSlot(LAST_SLOT, clockChangeDay, bind)} is not null`,
  ];
}

/** An SQL expression on `listings`: true if a trip overlaps even the stay's shortest pair of slots. */
export function selectTimeConflict({ startDate, endDate }, bind) {
  const firstReturn =
    startDate === endDate
      ? `((${bind(endDate)}::date + 1)::timestamp at time zone time_zone)`
      : selectEdgeSlot(FIRST_SLOT, endDate, bind);
  return `(select true from reservations where listing_id = listings.id
    and due_at > ${selectEdgeSlot(LAST_SLOT, startDate, bind)} and starts_at < ${firstReturn} limit 1)`;
}
