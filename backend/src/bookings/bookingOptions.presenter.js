import {
  findBillObstacle,
  findReviewCause,
  getBillStatus,
  listBillActions,
} from '@towfolk/domain/bills';
import { getAccessOpensAt, getAccessState } from '@towfolk/domain/selfService';

/** Only a renter who has opened the code is sent it. */
export function presentAccess({ booking, renter, isEarlierTripOut }, viewer, now) {
  const facts = { isEarlierTripOut, isRenterSuspended: Boolean(renter.suspendedAt) };
  const state = getAccessState(booking, facts, now);
  return (
    state && {
      state,
      opensAt: getAccessOpensAt(booking),
      code: state === 'opened' && viewer === 'renter' ? booking.accessCode : null,
    }
  );
}

/** `balance` is the one that the bill became, if any. */
export const presentBillStanding = ({ bill, booking, balance }, viewer) => ({
  status: getBillStatus(bill, balance),
  actions: listBillActions(bill, viewer),
  totalCents: bill.totalCents,
  respondBy: bill.respondBy,
  chargesAutomatically: bill.status === 'sent' && !findReviewCause(bill, booking),
});

/** A Booking's `canBill` and its `bill` in short. */
export function presentBillSummary({ booking, renter, bills: [bill], balances }, viewer, now) {
  if (!bill) {
    const facts = { hasBill: false, isRenterDeleted: Boolean(renter.deletedAt) };
    return { bill: null, canBill: viewer === 'owner' && !findBillObstacle(booking, facts, now) };
  }
  const balance = balances.find(({ source }) => source === 'bill');
  return { canBill: false, bill: presentBillStanding({ bill, booking, balance }, viewer) };
}
