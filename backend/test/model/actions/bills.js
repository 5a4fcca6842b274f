import { addDays, addHours, instantAt, wallClock } from '@towfolk/domain/dates';
import { CLEANING_FEE, DUMPING_FEE } from '../../support/bills.js';
import { sumExtras } from '../options.js';
import { TIME_ZONE } from '../rules.js';
import { getLateStart } from './collections.js';
import { createUniqueText, listParties, listStaffTargets, postAsParty, REASON } from './targets.js';

export const LISTED_FEES = [CLEANING_FEE, DUMPING_FEE];
export const LOWERED_FEE_CENTS = 12_34;

const COVERAGE_DAY_CENTS = { none: 0, standard: 12_00 };

export const isBillOpen = ({ bill }) => ['sent', 'in_review'].includes(bill?.status);

const hasBillForReturn = ({ bill }) => Boolean(bill) && !bill.isReturnDenied;

function countLateDays(trip, lateStart) {
  const receivedAt = trip.inspections.return?.receivedAt;
  if (!lateStart || !receivedAt || receivedAt < addHours(lateStart, 1)) return 0;
  const { day, time } = wallClock(lateStart, TIME_ZONE);
  let dayCount = 1;
  while (instantAt(addDays(day, dayCount), time, TIME_ZONE) < receivedAt) dayCount += 1;
  return dayCount;
}

const countBillableDays = (trip) =>
  Math.max(0, countLateDays(trip, trip.dueAt) - trip.chargedLateDays);

const listBillableFees = ({ chargedFeeIds }) =>
  LISTED_FEES.filter(({ id }) => !chargedFeeIds.includes(id));

const sumFees = (fees) => fees.reduce((sum, { priceCents }) => sum + priceCents, 0);

function chargeBill(trip, { lateDays, fees }) {
  const rentCents = trip.dayPriceCents * lateDays;
  const towfolkCents =
    Math.round(rentCents / 10) + COVERAGE_DAY_CENTS[trip.coverageTier] * lateDays;
  const ownerCents = rentCents + sumExtras(trip, 'day') * lateDays + sumFees(fees);
  trip.chargedCents += ownerCents + towfolkCents;
  trip.earnedCents += ownerCents;
  trip.chargedLateDays += lateDays;
  trip.chargedFeeIds.push(...fees.map(({ id }) => id));
  trip.bill.status = ownerCents ? 'paid' : 'dismissed';
}

export function settleUnansweredBill(trip, now) {
  if (trip.bill?.status !== 'sent' || now < trip.bill.respondBy) return;
  const hasUnreportedDays = trip.bill.lateDays > countLateDays(trip, getLateStart(trip));
  if (sumFees(trip.bill.fees) > 250_00 || hasUnreportedDays) trip.bill.status = 'in_review';
  else chargeBill(trip, trip.bill);
}

function withdrawBill({ trip }) {
  Object.assign(trip.bill, { status: 'dismissed', isWithdrawn: true });
}

export function closeBillOfDeniedReturn(trip) {
  if (isBillOpen(trip)) withdrawBill({ trip });
  if (trip.bill) trip.bill.isReturnDenied = true;
}

export const canBill = ({ trip, role }, { now }) =>
  role === 'owner' &&
  !hasBillForReturn(trip) &&
  now < trip.claimBy &&
  !trip.renter.isDeleted &&
  countBillableDays(trip) + listBillableFees(trip).length > 0;

export const BILL_ACTIONS = [
  {
    name: 'send a bill',
    weight: 35,
    listTargets: (world) =>
      listParties(world).map((target) => {
        const lateDays = countBillableDays(target.trip);
        return {
          ...target,
          lateDays,
          fees: listBillableFees(target.trip).slice(0, world.pick(lateDays ? [0, 1, 2] : [1, 2])),
        };
      }),
    isAllowed: canBill,
    async send({ trip, role, lateDays, fees }) {
      // With no new photo, a second bill would be taken for a repeat of the first.
      const billedFees = hasBillForReturn(trip) ? LISTED_FEES : fees;
      const photoIds = await trip[role].client.uploadPhotos('claim', billedFees.length);
      return postAsParty({ trip, role }, 'bill', {
        lateDays,
        fees: billedFees.map(({ id }, index) => ({ id, photoIds: [photoIds[index]] })),
      });
    },
    update({ trip, lateDays, fees }, { now }) {
      trip.bill = { status: 'sent', lateDays, fees, respondBy: addHours(now, 48) };
    },
  },
  {
    name: 'pay the bill',
    weight: 12,
    listTargets: (world) => listParties(world).filter(({ trip }) => trip.bill?.status !== 'paid'),
    isAllowed: ({ trip, role }) => role === 'renter' && isBillOpen(trip),
    send: (target) => postAsParty(target, 'bill/pay'),
    update: ({ trip }) => chargeBill(trip, trip.bill),
  },
  {
    name: 'dispute the bill',
    weight: 15,
    listTargets: listParties,
    isAllowed: ({ trip, role }) => role === 'renter' && isBillOpen(trip) && !trip.bill.isDisputed,
    send: (target) => postAsParty(target, 'bill/dispute', { reason: createUniqueText() }),
    update({ trip }) {
      Object.assign(trip.bill, { status: 'in_review', isDisputed: true });
    },
  },
  {
    name: 'withdraw the bill',
    weight: 12,
    listTargets: (world) => listParties(world).filter(({ trip }) => !trip.bill?.isWithdrawn),
    isAllowed: ({ trip, role }) => role === 'owner' && isBillOpen(trip),
    send: (target) => postAsParty(target, 'bill/withdraw'),
    update: withdrawBill,
  },
  {
    name: 'agent decides the bill',
    weight: 25,
    listTargets: (world) =>
      listStaffTargets(world).map((target) => ({
        ...target,
        lateDays: world.pick([0, target.trip.bill?.lateDays ?? 0]),
        fees: (target.trip.bill?.fees ?? [])
          .slice(0, world.pick([0, 1]))
          .map((fee) => ({ ...fee, priceCents: world.pick([fee.priceCents, LOWERED_FEE_CENTS]) })),
      })),
    isAllowed: ({ trip }) => trip.bill?.status === 'in_review',
    send: ({ trip, lateDays, fees }, { staff }) =>
      staff.post(`/staff/bills/${trip.id}/decide`, {
        ...REASON,
        lateDays,
        feeIds: fees.map(({ id }) => id),
        loweredFees: fees.map(({ id, priceCents }) => ({ id, amountCents: priceCents })),
      }),
    update: ({ trip, lateDays, fees }) => chargeBill(trip, { lateDays, fees }),
  },
];
