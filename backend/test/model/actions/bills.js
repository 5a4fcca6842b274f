import { addHours, DAY_MS, HOUR_MS } from '@towfolk/domain/dates';
import { CLEANING_FEE, DUMPING_FEE } from '../../support/bills.js';
import { sumExtras } from '../options.js';
import { createUniqueText, listParties, listStaffTargets, postAsParty, REASON } from './targets.js';

export const LISTED_FEES = [CLEANING_FEE, DUMPING_FEE];

const COVERAGE_DAY_CENTS = { none: 0, standard: 12_00 };

export const isBillOpen = ({ bill }) => ['sent', 'in_review'].includes(bill?.status);

/** Counts 24-hour days, so it stays an hour short of the server's count in case the clocks changed. */
function countBillableDays({ dueAt, inspections }) {
  const lateMs = (inspections.return?.receivedAt ?? dueAt) - dueAt;
  return lateMs < HOUR_MS ? 0 : Math.max(1, Math.ceil((lateMs - HOUR_MS) / DAY_MS));
}

const sumFees = (fees) => fees.reduce((sum, { priceCents }) => sum + priceCents, 0);

function chargeBill(trip, { lateDays, fees }) {
  const rentCents = trip.dayPriceCents * lateDays;
  const towfolkCents =
    Math.round(rentCents / 10) + COVERAGE_DAY_CENTS[trip.coverageTier] * lateDays;
  const ownerCents = rentCents + sumExtras(trip, 'day') * lateDays + sumFees(fees);
  trip.chargedCents += ownerCents + towfolkCents;
  trip.earnedCents += ownerCents;
  trip.bill.status = ownerCents ? 'paid' : 'dismissed';
}

export function settleUnansweredBill(trip, now) {
  if (trip.bill?.status !== 'sent' || now < trip.bill.respondBy) return;
  if (sumFees(trip.bill.fees) > 250_00) trip.bill.status = 'in_review';
  else chargeBill(trip, trip.bill);
}

export const canBill = ({ trip, role }, { now }) =>
  role === 'owner' && !trip.bill && now < trip.claimBy && !trip.renter.isDeleted;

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
          fees: LISTED_FEES.slice(0, world.pick(lateDays ? [0, 1, 2] : [1, 2])),
        };
      }),
    isAllowed: canBill,
    async send({ trip, role, lateDays, fees }) {
      // With no new photo, a second bill would be taken for a repeat of the first.
      const billedFees = trip.bill ? LISTED_FEES : fees;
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
    weight: 5,
    listTargets: (world) => listParties(world).filter(({ trip }) => !trip.bill?.isWithdrawn),
    isAllowed: ({ trip, role }) => role === 'owner' && isBillOpen(trip),
    send: (target) => postAsParty(target, 'bill/withdraw'),
    update({ trip }) {
      Object.assign(trip.bill, { status: 'dismissed', isWithdrawn: true });
    },
  },
  {
    name: 'agent decides the bill',
    weight: 25,
    listTargets: (world) =>
      listStaffTargets(world).map((target) => ({
        ...target,
        lateDays: world.pick([0, target.trip.bill?.lateDays ?? 0]),
        fees: target.trip.bill?.fees.slice(0, world.pick([0, 1])) ?? [],
      })),
    isAllowed: ({ trip }) => trip.bill?.status === 'in_review',
    send: ({ trip, lateDays, fees }, { staff }) =>
      staff.post(`/staff/bills/${trip.id}/decide`, {
        ...REASON,
        lateDays,
        feeIds: fees.map(({ id }) => id),
      }),
    update: ({ trip, lateDays, fees }) => chargeBill(trip, { lateDays, fees }),
  },
];
