// The dev host's trailers and trips. `start` is in days from today; `renter` 0 is the dev renter.
import { diceFor } from '../pictures/dice.js';

const CLEANING_FEE = { id: 'cleaning', name: 'Cleaning', priceCents: 40_00 };
const DUMP_FEES = [CLEANING_FEE, { id: 'dumping', name: 'Dumping a load', priceCents: 150_00 }];

const STRAPS = { id: 'straps', name: 'Ratchet straps', priceCents: 10_00, per: 'trip' };
const SHOVEL = { id: 'shovel', name: 'Shovel and rake', priceCents: 8_00, per: 'trip' };
const DOLLY = { id: 'dolly', name: 'Furniture dolly', priceCents: 5_00, per: 'day' };
const DELIVERY = { radiusMi: 30, baseCents: 25_00, perMileCents: 3_00 };

export const FLEET = [
  { type: 'utility', lat: 30.2622, lng: -97.7186, dayPriceCents: 40_00 },
  {
    type: 'dump',
    lat: 30.2283,
    lng: -97.7729,
    dayPriceCents: 125_00,
    selfService: true,
    accessCode: '4821',
    fees: DUMP_FEES,
    gear: ['spare_tire'],
    extras: [STRAPS, SHOVEL],
    delivery: DELIVERY,
  },
  { type: 'car_hauler', lat: 30.3215, lng: -97.7394, dayPriceCents: 85_00 },
  {
    type: 'enclosed',
    lat: 30.2622,
    lng: -97.7186,
    dayPriceCents: 70_00,
    gear: ['coupler_lock'],
    extras: [STRAPS, DOLLY],
    delivery: DELIVERY,
  },
  { type: 'boat', lat: 30.3652, lng: -97.8871, dayPriceCents: 55_00, endsPaused: true },
  { type: 'motorcycle', lat: 30.2622, lng: -97.7186, dayPriceCents: null, status: 'draft' },
];

export const RENTER_COUNT = 12;

export const RENTER_REVIEWS = [
  [5, 'Hank had it hitched and the lights checked in five minutes. Towed straight as an arrow.'],
  [5, 'Clean, good tires, and the straps were a nice touch. Half the price of the rental yard.'],
  [4, 'Did the job well. The jack is a little stiff, but Hank warned me about it.'],
  [5, 'My first time towing anything. He walked me through it and never rushed me.'],
  [5, 'Exactly as pictured. Easy pickup and an even easier return.'],
  [4, 'Solid trailer. The driveway is tight with a crew cab, so come in from the north.'],
  [5, 'Second time renting from Hank, and it won’t be the last.'],
  [5, 'Answered within minutes on a Sunday night and saved our weekend.'],
  [3, 'The trailer was fine, but pickup ran twenty minutes late.'],
  [5, 'Took it to Waco and back with no trouble at all.'],
  [5, 'Bearings greased, spare aired up. You can tell he looks after his gear.'],
];

export const OWNER_REVIEWS = [
  [5, 'Back on time and swept out. Welcome any time.'],
  [5, 'Careful with the trailer and easy to reach.'],
  [4, 'A little late on the return, but kept me posted.'],
  [5, 'Showed up with the right ball and a working plug. A host’s dream.'],
  [5, 'Friendly and on time at both ends.'],
];

// Trips in each four-week stretch, from a year ago to last month.
const SEASON = [2, 2, 3, 4, 5, 5, 5, 4, 4, 4, 4, 2];
const RENTED_TRAILERS = 5;

const PAST_TRIPS = SEASON.flatMap((count, stretch) =>
  Array.from({ length: count }, (_, nth) => {
    const dice = diceFor(stretch, `trip ${nth}`);
    return {
      trailer: nth === 0 ? 0 : 1 + ((stretch + nth) % (RENTED_TRAILERS - 1)),
      renter: (stretch * 5 + nth * 7) % RENTER_COUNT,
      start: -350 + 28 * stretch + 4 * nth,
      days: dice.pick([1, 2, 2, 3, 3, 4]),
      coverageTier: dice.pick(['none', 'standard', 'standard', 'premium']),
    };
  }),
);

const F150 = {
  name: 'Ford F-150',
  towRatingLb: 9000,
  tongueRatingLb: 900,
  hitches: ['ball_2in', 'ball_2_5_16in'],
  plug: 'way_7',
  brakeController: true,
};

const RECENT_TRIPS = [
  { trailer: 1, renter: 3, start: -20, days: 2, damage: { amountCents: 380_00, decided: true } },
  { trailer: 2, renter: 4, start: -17, days: 3, cancelsLate: true },
  { trailer: 3, renter: 0, start: -16, days: 2, answer: 'decline' },
  { trailer: 0, renter: 5, start: -15, days: 1, answer: 'none' },
  { trailer: 3, renter: 6, start: -12, days: 2, payoutFails: true },
  { trailer: 0, renter: 0, start: -9, days: 3, unreviewed: true },
  { trailer: 2, renter: 7, start: -7, days: 3, damage: { amountCents: 640_00 } },
  { trailer: 1, renter: 2, start: -13, days: 2, lateHours: 27, billAnswer: 'payBill' },
  { trailer: 1, renter: 5, start: -8, days: 2, lateHours: 3, billAnswer: 'disputeBill' },
  { trailer: 1, renter: 8, start: -4, days: 3, lateHours: 4 },
  { trailer: 3, renter: 9, start: -3, days: 2, stillOut: true },
  { trailer: 2, renter: 0, start: -1, days: 3 },
  { trailer: 0, renter: 10, start: 0, days: 2, unconfirmedPickup: true },
  {
    trailer: 1,
    renter: 0,
    start: 4,
    days: 2,
    chat: [
      'Will it take three yards of mulch?',
      'Easily. Bring a 2-5/16″ ball, and I’ll have the battery charged.',
    ],
  },
  {
    trailer: 3,
    renter: 11,
    start: 6,
    days: 4,
    extraIds: [STRAPS.id, DOLLY.id],
    deliveryAddress: '2204 Alta Vista Ave, 78704',
    asksForExtension: true,
    chat: ['Hi Hank! Is there E-track inside, or should I bring my own anchors?'],
  },
  {
    trailer: 2,
    renter: 1,
    start: 3,
    days: 3,
    askedHoursAgo: 19,
    note: 'Bringing a Miata home from San Marcos.',
    towVehicle: F150,
  },
  { trailer: 2, renter: 2, start: 4, days: 1, askedHoursAgo: 6, coverageTier: 'none' },
  {
    trailer: 1,
    renter: 4,
    start: 15,
    days: 2,
    askedHoursAgo: 2,
    note: 'Clearing an old fence and some brush.',
    extraIds: [SHOVEL.id],
    deliveryAddress: '10612 Spicewood Club Dr, 78750',
    coverageTier: 'premium',
  },
];

export const TRIPS = [...PAST_TRIPS, ...RECENT_TRIPS];

/** Days from today that the host keeps a trailer for himself. */
export const OWN_USE = { trailer: 0, days: [5, 6, 26, 27] };
