// Mirrors `canStartOn` and `canEndOn` in domain/src/trips/slots.js.
import { weekdayOf } from '@towfolk/domain/dates';
import { SLOT_MINUTES } from '@towfolk/domain/trips';

const HAS_NO_HOURS = `handover_hours = '[]'`;

// A day's windows are stored in order.
const EDGES = {
  first: { key: 'from', index: 0, aggregate: 'min' },
  last: { key: 'to', index: -1, aggregate: 'max' },
};

/** The instant of a listing's first or last slot on `day`, or null if it has none. */
function selectEdgeSlot({ key, index, aggregate }, day, bind) {
  const date = `${bind(day)}::date`;
  const windows = `case when ${HAS_NO_HOURS}
    then jsonb_build_array(jsonb_build_object('from', handover_time, 'to', handover_time))
    else jsonb_path_query_array(handover_hours, ${bind(`$[*] ? (@.weekday == ${weekdayOf(day)})`)}) end`;
  // US clocks change between 1 and 3 AM. Only an edge in that span needs every slot checked: a
  // skipped time is dropped, and a repeated one, which PostgreSQL reads as the second, is the first.
  return `(select case when edge_time not between '01:00' and '02:59'
      then (${date} + edge_time) at time zone time_zone
      when edge_time is not null then (
        select ${aggregate}(least(slot at time zone time_zone,
          (slot - interval '1 hour') at time zone time_zone + interval '1 hour'))
        from jsonb_to_recordset(${windows}) as hours("from" time, "to" time),
          generate_series(${date} + "from", ${date} + "to", '${SLOT_MINUTES} minutes') slot
        where slot at time zone time_zone at time zone time_zone = slot) end
    from (select (${windows} -> ${index} ->> '${key}')::time as edge_time offset 0) edge)`;
}

/** An SQL condition on `listings`: some pair of slots on these dates is free. */
export function hasFreeSlots({ startDate, endDate, now }, bind) {
  const firstReturn =
    startDate === endDate
      ? `(${bind(endDate)}::date + 1)::timestamp at time zone time_zone`
      : selectEdgeSlot(EDGES.first, endDate, bind);
  // `offset 0` makes PostgreSQL compute each value once instead of inlining it at every use.
  return `(select (last_pickup >= ${bind(now)} or ${HAS_NO_HOURS}) and last_pickup < first_return
      and (select true from reservations where listing_id = listings.id
        and due_at > last_pickup and starts_at < first_return limit 1) is null
    from (select ${selectEdgeSlot(EDGES.last, startDate, bind)} as last_pickup,
      ${firstReturn} as first_return offset 0) slots)`;
}
