import { z } from 'zod';
import { ACCOUNT } from './accounts.js';
import { billSchema } from './bills.js';
import { BOOKING, cancellationSchema } from './bookings.js';
import { calendarImportSchema, TRIP_OUTLINE } from './calendars.js';
import { messageSchema } from './chat.js';
import { claimSchema } from './claims.js';
import {
  cents,
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  party,
  text,
} from './common.js';
import { inspectionSchema } from './inspections.js';
import { CITY_AND_PRICE, listingStatus, ownListingSchema, TRAILER_OUTLINE } from './listings.js';
import { dueBalanceSchema } from './payments.js';
import { taxRateSchema } from './pricing.js';
import { REVIEW } from './reviews.js';

export const staffPersonSchema = defineComponent('StaffPerson', { ...ACCOUNT, deleted: flag });

const listingSchema = defineComponent('StaffListing', {
  ...TRAILER_OUTLINE,
  ...CITY_AND_PRICE,
  photoUrl: text.optional(),
  status: listingStatus,
  takedownReason: text.nullable(),
});

const tripSchema = defineComponent('StaffTrip', {
  ...TRAILER_OUTLINE,
  ...TRIP_OUTLINE,
  overdue: flag,
  totalCents: cents,
});

export const tripWithPartiesSchema = tripSchema.extend({
  renter: staffPersonSchema,
  owner: staffPersonSchema,
});

/** The records that a queue's row or an audit entry is about. */
export const SUBJECTS = {
  person: staffPersonSchema.nullish(),
  listing: listingSchema.nullish(),
  trip: tripSchema.nullish(),
};

export const operationSchema = defineComponent('PaymentOperation', {
  id,
  bookingId: id.nullable(),
  chargeId: id.nullable(),
  kind: text,
  purpose: text,
  status: text,
  amountCents: cents,
  failureReason: text.nullable(),
  needsAttention: flag,
  canRetry: flag,
  createdAt: instant,
});

const bookingSchema = defineComponent('StaffBooking', {
  ...BOOKING,
  ...tripWithPartiesSchema.shape,
  refundableCents: cents,
  cancellations: z.record(party, cancellationSchema.nullable()),
  operations: z.array(operationSchema),
  inspections: z.partialRecord(inspectionSchema.shape.kind, inspectionSchema),
  setAsideInspections: z.array(inspectionSchema),
  bill: billSchema.nullable(),
  claim: claimSchema.nullable(),
  claimWarnings: z
    .strictObject({
      firstTripRoles: z.array(party),
      claimedTrips: z.array(tripSchema),
      sameVinListings: z.array(listingSchema.extend({ hasSameOwner: flag })),
    })
    .nullable(),
  withdrawnClaims: z.array(claimSchema),
  reviews: z.array(z.strictObject({ ...REVIEW, authorRole: party })),
});

const OPEN_BOOKING_COUNTS = { openRequests: integer, tripsUnderWay: integer };

export const STAFF_RECORD_REPLIES = {
  'POST /staff/auth/sign-in': z.strictObject({ token: text, email: text, isLead: flag }),
  'GET /staff/agents': definePage(text),
  'GET /staff/people': definePage(staffPersonSchema),
  'GET /staff/people/{id}': staffPersonSchema.extend({
    successorId: id.nullable(),
    idCheckId: id.optional(),
    balances: z.array(dueBalanceSchema),
    ...OPEN_BOOKING_COUNTS,
  }),
  'GET /staff/listings': definePage(
    listingSchema.extend({ unbookableReason: text.nullable(), owner: staffPersonSchema }),
  ),
  'GET /staff/listings/{id}': ownListingSchema.extend({
    ...listingSchema.shape,
    owner: staffPersonSchema,
    calendarImports: z.array(calendarImportSchema),
    ...OPEN_BOOKING_COUNTS,
  }),
  'GET /staff/bookings': definePage(tripWithPartiesSchema),
  'GET /staff/bookings/{id}': bookingSchema,
  'GET /staff/bookings/{id}/messages': definePage(messageSchema),
  'GET /staff/audit': definePage(
    z.strictObject({
      id: integer,
      staffEmail: text,
      action: text,
      note: text.nullable(),
      ticketId: id.nullable(),
      createdAt: instant,
      ...SUBJECTS,
    }),
  ),
  'GET /staff/ledger/balances': definePage(
    z.strictObject({ account: text, label: text, balanceCents: cents }),
  ),
  'GET /staff/tax-rates': definePage(taxRateSchema.extend({ updatedAt: instant })),
  'PUT /staff/tax-rates/{state}': taxRateSchema,
};
