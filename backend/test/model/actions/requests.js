import { requestBody, TEST_CARDS } from '../../support/trips.js';
import {
  DELIVERY_ADDRESS,
  offersOptions,
  pickOptions,
  priceOptions,
  toRequestFields,
} from '../options.js';
import {
  declineRequests,
  isBookable,
  isEligible,
  isOpen,
  isStayFree,
  listOccupiedDays,
  listRequests,
  pickStay,
} from '../rules.js';
import { booksInstantly, declineOverlapping, findTripTimes } from '../slots.js';
import { listParties, postAsParty } from './targets.js';

export const PHONE_IN_NOTE = '817 555 4142';

// More open trips than this leave too few steps for any of them to reach its end.
const TARGET_OPEN_TRIP_COUNT = 3;

function canRequest({ renter, listing, stay, options }, world) {
  const pair = [renter, listing.owner];
  const ownTrips = world.trips.filter((trip) => trip.renter === renter);
  const isDuplicate = (trip) =>
    trip.listing === listing && trip.startDate === stay.startDate && trip.endDate === stay.endDate;
  return (
    renter !== listing.owner &&
    isEligible(renter) &&
    isBookable(listing) &&
    offersOptions(listing, options) &&
    findTripTimes(world, listing, stay) &&
    !world.blocks.some(
      ({ blocker, blocked }) => pair.includes(blocker) && pair.includes(blocked),
    ) &&
    !ownTrips.some(({ balanceCents }) => balanceCents) &&
    !listRequests(ownTrips).some(isDuplicate)
  );
}

function addTrip({ renter, listing, stay, options, coverageTier, card }, world, booking) {
  world.trips.push({
    ...{ renter, listing, coverageTier, card, ...stay, ...options },
    id: booking.id,
    label: `trip${world.trips.length}`,
    conversationId: booking.conversationId,
    owner: listing.owner,
    status: 'requested',
    address: options.isDelivered ? DELIVERY_ADDRESS : listing.address,
    pickupNotes: options.isDelivered ? '' : listing.pickupNotes,
    respondBy: new Date(booking.respondBy),
    ...findTripTimes(world, listing, stay),
    dayPriceCents: listing.dayPriceCents,
    totalCents: booking.totalCents,
    subtotalCents: listing.dayPriceCents * listOccupiedDays(stay).length,
    ...{ chargedCents: 0, refundedCents: 0, earnedCents: 0, paidOutCents: 0, balanceCents: 0 },
    change: null,
    changeRefundedCents: 0,
    chargedLateDays: 0,
    chargedFeeIds: [],
    inspections: {},
    pickupWitnesses: new Set(),
    reviewers: new Set(),
  });
}

const hasFailingCard = ({ card }) => card === 'failsAtCapture';

function acceptTrip(trip, world) {
  trip.status = 'accepted';
  trip.chargedCents = trip.totalCents;
  trip.earnedCents = trip.subtotalCents + priceOptions(trip, listOccupiedDays(trip).length);
  declineOverlapping(world, trip);
}

function recordRequest(target, world, booking) {
  const isInstant = booksInstantly(target, world);
  if (isInstant && hasFailingCard(target)) return;
  addTrip(target, world, booking);
  const trip = Object.assign(world.trips.at(-1), { isInstant });
  if (isInstant) acceptTrip(trip, world);
}

const awaitsAnswerBy = ({ trip, role }) => role === 'owner' && trip.status === 'requested';

export const REQUEST_ACTIONS = [
  {
    name: 'request',
    getWeight: ({ trips }) => (trips.filter(isOpen).length < TARGET_OPEN_TRIP_COUNT ? 40 : 2),
    listTargets: (world) =>
      world.people.flatMap((renter) =>
        world.listings.map((listing) => ({
          renter,
          listing,
          stay: {
            ...pickStay(world),
            pickupTime: world.pick([null, null, null, '13:00', '18:00']),
          },
          options: pickOptions(world),
          coverageTier: world.pick(['none', 'standard']),
          card: world.pick([...Array(9).fill('good'), 'failsAtCapture']),
        })),
      ),
    isAllowed: canRequest,
    send({ renter, listing, stay, options, coverageTier, card }) {
      const terms = {
        ...stay,
        ...toRequestFields(options),
        coverageTier,
        card: TEST_CARDS[card],
        note: `Call ${PHONE_IN_NOTE}`,
      };
      const body = requestBody(listing, terms);
      const totalCents = body.totalCents + priceOptions(options, listOccupiedDays(stay).length);
      return renter.client.post('/bookings', { ...body, totalCents });
    },
    getFailureStatus: (target, world) =>
      hasFailingCard(target) && booksInstantly(target, world) && 402,
    update: recordRequest,
  },
  {
    name: 'accept',
    offer: 'accept',
    getWeight: ({ trips }) => (listRequests(trips).every(hasFailingCard) ? 15 : 50),
    listTargets: listParties,
    isAllowed: ({ trip, role }, world) =>
      awaitsAnswerBy({ trip, role }) &&
      isEligible(trip.owner) &&
      isEligible(trip.renter) &&
      isStayFree(world, trip.listing, trip),
    send: (target) => postAsParty(target, 'accept'),
    getFailureStatus: ({ trip }) => hasFailingCard(trip) && 402,
    update({ trip }, world) {
      trip.hasFailedCharge = hasFailingCard(trip);
      if (!trip.hasFailedCharge) acceptTrip(trip, world);
    },
  },
  {
    name: 'change the card',
    offer: 'changeCard',
    weight: 30,
    // With no failed charge, the API takes the renter's request for a repeat.
    listTargets: (world) =>
      listParties(world).filter(({ trip, role }) => trip.hasFailedCharge || role === 'owner'),
    isAllowed: ({ trip, role }) =>
      role === 'renter' && trip.status === 'requested' && trip.hasFailedCharge,
    send: (target) => postAsParty(target, 'card', { card: TEST_CARDS.good }),
    update({ trip }) {
      Object.assign(trip, { card: 'good', hasFailedCharge: false });
    },
  },
  {
    name: 'decline',
    offer: 'decline',
    weight: 3,
    listTargets: listParties,
    isAllowed: awaitsAnswerBy,
    send: (target) => postAsParty(target, 'decline'),
    update: ({ trip }) => declineRequests([trip]),
  },
];
