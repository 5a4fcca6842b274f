import { instantAt } from '@towfolk/domain/dates';
import { buildPriceTerms, priceTrip } from '@towfolk/domain/pricing';
import {
  actionsFor,
  getCancellationTerms,
  freeCancelUntil,
  getSlotTimes,
  isOverdue,
  sharesContacts,
} from '@towfolk/domain/trips';
import { HANK } from './conversations';
import { VERIFIED_USER } from './renderApp';

const NOW = new Date('2027-01-05T18:00:00Z');

const TERMS = {
  startDate: '2027-01-15',
  endDate: '2027-01-18',
  days: 3,
  handoverTime: '09:00',
  timeZone: 'America/Chicago',
  dayPriceCents: 40_00,
  coverageTier: 'premium',
};

const TRAILER_SPECS = {
  ...{ type: 'utility', hitch: 'ball_2in', plug: null, brakes: 'none', axles: 1 },
  ...{ capacityLb: 3000, emptyWeightLb: 1100, lengthFt: 12, deckWidthIn: 77, gear: [], specs: {} },
};

// The fields of a trip that has no options and on which nothing has happened.
const DEFAULT_FIELDS = {
  ...{ note: '', towVehicle: null, isInstant: false, delivery: null, identification: null },
  ...{ selfService: false, access: null, accessCodeOpenedAt: null, autoConfirmAt: null },
  ...{ changes: [], openChange: null, canChange: false, canMovePickup: false, changedLateAt: null },
  ...{
    fees: [],
    lateDays: 0,
    bill: null,
    canBill: false,
    balanceDueCents: 0,
    collectionFailedAt: null,
  },
  ...{ renterRecordedPickup: false, ownerRecordedPickup: false, returnRecordedAt: null },
  ...{ claimBy: null, completedAt: null, reviewBy: null, lossCause: null, keptByRenter: false },
  ...{ lateFeeWaived: false, trailerAlert: null, overlappingTripId: null, pickupDenial: null },
  ...{ acceptObstacle: null, declineReason: null },
};

const getTripInstants = ({ startDate, endDate, handoverTime, timeZone }) => ({
  startsAt: instantAt(startDate, handoverTime, timeZone),
  dueAt: instantAt(endDate, startDate === endDate ? '24:00' : handoverTime, timeZone),
});

export const photoNamed = (id) => ({
  id,
  url: `https://api.test/photos/${id}/full`,
  cardUrl: `https://api.test/photos/${id}/card`,
  thumbUrl: `https://api.test/photos/${id}/thumb`,
});

function createReceipt({ totalCents }, isPaid) {
  const chargedCents = isPaid ? totalCents : 0;
  const charge = { id: 'charge-1', purpose: 'trip', amountCents: totalCents, at: NOW };
  return {
    charges: [
      { ...charge, status: isPaid ? 'charged' : 'held', cardBrand: 'Visa', cardLast4: '4242' },
    ],
    refunds: [],
    chargedCents,
    refundedCents: 0,
    refundPendingCents: 0,
    paidCents: chargedCents,
  };
}

/** The $207 trip as the API gives it to its 'renter' or 'owner'. It is a request, unless `changes` say otherwise. */
export function bookingAs(role, changes = {}) {
  const row = {
    ...DEFAULT_FIELDS,
    id: 'trip-1',
    renterId: role === 'renter' ? VERIFIED_USER.id : 'hank',
    ownerId: role === 'owner' ? VERIFIED_USER.id : 'hank',
    paymentRef: 'hold-1',
    listingId: 'trailer-1',
    conversationId: 'thread-1',
    status: 'requested',
    title: '12 ft with ramp gate',
    type: 'utility',
    approxCity: 'Austin, TX',
    rules: '',
    refundCents: 0,
    createdAt: NOW,
    acceptedAt: NOW,
    respondBy: new Date('2027-01-06T18:00:00Z'),
    ...TERMS,
    ...priceTrip(TERMS),
    priceTerms: buildPriceTerms(TERMS),
    ...getTripInstants({ ...TERMS, ...changes }),
    ...changes,
  };
  const isPaid = sharesContacts(row);
  const { acceptedAt, ...openColumns } = row;
  const reply = {
    ...openColumns,
    ...getSlotTimes(row),
    freeCancelUntil: freeCancelUntil(row.startsAt),
    role,
    photo: photoNamed('cover'),
    trailer: TRAILER_SPECS,
    actions: actionsFor(row, role, NOW),
    overdue: isOverdue(row, NOW),
    cancellation: getCancellationTerms(row, role, NOW),
    history: [
      {
        event: 'request',
        cause: null,
        status: row.status,
        actor: 'renter',
        byStaff: false,
        reason: '',
        at: NOW,
      },
    ],
    otherPerson: {
      ...HANK,
      id: 'hank',
      phone: isPaid ? '+15125550199' : null,
    },
    pickup: isPaid ? { address: '1100 Congress Ave', notes: '', lat: 30.27, lng: -97.74 } : null,
    payment: {
      state: isPaid ? 'charged' : 'held',
      captureFailed: false,
      cardBrand: 'Visa',
      cardLast4: '4242',
    },
    receipt: role === 'renter' ? createReceipt(row, isPaid) : null,
    adjustments: [],
    balances: [],
    payouts: [],
    rivals: [],
    ...changes,
  };
  return JSON.parse(JSON.stringify(reply));
}
