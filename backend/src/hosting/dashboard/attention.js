import { Dependencies, Injectable } from '@nestjs/common';
import { previewOf } from '@towfolk/domain/chat';
import { sql } from 'drizzle-orm';
import { keepsTrailerOut } from '../../availability/trailerOut.js';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { fetchPage, sortKey, toPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { DashboardPresenter } from './dashboard.presenter.js';
import {
  selectCalendarClashes,
  selectDueReminders,
  selectFailingCalendars,
  selectOpenServiceItems,
} from './listingTasks.js';

// From the most urgent. Within a row, the earliest time comes first.
const URGENCY = [
  ['overdue'],
  ['confirm_pickup', 'confirm_return'],
  ['request', 'change', 'pickup', 'return', 'delivery', 'collection', 'claim', 'bill'],
  ['calendar_clash', 'trip_overlap'],
  ['payout_failed', 'payout_account', 'calendar_failed'],
  ['message'],
  ['registration_due', 'tires_due', 'bearings_due'],
  ['service_needed'],
  ['damage_window', 'review'],
];
const RANKS = JSON.stringify(
  Object.fromEntries(URGENCY.flatMap((kinds, rank) => kinds.map((kind) => [kind, rank]))),
);

// Each source gives: kind, id of what to open, time, trailer's title, renter, last unread message.
const selectOpenTrips = (ownerId, now) => sql`
  select
    case
      when b.status = 'requested' then case when b.respond_by > ${now} then 'request' end
      when i.id is not null and i.owner_confirmed_at is null then 'confirm_' || i.kind
      when b.due_at < ${now} and ${keepsTrailerOut('b', now)} then case
        when b.delivery_area is null or b.collection_failed_at >= b.due_at then 'overdue'
        else 'collection' end
      when i.id is not null or b.self_service then null
      when b.status = 'accepted' and b.start_date <= local.today
        then case when b.delivery_area is null then 'pickup' else 'delivery' end
      when b.status = 'active' and b.end_date <= local.today
        then case when b.delivery_area is null then 'return' else 'collection' end
    end,
    b.id,
    case b.status
      when 'requested' then b.respond_by when 'accepted' then b.starts_at else b.due_at
    end,
    b.title, b.renter_id, null::json
  from bookings b
  cross join lateral (select (${now}::timestamptz at time zone b.time_zone)::date) local(today)
  left join lateral (
    select id, kind, owner_confirmed_at from inspections
    where b.status in ('accepted', 'active') and booking_id = b.id and set_aside_at is null
      and kind = (case b.status when 'accepted' then 'pickup' else 'return' end)::inspection_kind
    limit 1) i on true
  where b.owner_id = ${ownerId} and b.status in ('requested', 'accepted', 'active')`;

const selectDamageWindows = (ownerId, now) => sql`
  select 'damage_window', id, claim_by, title, renter_id, null from bookings
  where owner_id = ${ownerId} and status = 'returned' and claim_by > ${now}`;

const selectLateReturns = (ownerId, now) => sql`
  select 'bill', b.id, b.claim_by, b.title, b.renter_id, null from bookings b
  where b.owner_id = ${ownerId} and b.status in ('returned', 'disputed')
    and b.late_days > 0 and b.claim_by > ${now}
    and not exists (select from bills where booking_id = b.id and return_denied_at is null)`;

const selectOpenChanges = (ownerId, now) => sql`
  select 'change', b.id, c.respond_by, b.title, b.renter_id, null
  from trip_changes c join bookings b on b.id = c.booking_id
  where c.owner_id = ${ownerId} and c.status = 'requested' and c.respond_by > ${now}`;

// The later trip of a pair that version 1.0.0 let overlap.
const selectTripOverlaps = (ownerId) => sql`
  select 'trip_overlap', id, starts_at, title, renter_id, null from bookings b
  where owner_id = ${ownerId} and status = 'accepted' and exists (
    select from reservations r where r.is_legacy_overlap and r.listing_id = b.listing_id
      and r.booking_id <> b.id and r.starts_at < b.due_at and r.due_at > b.starts_at)`;

const selectUnansweredClaims = (ownerId) => sql`
  select 'claim', b.id, c.answer_by, b.title, b.renter_id, null
  from claims c join bookings b on b.id = c.booking_id
  where c.owner_id = ${ownerId} and c.decided_at is null
    and c.respondent = 'owner' and c.answered_at is null`;

const selectPendingReviews = (ownerId, now) => sql`
  select 'review', id, review_by, title, renter_id, null from bookings
  where owner_id = ${ownerId} and review_by > ${now} and not owner_reviewed`;

const selectUnreadThreads = (ownerId) => sql`
  select 'message', c.id, m.sent_at, l.title, c.starter_id,
    json_build_object('text', m.text, 'photoId', m.photo_id, 'masked', m.masked,
      'contactParts', m.contact_parts)
  from threads t
  join conversations c on c.id = t.conversation_id
  join listings l on l.id = c.listing_id
  cross join lateral (
    select sent_at, text, photo_id, masked, contact_parts from messages
    where conversation_id = c.id and sender_id = c.starter_id order by seq desc limit 1) m
  where t.user_id = ${ownerId} and t.role = 'owner' and t.unread_count > 0`;

function selectPayoutProblem({ id, payoutAccountId, createdAt }) {
  const [kind, cause] = payoutAccountId
    ? ['payout_failed', sql`select from payouts where owner_id = ${id} and status = 'failed'`]
    : [
        'payout_account',
        sql`select from listings where owner_id = ${id} and status = 'active'
        union all select from payouts where owner_id = ${id} and status <> 'paid'`,
      ];
  return sql`select ${kind}, ${id}::uuid, ${createdAt}::timestamptz, null, null, null where exists (${cause})`;
}

// As a subquery, this runs after the sort and limit; a join would run for every open task.
const RENTER = sql`(
  select json_build_object('name', name, 'deletedAt', deleted_at) from users where id = task.renter_id)`;

// Two tasks of one trip or listing can share their rank and time, so `kind` makes the key unique.
const getSortKey = ({ rank, at, id, kind }) => [rank, at, id, kind];

/** What needs a host now. */
@Injectable()
@Dependencies(Database, DashboardPresenter, CLOCK)
export class Attention {
  constructor(database, presenter, clock) {
    Object.assign(this, { db: database.db, presenter, clock });
  }

  async listTasks(owner, { cursor, limit }) {
    const now = this.clock.now();
    // Every kind in the first tier outranks the second, which is queried only if the page has room.
    const sourceTiers = [
      [
        selectOpenTrips(owner.id, now),
        selectOpenChanges(owner.id, now),
        selectUnansweredClaims(owner.id),
        selectLateReturns(owner.id, now),
        selectPayoutProblem(owner),
        selectCalendarClashes(owner.id),
        selectTripOverlaps(owner.id),
        selectFailingCalendars(owner.id),
      ],
      [
        selectUnreadThreads(owner.id),
        selectDamageWindows(owner.id, now),
        selectPendingReviews(owner.id, now),
        selectDueReminders(owner.id, now),
        selectOpenServiceItems(owner.id),
      ],
    ];
    const rows = [];
    for (const sources of sourceTiers) {
      const { items } = await this.#fetchTasks(sources, { cursor, limit: limit + 1 });
      rows.push(...items);
      if (rows.length > limit) break;
    }
    return toPage(rows, limit, {
      keyOf: getSortKey,
      present: ({ rank: _rank, renter, message, ...task }) => ({
        ...task,
        preview: message && previewOf(message),
        renterName: renter && this.presenter.nameOf(renter),
      }),
    });
  }

  #fetchTasks(sources, query) {
    const tasks = sql.join(sources, sql` union all `);
    const rank = sortKey(sql`(${RANKS}::jsonb ->> task.kind)::int`, 'PgInteger');
    const at = sortKey(sql`task.at`, 'PgTimestamp').mapWith(users.createdAt);
    const id = sortKey(sql`task.id`, 'PgUUID');
    const kind = sortKey(sql`task.kind`, 'PgText');
    const selection = this.db
      .select({
        rank,
        at,
        id,
        kind,
        title: sql`task.title`,
        message: sql`task.message`,
        renter: RENTER,
      })
      .from(sql`(${tasks}) task(kind, id, at, title, renter_id, message)`);
    return fetchPage(selection, query, {
      where: sql`task.kind is not null`,
      by: [rank, at, id, kind],
      keyOf: getSortKey,
      ascending: true,
    });
  }
}
