import { ACTORS, BOOKING_STATUSES, LOSS_CAUSES, OPEN_STATUSES } from '@towfolk/domain/trips';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf } from '../columns.js';
import { users } from './accounts.js';
import { coverageTier, listings, trailerType } from './listings.js';
import { charges, paymentMethods } from './payments.js';

export const bookingStatus = pgEnum('booking_status', BOOKING_STATUSES);
export const tripActor = pgEnum('trip_actor', ACTORS);
export const lossCause = pgEnum('loss_cause', LOSS_CAUSES);

const isOpen = sql.raw(`status in ('${OPEN_STATUSES.join("', '")}')`);

export const notYetStuckIn = (status) =>
  sql.raw(`status = '${status}' and stuck_in is distinct from '${status}'`);

export const isCancelledInstant = sql`is_instant and bookings.status = 'cancelled'`;

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    listingId: idOf(listings),
    renterId: idOf(users),
    ownerId: idOf(users),
    status: bookingStatus().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    days: integer().notNull(),
    note: text().notNull().default(''),
    towVehicle: jsonb(),
    conversationId: uuid(),
    // The SEQUENCE of the calendar event that was last mailed.
    calendarSequence: integer().notNull().default(0),
    // Towfolk accepted it for the owner.
    isInstant: boolean().notNull().default(false),

    coverageTier: coverageTier().notNull(),
    dayPriceCents: integer().notNull(),
    // The frozen input of `priceTrip`: rates, coverage cap and tax rate.
    priceTerms: jsonb().notNull(),
    // From here to `payoutCents`: `summarizeLineItems` of the trip's lines.
    subtotalCents: integer().notNull(),
    coverageCents: integer().notNull(),
    serviceFeeCents: integer().notNull(),
    taxCents: integer().notNull().default(0),
    totalCents: integer().notNull(),
    payoutCents: integer().notNull(),
    refundCents: integer().notNull().default(0),
    // The charge for the trip as requested, and its card. Version 1.0.0 kept no card.
    chargeId: idOf(charges),
    paymentMethodId: optionalIdOf(paymentMethods),
    // The sum of its balances that are due.
    balanceDueCents: integer().notNull().default(0),
    // The acceptance's capture, while its outcome is awaited.
    captureId: uuid(),
    captureStartedAt: instant(),
    captureFailed: boolean().notNull().default(false),

    // Frozen from the listing: of later edits, only pickup notes and self-service reach a booking.
    title: text().notNull(),
    type: trailerType().notNull(),
    coverPhotoId: uuid().notNull(),
    rules: text().notNull(),
    timeZone: text().notNull(),
    approxCity: text().notNull(),
    address: text().notNull(),
    pickupNotes: text().notNull(),
    selfService: boolean().notNull().default(false),
    accessCode: text().notNull().default(''),
    fees: jsonb().notNull().default([]),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),

    // With delivery, both handovers are at this address. The owner sees it from acceptance.
    deliveryAddress: text().notNull().default(''),
    // `{ zip, label, lat, lng }` of its ZIP code, or null without delivery.
    deliveryArea: jsonb(),

    // Each party has submitted or confirmed the pickup inspection.
    renterRecordedPickup: boolean().notNull().default(false),
    ownerRecordedPickup: boolean().notNull().default(false),
    accessCodeOpenedAt: instant(),
    // When a self-service owner's silence next confirms an inspection.
    autoConfirmAt: instant(),
    // The renter's "I didn't take it", and the support conversation that it opened.
    pickupDeniedAt: instant(),
    pickupDenialConversationId: uuid(),
    // When the server received the return inspection.
    returnRecordedAt: instant(),
    // When a delivered trailer was found not ready to collect. A later `dueAt` voids it.
    collectionFailedAt: instant(),
    // The confirmed return's late days, less those that the bills of denied returns charged.
    lateDays: integer().notNull().default(0),
    earlierLateDays: integer().notNull().default(0),
    // Silence or an agent confirmed the return, so the owner can still say that it isn't back.
    returnConfirmedForOwner: boolean().notNull().default(false),
    // Set when an agent disputes the trip before its return.
    lossCause: lossCause(),
    // The agent's finding on a trailer that never came back.
    keptByRenter: boolean().notNull().default(false),
    // The renter was told that the trailer is in doubt, and may cancel for a full refund.
    lateFeeWaived: boolean().notNull().default(false),
    takedownReason: text(),
    openChangeId: uuid(),
    // When the renter first proposed, within 48 h of the start, a change that was accepted.
    changedLateAt: instant(),

    createdAt: instant().notNull(),
    respondBy: instant().notNull(),
    startsAt: instant().notNull(),
    dueAt: instant().notNull(),
    acceptedAt: instant(),
    // Set from the end of the request until the owner's usual reply time includes it.
    replyUncountedSince: instant(),
    remindAt: instant(),
    // The last status whose overdue handover opened a support ticket.
    stuckIn: bookingStatus(),
    claimBy: instant(),
    completedAt: instant(),
    // Set from completion until the reviews are published.
    reviewBy: instant(),
    renterReviewed: boolean().notNull().default(false),
    ownerReviewed: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.startsAt, table.id),
    index().on(table.renterId, table.startsAt, table.id),
    index().on(table.ownerId, table.startsAt, table.id),
    index().on(table.listingId, table.status, table.startDate),
    index('bookings_open_by_renter').on(table.renterId, table.startsAt, table.id).where(isOpen),
    index('bookings_open_by_owner').on(table.ownerId, table.startsAt, table.id).where(isOpen),
    index('bookings_requests_by_owner')
      .on(table.ownerId, table.respondBy, table.id)
      .where(sql`status = 'requested'`),
    index('bookings_answered_by_owner')
      .on(table.ownerId, table.createdAt)
      .where(sql`not is_instant`),
    index('bookings_with_uncounted_reply')
      .on(table.replyUncountedSince)
      .where(sql`reply_uncounted_since is not null`),
    index('bookings_cancelled_instant').on(table.renterId).where(isCancelledInstant),
    index('bookings_with_balance')
      .on(table.renterId)
      .where(sql`balance_due_cents > 0`),
    index('bookings_to_expire')
      .on(table.respondBy)
      .where(sql`status = 'requested'`),
    index('bookings_to_complete')
      .on(table.claimBy)
      .where(sql`status = 'returned'`),
    index('bookings_to_confirm')
      .on(table.autoConfirmAt)
      .where(sql`auto_confirm_at is not null`),
    index('bookings_to_remind')
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
    index('bookings_awaiting_pickup').on(table.startsAt).where(notYetStuckIn('accepted')),
    index('bookings_awaiting_return').on(table.dueAt).where(notYetStuckIn('active')),
    index('bookings_to_review_by_owner')
      .on(table.ownerId)
      .where(sql`review_by is not null`),
    index('bookings_to_publish')
      .on(table.reviewBy)
      .where(sql`review_by is not null`),
    check('bookings_refund_within_charge', sql`refund_cents between 0 and total_cents`),
  ],
);

export const bookingHistory = pgTable(
  'booking_history',
  {
    seq: bigserial({ mode: 'number' }).primaryKey(),
    bookingId: idOf(bookings),
    event: text().notNull(),
    cause: text(),
    status: bookingStatus().notNull(),
    actor: tripActor().notNull(),
    // Also when an agent acted as one of the parties.
    byStaff: boolean().notNull().default(false),
    reason: text().notNull().default(''),
    at: instant().notNull(),
  },
  (table) => [index().on(table.bookingId, table.seq)],
);
