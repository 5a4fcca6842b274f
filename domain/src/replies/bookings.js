import { z } from 'zod';
import { LINE_ITEM_SOURCES } from '../pricing/index.js';
import { ACTORS, LOSS_CAUSES } from '../trips/index.js';
import { personSchema, towVehicleSchema } from './accounts.js';
import { billStandingSchema } from './bills.js';
import { TRIP_OUTLINE, TRIP_TIMES } from './calendars.js';
import { changeSchema } from './changes.js';
import {
  cents,
  DATE_RANGE,
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  party,
  photoSchema,
  POINT,
  text,
  timeOfDay,
} from './common.js';
import { TRAILER_SPECS, trailerType } from './listings.js';
import { balanceSchema, CARD, payoutSchema, receiptSchema } from './payments.js';
import { feeSchema, lineItemSchema, TRIP_PRICE } from './pricing.js';

export const cancellationSchema = defineComponent('CancellationTerms', {
  refundCents: cents,
  keptCents: cents,
  keptTaxCents: cents,
  late: flag,
});

const historyStepSchema = defineComponent('HistoryStep', {
  event: text,
  cause: text.nullable(),
  status: TRIP_OUTLINE.status,
  actor: z.enum(ACTORS),
  byStaff: flag,
  reason: text.nullable(),
  at: instant,
});

const MONEY = {
  ...TRIP_PRICE,
  refundCents: cents,
  balanceDueCents: cents,
  paymentRef: text,
  payment: z
    .strictObject({
      state: z.enum(['held', 'capturing', 'charged', 'released']),
      captureFailed: flag,
      ...CARD,
      paymentMethodId: id.nullable(),
    })
    .partial({ cardBrand: true, cardLast4: true, paymentMethodId: true })
    .describe('The owner gets no card.'),
  adjustments: z.array(lineItemSchema.extend({ source: z.enum(LINE_ITEM_SOURCES), at: instant })),
  balances: z.array(balanceSchema),
  receipt: receiptSchema.nullable(),
  payouts: z.array(payoutSchema),
  fees: z.array(feeSchema),
  lateDays: integer,
  canBill: flag,
  bill: billStandingSchema.nullable(),
  freeCancelUntil: instant,
  lateFeeWaived: flag,
};

const HANDOVER = {
  approxCity: text,
  selfService: flag,
  renterRecordedPickup: flag,
  ownerRecordedPickup: flag,
  overdue: flag,
  keptByRenter: flag,
  ...makeNullable({
    pickup: z.strictObject({ address: text, notes: text, ...makeNullable(POINT) }),
    delivery: z.strictObject({
      address: text.nullable(),
      area: text,
      zip: text,
      distanceMi: integer,
    }),
    access: z.strictObject({
      state: z.enum(['withheld', 'scheduled', 'trailer_out', 'available', 'opened']),
      opensAt: instant,
      code: text.nullable(),
    }),
    identification: z.strictObject(
      makeNullable({ plate: text, vin: text, tireSize: text, spareLocation: text }),
    ),
    trailerAlert: z.strictObject({ cause: text, reason: text.optional() }),
    pickupDenial: z.strictObject({ at: instant, conversationId: id.nullable() }),
    accessCodeOpenedAt: instant,
    autoConfirmAt: instant,
    returnRecordedAt: instant,
    collectionFailedAt: instant,
    overlappingTripId: id,
    lossCause: z.enum(LOSS_CAUSES),
  }),
};

const CHANGES = {
  changes: z.array(changeSchema),
  openChange: changeSchema.nullable(),
  canChange: flag,
  canMovePickup: flag,
  changedLateAt: instant.nullable(),
};

/** What the parties and staff all read. */
export const BOOKING = {
  ...TRIP_OUTLINE,
  listingId: id,
  renterId: id,
  ownerId: id,
  conversationId: id,
  title: text,
  type: trailerType,
  photo: photoSchema,
  trailer: defineComponent('TrailerSpecs', TRAILER_SPECS),
  rules: text,
  note: text,
  towVehicle: towVehicleSchema.nullable(),
  isInstant: flag,
  ...TRIP_TIMES,
  handoverTime: timeOfDay,
  timeZone: text,
  ...MONEY,
  ...HANDOVER,
  ...CHANGES,
  actions: z.array(text),
  acceptObstacle: z.strictObject({ code: text, message: text, canRetry: flag }).nullable(),
  declineReason: text.nullable(),
  history: z.array(historyStepSchema),
  createdAt: instant,
  respondBy: instant,
  ...makeNullable({ claimBy: instant, completedAt: instant, reviewBy: instant }),
};

export const bookingSchema = defineComponent('Booking', {
  ...BOOKING,
  role: party,
  otherPerson: personSchema.extend({ phone: text.nullable() }),
  cancellation: cancellationSchema.nullable(),
  rivals: z.array(z.strictObject({ id, ...DATE_RANGE, payoutCents: cents, renterName: text })),
});

export const BOOKING_REPLIES = {
  'GET /bookings': definePage(bookingSchema),
  'POST /bookings': bookingSchema,
  'GET /bookings/{id}': bookingSchema,
  'POST /bookings/{id}/accept': bookingSchema,
  'POST /bookings/{id}/decline': bookingSchema,
  'POST /bookings/{id}/cancel': bookingSchema,
  'POST /bookings/{id}/card': bookingSchema,
  'POST /bookings/{id}/deny-pickup': bookingSchema,
  'POST /bookings/{id}/failed-collection': bookingSchema,
  'POST /bookings/{id}/balance/pay': bookingSchema,
  'POST /bookings/{id}/changes': bookingSchema,
  'POST /bookings/{id}/changes/{changeId}/accept': bookingSchema,
  'POST /bookings/{id}/changes/{changeId}/decline': bookingSchema,
  'POST /bookings/{id}/changes/{changeId}/withdraw': bookingSchema,
  'POST /bookings/{id}/access-code': z.strictObject({ accessCode: text }),
};
