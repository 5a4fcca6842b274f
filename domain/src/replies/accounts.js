import { z } from 'zod';
import { ID_STATUSES } from '../accounts/index.js';
import { HITCH_IDS, PLUG_IDS } from '../catalog/index.js';
import {
  cents,
  DATE_RANGE,
  day,
  defineComponent,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  RATING,
  sizedPhotoSchema,
  text,
} from './common.js';

export const personSchema = defineComponent('Person', {
  id,
  name: text,
  photoUrl: text.nullable(),
  verified: flag,
  ...RATING,
  tripCount: integer,
  createdAt: instant,
});

// Stored as it was sent, so an older vehicle lacks the newer fields.
export const towVehicleSchema = defineComponent(
  'TowVehicle',
  z
    .strictObject({
      name: text,
      hitches: z.array(z.enum(HITCH_IDS)),
      hasNoHitch: flag,
      ...makeNullable({
        vehicleClass: text,
        towRatingLb: z.number(),
        tongueRatingLb: z.number(),
        plug: z.enum(PLUG_IDS),
        brakeController: flag,
        loadLb: z.number(),
      }),
    })
    .partial().shape,
);

export const ACCOUNT = {
  ...personSchema.shape,
  email: text.nullable(),
  phone: text.nullable(),
  idStatus: z.enum(ID_STATUSES),
  idRejectReason: text.nullable(),
  idExpiresOn: day.nullable(),
  idRenewalStatus: z.enum(ID_STATUSES),
  payoutAccountId: text.nullable(),
  suspended: flag,
  suspensionReason: text.nullable(),
};

const userSchema = defineComponent('User', {
  ...ACCOUNT,
  googleSub: text,
  pushTokens: z.array(text),
  towVehicle: towVehicleSchema.nullable(),
});

const waitingCheckoutSchema = z.strictObject({
  listingId: id,
  title: text,
  ...makeNullable(DATE_RANGE),
});

const openAmountSchema = z.strictObject({ bookingId: id, title: text, amountCents: cents });

export const ACCOUNT_REPLIES = {
  'POST /auth/google': z.strictObject({ token: text, user: userSchema }),
  'GET /me': userSchema,
  'PATCH /me': userSchema,
  'GET /me/closing': z.strictObject({
    ready: flag,
    trips: z.array(z.strictObject({ id, title: text, ...DATE_RANGE })),
    tripCount: integer,
    bills: z.array(openAmountSchema),
    balances: z.array(openAmountSchema),
    waivableBalances: z.array(openAmountSchema.extend({ id })),
    unpaidPayoutCents: cents,
  }),
  'POST /verification': userSchema,
  'GET /verification/checkout': z.strictObject({ checkout: waitingCheckoutSchema.nullable() }),
  'POST /photos': sizedPhotoSchema.extend({ ownerId: id }),
};
