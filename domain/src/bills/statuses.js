import { isDelivered } from '../delivery/index.js';
import { formatPrice } from '../format/index.js';
import { sumForCode } from '../pricing/index.js';
import { countLateDays } from '../trips/index.js';
import { listBillableFees } from './items.js';

export const BILL_RESPONSE_HOURS = 48;
/** An unanswered bill with more than this in fees isn't charged without an agent. */
export const MAX_UNREVIEWED_FEE_CENTS = 250_00;

export const BILL_STATUSES = {
  sent: { label: 'Waiting for an answer', tone: 'waiting' },
  in_review: { label: 'With support', tone: 'waiting' },
  charging: { label: 'Payment pending', tone: 'waiting' },
  balance: { label: 'Unpaid', tone: 'bad' },
  paid: { label: 'Paid', tone: 'good' },
  dismissed: { label: 'Nothing to pay', tone: 'neutral' },
};

/** The renter can still pay these directly. */
export const PAYABLE_BILL_STATUSES = ['sent', 'in_review'];
export const OPEN_BILL_STATUSES = [...PAYABLE_BILL_STATUSES, 'charging'];

/** Why a bill went to an agent. */
export const BILL_REVIEW_CAUSES = {
  disputed: 'Disputed by the renter',
  high_fees: `Unanswered, with fees over ${formatPrice(MAX_UNREVIEWED_FEE_CENTS)}`,
  late_days: 'Unanswered, with more late days than the records show',
  no_card: 'Unanswered, with no card on the trip',
};

/** Whether a delivered trip's bill has more late days than followed a failed collection. */
export function hasUnreportedLateDays(bill, booking) {
  if (!isDelivered(booking)) return false;
  const { lateDays, collectionFailedAt, recordedAt, receivedAt } = bill;
  if (!collectionFailedAt) return lateDays > 0;
  const sinceReport = { dueAt: collectionFailedAt, timeZone: booking.timeZone };
  return lateDays > countLateDays(sinceReport, recordedAt ?? receivedAt);
}

/** Why an unanswered bill needs an agent, or null if the trip's card is charged. */
export function findReviewCause(bill, booking) {
  if (sumForCode(bill.lineItems, 'fee') > MAX_UNREVIEWED_FEE_CENTS) return 'high_fees';
  if (bill.lateDays > bill.recordedLateDays) return 'late_days';
  if (hasUnreportedLateDays(bill, booking)) return 'late_days';
  return booking.paymentMethodId ? null : 'no_card';
}

const STATUS_BY_BALANCE_STATUS = { due: 'balance', paid: 'paid', cancelled: 'dismissed' };

/** The status that people see: a bill that became a balance follows that `balance`. */
export function getBillStatus({ status, chargeId }, balance) {
  if (balance) return STATUS_BY_BALANCE_STATUS[balance.status];
  return chargeId && status !== 'paid' ? 'charging' : status;
}

/** What `viewer` (renter, owner or staff) can do with a bill. */
export function listBillActions(bill, viewer) {
  if (!PAYABLE_BILL_STATUSES.includes(getBillStatus(bill))) return [];
  return [
    viewer === 'renter' && 'pay',
    viewer === 'renter' && !bill.disputedAt && 'dispute',
    viewer === 'owner' && 'withdraw',
    viewer === 'staff' && bill.status === 'in_review' && 'decide',
  ].filter(Boolean);
}

/** The one of a booking's `bills` whose return wasn't denied, if any. */
export const findCurrentBill = (bills) => bills.find(({ returnDeniedAt }) => !returnDeniedAt);

/** Why the owner can't send a bill now, as `{ code, message }`, or null. */
export function findBillObstacle(booking, { bills, isRenterDeleted }, now) {
  if (findCurrentBill(bills)) {
    return { code: 'bill_exists', message: 'You already sent a bill for this return.' };
  }
  if (!booking.claimBy) {
    return { code: 'wrong_state', message: 'You can send a bill once the return is confirmed.' };
  }
  if (now >= booking.claimBy) {
    return { code: 'bill_window_closed', message: 'The time to send a bill has ended.' };
  }
  if (isRenterDeleted) {
    return { code: 'account_closed', message: 'The renter has deleted their account.' };
  }
  if (!booking.lateDays && listBillableFees(booking, bills).length === 0) {
    return { code: 'nothing_to_bill', message: 'This trip has no late days or fees to bill.' };
  }
  return null;
}
