import { formatMoney } from '../format/index.js';

const OPERATION_NAMES = {
  authorize: 'Hold',
  capture: 'Charge',
  void: 'Hold release',
  refund: 'Refund',
  payout: 'Payout',
};

/** "Refund of $25.00" */
export const describeOperation = ({ kind, amountCents }) =>
  `${OPERATION_NAMES[kind]} of ${formatMoney(amountCents)}`;
