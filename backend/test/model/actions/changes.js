import { randomUUID } from 'node:crypto';
import { addDays, addHours } from '@towfolk/domain/dates';
import { TEST_CARDS } from '../../support/trips.js';
import { sumExtras } from '../options.js';
import { hasBegunPickup, isEligible, listOccupiedDays } from '../rules.js';
import {
  declineOverlapping,
  findChangeTimes,
  getPickupTime,
  getSchedule,
  isChangeFree,
} from '../slots.js';
import { listParties, postAsParty } from './targets.js';

const COVERAGE_DAY_CENTS = { none: 0, standard: 12_00 };

// Days added to `[startDate, endDate]`.
const DAY_SHIFTS = [
  [0, 1],
  [0, 1],
  [0, 2],
  [0, -1],
  [1, 1],
  [3, 4],
  [-1, -1],
];

const isChangeable = ({ status, inspections, chargedLateDays, listing }) =>
  ['accepted', 'active'].includes(status) &&
  !inspections.return &&
  !chargedLateDays &&
  !listing.isTakenDown;

export const canChange = ({ trip, role }) =>
  role === 'renter' &&
  !trip.change &&
  !trip.renter.isSuspended &&
  Boolean(isEligible(trip.owner)) &&
  isChangeable(trip);

const movesPickup = (trip, stay) => stay.startDate !== trip.startDate;
const isExtension = (trip, stay) => !movesPickup(trip, stay) && stay.endDate > trip.endDate;

function suitsTrip(trip, stay, { now }) {
  if (!isChangeable(trip)) return false;
  if (trip.status === 'active') return isExtension(trip, stay);
  const isPickupFixed =
    hasBegunPickup(trip) || trip.pickupWitnesses.size > 0 || now >= trip.startsAt;
  return !(isPickupFixed && movesPickup(trip, stay));
}

/** Call after every move, since any of them may overtake an open change. */
export function expireChanges(world) {
  for (const trip of world.trips.filter(({ change }) => change)) {
    const { change } = trip;
    if (world.now >= change.respondBy || !suitsTrip(trip, change, world)) trip.change = null;
  }
}

function priceStay(trip, stay) {
  const addedDayCount = listOccupiedDays(stay).length - listOccupiedDays(trip).length;
  const rentCents = addedDayCount * trip.dayPriceCents;
  const coverageCents = addedDayCount * COVERAGE_DAY_CENTS[trip.coverageTier];
  const ownerCents = rentCents + addedDayCount * sumExtras(trip, 'day');
  const feeCents =
    Math.round((trip.subtotalCents + rentCents) / 10) - Math.round(trip.subtotalCents / 10);
  return { rentCents, ownerCents, differenceCents: ownerCents + feeCents + coverageCents };
}

function isInstant({ trip, stay }, { now, blocks }) {
  const pair = [trip.renter, trip.owner];
  return (
    getSchedule(trip.listing).instantBook &&
    trip.listing.status === 'active' &&
    isExtension(trip, stay) &&
    now <= trip.dueAt &&
    !blocks.some(({ blocker, blocked }) => pair.includes(blocker) && pair.includes(blocked))
  );
}

const failsAtCapture = (trip, stay, card) =>
  card === 'failsAtCapture' && priceStay(trip, stay).differenceCents > 0;

function settleDifference(trip, { rentCents, ownerCents, differenceCents }) {
  const creditCents = Math.max(0, -differenceCents);
  // Goodwill that has already gone back counts toward the credit.
  const refundCents = Math.min(creditCents, trip.totalCents - trip.refundedCents);
  trip.refundedCents -= creditCents - refundCents;
  trip.changeRefundedCents += refundCents;
  trip.chargedCents += Math.max(0, differenceCents);
  trip.totalCents += differenceCents;
  trip.subtotalCents += rentCents;
  trip.earnedCents += ownerCents;
}

function acceptChange({ trip }, world) {
  const { change } = trip;
  trip.change = null;
  if (failsAtCapture(trip, change, change.card)) return;
  settleDifference(trip, priceStay(trip, change));
  trip.isChangedLate ||= change.proposedAt >= addHours(trip.startsAt, -48);
  const { startDate, endDate, startsAt, dueAt } = change;
  Object.assign(trip, { startDate, endDate, startsAt, dueAt });
  declineOverlapping(world, trip);
}

function pickShiftedStay(world, { startDate, endDate }) {
  const [startShift, endShift] = world.pick(DAY_SHIFTS);
  return { startDate: addDays(startDate, startShift), endDate: addDays(endDate, endShift) };
}

const defineAnswer = (action, allowedRole, weight) => ({
  name: `${action} a change`,
  changeOffer: action,
  weight,
  listTargets: (world) => listParties(world).filter(({ trip }) => trip.change),
  isAllowed: ({ role }) => role === allowedRole,
  send: (target) => postAsParty(target, `changes/${target.trip.change.id}/${action}`),
  update({ trip }) {
    trip.change = null;
  },
});

export const CHANGE_ACTIONS = [
  {
    name: 'propose a change',
    weight: 70,
    listTargets: (world) =>
      listParties(world).map((target) => ({
        ...target,
        stay: pickShiftedStay(world, target.trip),
        card: world.pick([...Array(5).fill('good'), 'failsAtCapture']),
      })),
    isAllowed: ({ trip, role, stay }, world) =>
      role === 'renter' &&
      !trip.change &&
      isEligible(trip.renter) &&
      isEligible(trip.owner) &&
      suitsTrip(trip, stay, world) &&
      findChangeTimes(world, trip, stay),
    send({ trip, role, stay, card }, world) {
      const pickupTime = getPickupTime(trip);
      const returnTime = findChangeTimes(world, trip, stay)?.returnTime;
      const { differenceCents } = priceStay(trip, stay);
      const change = { id: randomUUID(), ...stay, pickupTime, returnTime, differenceCents };
      return postAsParty({ trip, role }, 'changes', { ...change, card: TEST_CARDS[card] });
    },
    getFailureStatus: (target, world) =>
      isInstant(target, world) && failsAtCapture(target.trip, target.stay, target.card) && 402,
    update(target, world, booking) {
      const { trip, stay, card } = target;
      const times = findChangeTimes(world, trip, stay);
      const pickupTimes = movesPickup(trip, stay) ? [trip.startsAt, times.startsAt] : [];
      trip.change = {
        ...{ ...stay, ...times, card, id: booking.openChange?.id, proposedAt: world.now },
        heldCents: Math.max(0, priceStay(trip, stay).differenceCents),
        respondBy: new Date(Math.min(addHours(world.now, 24), ...pickupTimes)),
      };
      if (isInstant(target, world)) acceptChange(target, world);
    },
  },
  {
    ...defineAnswer('accept', 'owner', 140),
    isAllowed: ({ trip, role }, world) =>
      role === 'owner' &&
      isEligible(trip.owner) &&
      isEligible(trip.renter) &&
      isChangeFree(world, trip, trip.change),
    getFailureStatus: ({ trip }) => failsAtCapture(trip, trip.change, trip.change.card) && 402,
    update: acceptChange,
  },
  defineAnswer('decline', 'owner', 20),
  defineAnswer('withdraw', 'renter', 20),
];
