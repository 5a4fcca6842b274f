// The sources of "Needs you now" whose id is a listing's. See attention.js for their columns.
import { sql } from 'drizzle-orm';

// A trip can leave a clash between syncs, so the stored days are checked against today's trips.
export const selectCalendarClashes = (ownerId) => sql`
  select 'calendar_clash', i.listing_id, min(trip.starts_at), min(trip.title), null::uuid, null::json
  from calendar_imports i
  cross join lateral (
    select b.starts_at, b.title from blocked_dates d join bookings b on b.id = d.booking_id
    where d.listing_id = i.listing_id and d.date = any(i.clash_days)
      and b.status in ('accepted', 'active')
    order by d.date limit 1) trip
  where i.owner_id = ${ownerId} and i.clash_days <> '{}'
  group by i.listing_id`;

const TITLE = sql`(select title from listings where id = listing_id)`;

export const selectFailingCalendars = (ownerId) => sql`
  select 'calendar_failed', listing_id, min(failing_since), ${TITLE}, null::uuid, null::json
  from calendar_imports where owner_id = ${ownerId} and failure_code is not null
  group by listing_id`;

// The time is midnight UTC of the due date, which a client reads back as that date.
export const selectDueReminders = (ownerId, now) => sql`
  select kind || '_due', listing_id, due_on::timestamp at time zone 'UTC', ${TITLE}, null, null
  from maintenance_reminders where owner_id = ${ownerId} and remind_at <= ${now}`;

export const selectOpenServiceItems = (ownerId) => sql`
  select 'service_needed', listing_id, min(created_at), ${TITLE}, null::uuid, null::json
  from service_items where owner_id = ${ownerId} and done_on is null
  group by listing_id`;
