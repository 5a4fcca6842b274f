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

/** `balances` are the booking's, among them any that the bill became. */
export const presentBillStanding = (bill, { booking, balances }, viewer) => ({
  status: getBillStatus(
    bill,
    balances.find(({ sourceId }) => sourceId === bill.id),
  ),
  actions: listBillActions(bill, viewer),
  totalCents: bill.totalCents,
  respondBy: bill.respondBy,
  chargesAutomatically: bill.status === 'sent' && !findReviewCause(bill, booking),
});

/** A Booking's `canBill` and its latest `bill` in short. */
export function presentBillSummary(record, viewer, now) {
  const { booking, renter, bills } = record;
  const facts = { bills, isRenterDeleted: Boolean(renter.deletedAt) };
  return {
    canBill: viewer === 'owner' && !findBillObstacle(booking, facts, now),
    bill: bills.length > 0 ? presentBillStanding(bills.at(-1), record, viewer) : null,
  };
}
