import { getBillStatus, listBillActions } from '@towfolk/domain/bills';
import { conflict } from '../http/refusal.js';

const STATUS_MESSAGES = {
  sent: 'The renter still has time to answer this bill.',
  in_review: 'You already disputed this bill. To add something, contact support.',
  charging: 'This bill is being charged right now.',
  balance: 'This bill has become a balance on the trip.',
  paid: 'This bill is already paid.',
  dismissed: 'This bill is closed, and there’s nothing to pay.',
};

export function assertBillAction(bill, viewer, action) {
  if (listBillActions(bill, viewer).includes(action)) return;
  throw conflict('wrong_state', STATUS_MESSAGES[getBillStatus(bill)]);
}
